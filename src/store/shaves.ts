import { getHome } from '../db/home';
import { countShavesByDay, listHistoryRows } from '../db/shaves/history-queries';
import { logShaveAgain } from '../db/shaves/repeat-shave';
import { listRollSlots, rollShave } from '../db/shaves/roll-shave';
import { deleteShave, editShave, logShave } from '../db/shaves/shave-actions';
import { getLastSetting, getShaveDefaults } from '../db/shaves/shave-defaults';
import { getShave, listShavesById } from '../db/shaves/shave-queries';
import { api, defineAction, defineQuery } from './api';

/** Dropping a page soon after it scrolls away keeps memory bounded in a long history. */
const SHORT_LIVED = { keepUnusedDataFor: 2 };

export const shaveEndpoints = api.injectEndpoints({
  endpoints: (build) => ({
    getHome: build.query(defineQuery(getHome)),
    getShave: build.query(defineQuery(getShave)),
    getShaveDefaults: build.query(defineQuery(getShaveDefaults)),
    getLastSetting: build.query(defineQuery(getLastSetting)),
    listHistoryRows: build.query(defineQuery(listHistoryRows)),
    listShavesById: build.query({ ...defineQuery(listShavesById), ...SHORT_LIVED }),
    countShavesByDay: build.query(defineQuery(countShavesByDay)),
    listRollSlots: build.query(defineQuery(listRollSlots)),
    // A roll writes nothing, but as a query its result would be cached.
    rollShave: build.mutation({ queryFn: defineQuery(rollShave).queryFn }),

    logShave: build.mutation(defineAction(logShave)),
    logShaveAgain: build.mutation(defineAction(logShaveAgain)),
    editShave: build.mutation(defineAction(editShave)),
    deleteShave: build.mutation(defineAction(deleteShave)),
  }),
}).endpoints;

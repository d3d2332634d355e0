import { correctCount, loadBlade, moveBlade, removeBlade } from '../db/blades/blade-actions';
import { getBladeHistory, listEarlierBlades } from '../db/blades/blade-history';
import { getBladeOptions } from '../db/blades/blade-options';
import { getAllRazors } from '../db/blades/blade-queries';
import {
  changeBladeItem,
  setStartingCount,
  undoBladeChange,
  undoCorrection,
  undoLoad,
} from '../db/blades/history-actions';
import {
  applyPreference,
  listLoadsUnderPreference,
  setBladeReminder,
  setPreferredThreshold,
} from '../db/blades/thresholds';
import { api, defineAction, defineQuery } from './api';

export const bladeEndpoints = api.injectEndpoints({
  endpoints: (build) => ({
    getAllRazors: build.query(defineQuery(getAllRazors)),
    getBladeHistory: build.query(defineQuery(getBladeHistory)),
    getBladeOptions: build.query(defineQuery(getBladeOptions)),
    listEarlierBlades: build.query(defineQuery(listEarlierBlades)),
    listLoadsUnderPreference: build.query(defineQuery(listLoadsUnderPreference)),

    loadBlade: build.mutation(defineAction(loadBlade)),
    moveBlade: build.mutation(defineAction(moveBlade)),
    removeBlade: build.mutation(defineAction(removeBlade)),
    correctCount: build.mutation(defineAction(correctCount)),
    setBladeReminder: build.mutation(defineAction(setBladeReminder)),
    applyPreference: build.mutation(defineAction(applyPreference)),
    setPreferredThreshold: build.mutation(defineAction(setPreferredThreshold)),

    changeBladeItem: build.mutation(defineAction(changeBladeItem)),
    setStartingCount: build.mutation(defineAction(setStartingCount)),
    undoBladeChange: build.mutation(defineAction(undoBladeChange)),
    undoCorrection: build.mutation(defineAction(undoCorrection)),
    undoLoad: build.mutation(defineAction(undoLoad)),
  }),
}).endpoints;

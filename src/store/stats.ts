import { getBladeStats, getGearStats, getOverviewStats } from '../db/stats';
import { api, defineQuery } from './api';

export const statsEndpoints = api.injectEndpoints({
  endpoints: (build) => ({
    getOverviewStats: build.query(defineQuery(getOverviewStats)),
    getGearStats: build.query(defineQuery(getGearStats)),
    getBladeStats: build.query(defineQuery(getBladeStats)),
  }),
}).endpoints;

import {
  getBladeStats,
  getGearStats,
  getLastShaveDay,
  getOverviewStats,
  getPairingStats,
} from '../db/stats';
import { api, defineQuery } from './api';

export const statsEndpoints = api.injectEndpoints({
  endpoints: (build) => ({
    getLastShaveDay: build.query(defineQuery(getLastShaveDay)),
    getOverviewStats: build.query(defineQuery(getOverviewStats)),
    getGearStats: build.query(defineQuery(getGearStats)),
    getBladeStats: build.query(defineQuery(getBladeStats)),
    getPairingStats: build.query(defineQuery(getPairingStats)),
  }),
}).endpoints;

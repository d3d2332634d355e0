import { getSyncSummary } from '../../db/sync';
import { api, defineQuery } from '../api';

const syncApi = api.enhanceEndpoints({ addTagTypes: ['sync'] }).injectEndpoints({
  endpoints: (build) => ({
    getSyncSummary: build.query({
      ...defineQuery(getSyncSummary),
      providesTags: ['records', 'sync'],
    }),
  }),
});

export const syncEndpoints = syncApi.endpoints;

/** Refetches the summary alone, for when the queue has changed and no record has. */
export const invalidateSyncSummary = () => syncApi.util.invalidateTags(['sync']);

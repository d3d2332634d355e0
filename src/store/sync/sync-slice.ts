import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncResult } from '../../sync';
import { accountChanged } from '../account/account-slice';

export type SyncState = {
  isSyncing: boolean;
  /** Why the latest sync did not finish, if it did not. */
  failure: 'unavailable' | 'unexpected' | null;
  photoStorage: SyncResult['photoStorage'] | null;
};

const initialState: SyncState = { isSyncing: false, failure: null, photoStorage: null };

export const syncRequested = createAction('sync/syncRequested');

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStarted: (state) => {
      state.isSyncing = true;
    },
    syncFinished: (_state, { payload }: PayloadAction<SyncState['photoStorage']>) => ({
      ...initialState,
      photoStorage: payload,
    }),
    syncFailed: (state, { payload }: PayloadAction<SyncState['failure']>) => {
      state.isSyncing = false;
      state.failure = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(accountChanged, () => initialState),
  selectors: { selectSync: (state) => state },
});

export const { syncStarted, syncFinished, syncFailed } = syncSlice.actions;
export const { selectSync } = syncSlice.selectors;

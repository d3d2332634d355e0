import { hasReason } from '../../services/backend/backend';
import { syncAccount, type SyncContext } from '../../sync';
import { expireSession, readSession } from '../account';
import { announceRecordsChanged, api } from '../api';
import { selectSettings, updateSettings } from '../settings';
import type { AppThunk } from '../types';
import { invalidateSyncSummary } from './sync-endpoints';
import { syncFailed, syncFinished, syncStarted } from './sync-slice';

const createSyncContext =
  (signal: AbortSignal): AppThunk<Promise<SyncContext>> =>
  async (dispatch, getState, { core, services }) => ({
    core,
    signal,
    backend: services.backend,
    photoFiles: services.photoFiles,
    session: await readSession(services.secureStore),
    getPreferences: () => selectSettings(getState()).preferences,
    setPreferences: (preferences) => dispatch(updateSettings({ preferences })),
    onPageApplied: (hasChangedRecords) => {
      if (hasChangedRecords) announceRecordsChanged(dispatch, 'sync');
      else dispatch(invalidateSyncSummary());
    },
    onPhotoDownloaded: () => dispatch(api.util.invalidateTags(['photos'])),
  });

const reportFailure =
  (error: unknown): AppThunk =>
  (dispatch, _getState, { services }) => {
    if (hasReason(error, 'unauthorized')) {
      dispatch(expireSession());
    } else if (hasReason(error, 'unavailable')) {
      dispatch(syncFailed('unavailable'));
    } else {
      services.system.logError(error);
      dispatch(syncFailed('unexpected'));
    }
  };

/** Runs one sync and reports it in the store. Resolves to false if it should be retried. */
export const runSync =
  (signal: AbortSignal): AppThunk<Promise<boolean>> =>
  async (dispatch) => {
    dispatch(syncStarted());
    try {
      const result = await syncAccount(await dispatch(createSyncContext(signal)));
      if (signal.aborted) return true;
      dispatch(invalidateSyncSummary());
      dispatch(syncFinished(result?.photoStorage ?? null));
      // Retrying picks up photos that another phone is still uploading, but cannot free the quota.
      return !result?.hasMissingPhotos || result.photoStorage.isFull;
    } catch (error) {
      // A late 401 for an ended session says nothing about the next one.
      if (!signal.aborted) dispatch(reportFailure(error));
      return false;
    }
  };

import { adoptDen, eraseDen, retryRefusals } from '../../db/sync';
import { settingsSchema } from '../../validation/settings';
import { announceRecordsChanged } from '../api';
import { updateSettings } from '../settings';
import type { AppThunk } from '../types';
import { invalidateSyncSummary } from './sync-endpoints';
import { syncRequested } from './sync-slice';

/** Starts a sync at once, and gives whatever the server refused another try. */
export const syncNow =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { core }) => {
    await core.runAction(retryRefusals, undefined);
    dispatch(invalidateSyncSummary());
    dispatch(syncRequested());
  };

/** Uploads the den that another account left on this phone to the account of `email`. */
export const mergeDenIntoAccount =
  (email: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { core }) => {
    await core.runAction(adoptDen, email);
    dispatch(invalidateSyncSummary());
    dispatch(syncRequested());
  };

/** Removes the den that another account left on this phone, and downloads that of `email`. */
export const replaceDenWithAccount =
  (email: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { core, services: { photoFiles, system } }) => {
    const photoKeys = await photoFiles.listPhotoKeys();
    // First, so that a crash between the two steps cannot upload the other account's preferences.
    dispatch(updateSettings({ preferences: settingsSchema.parse(undefined).preferences }));
    await core.runAction(eraseDen, email);
    // The start-up cleanup removes any file that remains.
    for (const key of photoKeys) await photoFiles.deletePhoto(key).catch(system.logError);
    announceRecordsChanged(dispatch, 'sync');
    dispatch(syncRequested());
  };

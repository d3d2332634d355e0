import { listLivePhotoKeys } from '../../db/photo-keys';
import type { AppThunk } from '../types';
import { interruptedForm } from './pick-photo';

/** Runs at start-up only: later, an open form or an Undo toast may still need an unreferenced file. */
export const deleteUnreferencedPhotos =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, { core, services: { keyValue, photoFiles } }) => {
    if (interruptedForm.read(keyValue)) return;
    const storedKeys = await photoFiles.listPhotoKeys();
    if (storedKeys.length === 0) return;
    const referencedKeys = new Set(await core.runQuery(listLivePhotoKeys, undefined));
    for (const key of storedKeys) {
      if (!referencedKeys.has(key)) await photoFiles.deletePhoto(key);
    }
  };

import type { PhotoState } from '../db/schema';
import { listQueuedPhotoKeys, requeuePhotos, setPhotoState } from '../db/sync';
import { hasReason } from '../services/backend/backend';
import { callBackend, type SyncContext } from './sync-context';

/** Records sync again after each batch, so that a new shave does not wait behind a whole album. */
export const TRANSFERS_PER_BATCH = 10;

/** Resolves to null when the photo does not fit the quota, which leaves it queued. */
const uploadPhoto = async (context: SyncContext, key: string): Promise<PhotoState | null> => {
  const bytes = await context.photoFiles.readPhoto(key);
  if (!bytes) return 'absent';
  try {
    await callBackend(context, (backend, token) => backend.uploadPhoto(token, key, bytes));
    return 'synced';
  } catch (error) {
    if (hasReason(error, 'quotaExceeded')) return null;
    if (hasReason(error, 'refused')) return 'refused';
    throw error;
  }
};

const savePhoto = async (
  { photoFiles }: SyncContext,
  key: string,
  bytes: Uint8Array<ArrayBuffer>,
) => {
  try {
    await photoFiles.writePhoto(key, bytes);
  } catch (error) {
    // A full disk can leave part of the file, which the next sync would take for the whole photo.
    if ((await photoFiles.getPhotoUri(key)) !== null) await photoFiles.deletePhoto(key);
    throw error;
  }
};

const downloadPhoto = async (context: SyncContext, key: string): Promise<PhotoState> => {
  try {
    const bytes = await callBackend(context, (backend, token) => backend.downloadPhoto(token, key));
    await savePhoto(context, key, bytes);
    context.onPhotoDownloaded();
    return 'synced';
  } catch (error) {
    if (hasReason(error, 'notFound')) return 'absent';
    throw error;
  }
};

/** Uploads the queued photos that the server lacks and downloads those that the phone lacks, one batch of them. */
export const syncPhotos = async (context: SyncContext) => {
  const { core, photoFiles } = context;
  const media = await callBackend(context, (backend, token) => backend.getMediaStatus(token));
  await core.runAction(requeuePhotos, media.missingKeys);
  const missingKeys = new Set(media.missingKeys);
  let isQuotaFull = false;
  let transferCount = 0;

  for (const key of await core.runQuery(listQueuedPhotoKeys, undefined)) {
    const isUpload = missingKeys.has(key);
    if (isUpload && isQuotaFull) continue;
    if (!isUpload && (await photoFiles.getPhotoUri(key)) !== null) {
      await core.runAction(setPhotoState, { key, state: 'synced' });
      continue;
    }

    const state = await (isUpload ? uploadPhoto(context, key) : downloadPhoto(context, key));
    if (state === null) isQuotaFull = true;
    else await core.runAction(setPhotoState, { key, state });
    if (state === 'synced') transferCount += 1;
    if (transferCount === TRANSFERS_PER_BATCH) break;
  }

  return { media, isQuotaFull, transferCount };
};

import { claimDen, forgetUnreferencedPhotos } from '../db/sync';
import type { SyncContext } from './sync-context';
import { syncPhotos } from './sync-photos';
import { syncRecords } from './sync-records';

export type SyncResult = {
  photoStorage: { usedBytes: number; quotaBytes: number; isFull: boolean };
  /** Whether the server still lacks photos, which another phone may be uploading. */
  hasMissingPhotos: boolean;
};

/** Syncs records and photos to the end. Resolves to null, having sent nothing, if the den is another account's. */
export const syncAccount = async (context: SyncContext): Promise<SyncResult | null> => {
  const { core, session } = context;
  const { result: isOwner } = await core.runAction(claimDen, session.email);
  if (!isOwner) return null;
  await core.runAction(forgetUnreferencedPhotos, undefined);

  let batch;
  do {
    await syncRecords(context);
    batch = await syncPhotos(context);
  } while (batch.transferCount > 0);

  const { missingKeys, ...usage } = batch.media;
  return {
    photoStorage: { ...usage, isFull: batch.isQuotaFull },
    hasMissingPhotos: missingKeys.length > 0,
  };
};

import { and, eq, not, or, sql } from 'drizzle-orm';
import { isIn, upsertRows } from '../bulk-sql';
import type { QueryContext, Transaction } from '../context';
import { LIVE_PHOTO_KEYS } from '../photo-keys';
import { photoStates, type PhotoState } from '../schema';

export const listQueuedPhotoKeys = async ({ db }: QueryContext) => {
  const rows = await db.values<[string]>(
    sql`${LIVE_PHOTO_KEYS} except select key from photo_states`,
  );
  return rows.map(([key]) => key);
};

export const setPhotoState = ({ db }: Transaction, row: { key: string; state: PhotoState }) =>
  upsertRows(db, photoStates, [photoStates.key], [row]);

/** Queues again each photo that the server has lost, and each absent one that it has since received. */
export const requeuePhotos = async ({ db }: Transaction, missingKeys: string[]) => {
  const isMissing = isIn(photoStates.key, missingKeys);
  await db
    .delete(photoStates)
    .where(
      or(
        and(eq(photoStates.state, 'synced'), isMissing),
        and(eq(photoStates.state, 'absent'), not(isMissing)),
      ),
    );
};

/** An unreferenced file is deleted at start-up, so it needs a download if sync revives its record. */
export const forgetUnreferencedPhotos = async ({ db }: Transaction) => {
  await db.run(sql`delete from photo_states where key not in (${LIVE_PHOTO_KEYS})`);
};

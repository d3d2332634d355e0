import { BYTES_PER_MEGABYTE, type MediaStatus } from '@third-pass/protocol';
import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import { lockUser } from '../account/lock-user';
import type { Context } from '../context';
import type { Database } from '../database/open-database';
import { photos, records } from '../database/schema';
import { runTransaction } from '../database/transactions';
import { HttpError } from '../http/errors';

export const IS_UNREFERENCED_PHOTO = sql`not exists (
  select 1 from records where records.user_id = photos.user_id and records.photo_key = photos.key
)`;

const matchPhoto = (userId: string, key: string) =>
  and(eq(photos.userId, userId), eq(photos.key, key));

const getQuotaBytes = ({ settings }: Context) => settings.PHOTO_QUOTA_MB * BYTES_PER_MEGABYTE;

const getUsedBytes = async (db: Database, userId: string) => {
  // octet_length reads a value's header only, not the photo.
  const [usage] = await db
    .select({ byteCount: sql`sum(octet_length(${photos.bytes}))`.mapWith(Number) })
    .from(photos)
    .where(eq(photos.userId, userId));
  return usage?.byteCount ?? 0;
};

export const getMediaStatus = async (context: Context, userId: string): Promise<MediaStatus> => {
  const { db } = context;
  const missing = await db
    .select({ key: sql<string>`${records.photoKey}` })
    .from(records)
    .where(and(eq(records.userId, userId), isNotNull(records.photoKey)))
    .except(db.select({ key: photos.key }).from(photos).where(eq(photos.userId, userId)));
  return {
    missingKeys: missing.map(({ key }) => key),
    usedBytes: await getUsedBytes(db, userId),
    quotaBytes: getQuotaBytes(context),
  };
};

/** A key always names the same picture, so a repeated upload changes nothing. */
export const storePhoto = (context: Context, userId: string, key: string, bytes: Buffer) =>
  runTransaction(context.db, async (tx) => {
    // Without the lock, parallel uploads could each fit the quota and exceed it together.
    await lockUser(tx, userId);
    if ((await tx.$count(photos, matchPhoto(userId, key))) > 0) return;
    if ((await getUsedBytes(tx, userId)) + bytes.length > getQuotaBytes(context)) {
      throw new HttpError(403, `The photo quota of ${context.settings.PHOTO_QUOTA_MB} MB is full.`);
    }
    const uploadedAt = new Date(context.clock.now());
    await tx.insert(photos).values({ userId, key, bytes, uploadedAt });
  });

export const readPhoto = async (db: Database, userId: string, key: string) => {
  const [photo] = await db.select().from(photos).where(matchPhoto(userId, key));
  if (!photo) throw new HttpError(404, 'The account has no photo with this key.');
  return photo.bytes;
};

export const deleteUnreferencedPhotos = async (db: Database, userId: string, keys: string[]) => {
  if (keys.length === 0) return;
  await db
    .delete(photos)
    .where(and(eq(photos.userId, userId), inArray(photos.key, keys), IS_UNREFERENCED_PHOTO));
};

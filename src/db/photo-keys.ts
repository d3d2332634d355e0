import { sql } from 'drizzle-orm';
import type { QueryContext } from './context';

/** The photos that a live item or shave refers to. */
export const LIVE_PHOTO_KEYS = sql`
  select photo_key from shaves where photo_key is not null and deleted_at is null
  union select image_key from items where image_key is not null and deleted_at is null
`;

export const listLivePhotoKeys = async ({ db }: QueryContext) =>
  (await db.values<[string]>(LIVE_PHOTO_KEYS)).flat();

import { sql } from 'drizzle-orm';
import type { QueryContext } from './context';

/** The photos that a live item or shave refers to. */
export const listReferencedPhotoKeys = async ({ db }: QueryContext) => {
  const rows = await db.values<[string]>(sql`
    select image_key from items where image_key is not null and deleted_at is null
    union
    select photo_key from shaves where photo_key is not null and deleted_at is null
  `);
  return rows.map(([key]) => key);
};

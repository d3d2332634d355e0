import type { ShaveItem } from '@third-pass/protocol';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { normalizeName, normalizeText } from '../../domain/csv/cell-text';
import type { StoredItem } from '../../domain/csv/import-plan';
import type { StoredShave } from '../../domain/csv/match-shaves';
import type { StoredPiece } from '../../domain/csv/rebuild-loads';
import type { Database } from '../connection';
import { bladeLoads, bladePieces, IS_LIVE_ITEM, IS_LIVE_SHAVE, items, shaves } from '../schema';

const SHAVES_PER_PAGE = 2_000;

export const listStoredItems = (db: Database): Promise<StoredItem[]> =>
  db
    .select({
      ...getTableColumns(items),
      hasTags: sql`exists (select 1 from item_scent_tags where item_id = items.id)`.mapWith(
        Boolean,
      ),
      isEdited: sql`updated_at > created_at`.mapWith(Boolean),
    })
    .from(items)
    .where(IS_LIVE_ITEM)
    .orderBy(items.createdAt, items.id);

type Cursor = { performedAt: number; createdAt: number; id: string };

const listShavePage = (db: Database, cursor: Cursor | undefined) =>
  db
    .select({
      id: shaves.id,
      createdAt: shaves.createdAt,
      performedAt: shaves.performedAt,
      utcOffsetMinutes: shaves.utcOffsetMinutes,
      area: shaves.area,
      bladeUse: shaves.bladeUseNumber,
      passes: shaves.passes,
      rating: shaves.rating,
      // Normalized like the cells of a file, so that the two compare equal.
      setting: sql`setting`.mapWith((setting) => normalizeName(setting) || null),
      notes: sql`notes`.mapWith((notes) => normalizeText(notes) || null),
      isEdited: sql`updated_at > created_at`.mapWith(Boolean),
      items: sql`(
        select json_group_array(json_object('itemId', item_id, 'slot', slot))
        from (select item_id, slot from shave_items where shave_id = shaves.id order by position)
      )`.mapWith((json): ShaveItem[] => JSON.parse(json)),
    })
    .from(shaves)
    .where(
      and(
        IS_LIVE_SHAVE,
        cursor &&
          sql`(performed_at, created_at, id) > (${cursor.performedAt}, ${cursor.createdAt}, ${cursor.id})`,
      ),
    )
    .orderBy(shaves.performedAt, shaves.createdAt, shaves.id)
    .limit(SHAVES_PER_PAGE);

/** Every live shave, oldest first. Reading in pages lets the screen render in between. */
export const listStoredShaves = async (db: Database): Promise<StoredShave[]> => {
  const rows: (StoredShave & Cursor)[] = [];
  for (;;) {
    const page = await listShavePage(db, rows.at(-1));
    rows.push(...page);
    if (page.length < SHAVES_PER_PAGE) return rows;
  }
};

export const listStoredPieces = (db: Database): Promise<StoredPiece[]> =>
  db
    .select({
      load: bladeLoads,
      uses: bladePieces.uses,
      lastEventAt: sql<number>`max(
        ${bladeLoads.loadedAt}, coalesce(${bladeLoads.removedAt}, 0), coalesce(${bladePieces.lastUsedAt}, 0)
      )`,
    })
    .from(bladePieces)
    .innerJoin(bladeLoads, eq(bladeLoads.id, bladePieces.loadId));

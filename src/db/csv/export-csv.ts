import { eq, getTableColumns, isNull, min, sql } from 'drizzle-orm';
import type { FileKind } from '../../domain/csv/fields';
import { formatDenCsv, formatLogCsv } from '../../domain/csv/format-exports';
import { getLocalDay } from '../../services/clock/clock';
import { groupBy } from '../../utils/collections';
import type { Database } from '../connection';
import type { QueryContext } from '../context';
import { items, itemScentTags, scentTags } from '../schema';
import { listStoredShaves } from './stored-records';

const exportDen = async (db: Database) => {
  const rows = await db
    .select({
      ...getTableColumns(items),
      lastUsedOffsetMinutes: sql<number | null>`(
        select max(utc_offset_minutes) from shave_items join shaves on shaves.id = shave_id
        where item_id = items.id and used_at = items.last_used_at
      )`,
    })
    .from(items)
    .where(isNull(items.deletedAt));
  const tagLinks = await db
    .select({ itemId: itemScentTags.itemId, label: scentTags.label })
    .from(itemScentTags)
    .innerJoin(scentTags, eq(scentTags.id, itemScentTags.tagId))
    .where(isNull(scentTags.deletedAt))
    .groupBy(itemScentTags.itemId, scentTags.labelKey)
    .orderBy(min(itemScentTags.position));
  const linksByItem = groupBy(tagLinks, ({ itemId }) => itemId);
  return formatDenCsv(
    rows.map((row) => ({ ...row, tags: linksByItem.get(row.id)?.map(({ label }) => label) ?? [] })),
  );
};

const exportLog = async (db: Database) =>
  formatLogCsv(await listStoredShaves(db), await db.select().from(items));

export const exportCsv = async ({ db, clock }: QueryContext, kind: FileKind) =>
  kind === 'den'
    ? { fileName: `den-${getLocalDay(clock)}.csv`, text: await exportDen(db) }
    : { fileName: `shaves-${getLocalDay(clock)}.csv`, text: await exportLog(db) };

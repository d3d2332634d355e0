import { getTableColumns, sql } from 'drizzle-orm';
import type { FileKind } from '../../domain/csv/fields';
import { formatDenCsv, formatLogCsv } from '../../domain/csv/format-exports';
import { getLocalDay } from '../../services/clock/clock';
import type { QueryContext } from '../context';
import { readTagLabels } from '../items/tags';
import { IS_LIVE_ITEM, items } from '../schema';
import { listStoredShaves } from './stored-records';

const exportDen = async (context: QueryContext) => {
  const rows = await context.db
    .select({
      ...getTableColumns(items),
      lastUsedOffsetMinutes: sql<number | null>`(
        select max(utc_offset_minutes) from shave_items join shaves on shaves.id = shave_id
        where item_id = items.id and used_at = items.last_used_at
      )`,
    })
    .from(items)
    .where(IS_LIVE_ITEM);
  const tagLabels = await readTagLabels(
    context,
    rows.map(({ id }) => id),
  );
  return formatDenCsv(rows.map((row) => ({ ...row, tags: tagLabels.get(row.id) ?? [] })));
};

const exportLog = async ({ db }: QueryContext) =>
  formatLogCsv(await listStoredShaves(db), await db.select().from(items));

export const exportCsv = async (context: QueryContext, kind: FileKind) => {
  const today = getLocalDay(context.clock);
  return kind === 'den'
    ? { fileName: `den-${today}.csv`, text: await exportDen(context) }
    : { fileName: `shaves-${today}.csv`, text: await exportLog(context) };
};

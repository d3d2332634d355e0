import type { Category } from '@third-pass/protocol';
import { eq, getTableColumns } from 'drizzle-orm';
import { sortBySlot } from '../../domain/categories';
import { groupBy } from '../../utils/collections';
import { isIn } from '../bulk-sql';
import type { Database } from '../connection';
import { items, shaveItems, shaves } from '../schema';
import { itemSummaryColumns, type ItemSummary } from './item-summary';

const { notesKey, updatedAt, deletedAt, ...shaveSummaryColumns } = getTableColumns(shaves);

export { shaveSummaryColumns };

type ShaveRow = Pick<typeof shaves.$inferSelect, keyof typeof shaveSummaryColumns>;

/** An item as a shave used it. `slot` differs from `category` once a fragrance has been moved. */
export type SlottedItem = ItemSummary & { slot: Category };
export type ShaveSummary = ShaveRow & { items: SlottedItem[] };

/** Completes rows selected with `shaveSummaryColumns` with their items, in slot order. */
export const attachItems = async (db: Database, rows: ShaveRow[]): Promise<ShaveSummary[]> => {
  if (rows.length === 0) return [];
  const shaveIds = rows.map(({ id }) => id);
  const links = await db
    .select({ shaveId: shaveItems.shaveId, item: { ...itemSummaryColumns, slot: shaveItems.slot } })
    .from(shaveItems)
    .innerJoin(items, eq(items.id, shaveItems.itemId))
    .where(isIn(shaveItems.shaveId, shaveIds))
    .orderBy(shaveItems.shaveId, shaveItems.position);
  const linksByShave = groupBy(links, ({ shaveId }) => shaveId);
  return rows.map((row) => ({
    ...row,
    items: sortBySlot(linksByShave.get(row.id)?.map(({ item }) => item) ?? []),
  }));
};

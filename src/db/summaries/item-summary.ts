import { items } from '../schema';

type SummaryKey =
  | 'id'
  | 'category'
  | 'brand'
  | 'name'
  | 'status'
  | 'format'
  | 'rating'
  | 'imageKey'
  | 'useCount'
  | 'lastUsedDay';

/** `table` is `items` or an alias of it. */
export const pickItemSummaryColumns = <Table extends Record<SummaryKey, unknown>>(
  table: Table,
): Pick<Table, SummaryKey> => {
  const { id, category, brand, name, status, format, rating, imageKey, useCount, lastUsedDay } =
    table;
  return { id, category, brand, name, status, format, rating, imageKey, useCount, lastUsedDay };
};

/** The selection behind every chip, row and card that shows an item. */
export const itemSummaryColumns = pickItemSummaryColumns(items);

export type ItemSummary = Pick<typeof items.$inferSelect, SummaryKey>;

import type { ItemRecord } from '@third-pass/protocol';
import { getTableColumns } from 'drizzle-orm';
import { foldText } from '../../domain/fold-text';
import { formatItemName } from '../../domain/items';
import { groupBy } from '../../utils/collections';
import { isIn, upsertRows } from '../bulk-sql';
import { items, itemScentTags } from '../schema';
import type { Repository } from './repository';

const { nameKey, notesKey, useCount, lastUsedAt, lastUsedDay, ...factColumns } =
  getTableColumns(items);

export const itemRepository: Repository<ItemRecord> = {
  read: async (db, ids) => {
    const rows = await db.select(factColumns).from(items).where(isIn(items.id, ids));
    const links = await db
      .select()
      .from(itemScentTags)
      .where(isIn(itemScentTags.itemId, ids))
      .orderBy(itemScentTags.itemId, itemScentTags.position);
    const linksByItem = groupBy(links, ({ itemId }) => itemId);
    return rows.map((row) => ({
      ...row,
      tagIds: linksByItem.get(row.id)?.map(({ tagId }) => tagId) ?? [],
    }));
  },

  write: async (db, records) => {
    const ids = records.map(({ id }) => id);
    const rows = records.map((record) => ({
      ...record,
      nameKey: foldText(formatItemName(record)),
      notesKey: record.notes && foldText(record.notes),
    }));
    const links = records.flatMap(({ id, tagIds }) =>
      tagIds.map((tagId, position) => ({ itemId: id, position, tagId })),
    );
    await upsertRows(db, items, [items.id], rows);
    await db.delete(itemScentTags).where(isIn(itemScentTags.itemId, ids));
    await upsertRows(db, itemScentTags, [itemScentTags.itemId, itemScentTags.position], links);
  },

  markStale: (stale, item) => stale.itemIds.add(item.id),
};

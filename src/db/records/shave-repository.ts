import type { ShaveRecord } from '@third-pass/protocol';
import { getTableColumns } from 'drizzle-orm';
import { foldText } from '../../domain/fold-text';
import { toLocalDay } from '../../domain/local-time';
import { groupBy } from '../../utils/collections';
import { isIn, upsertRows } from '../bulk-sql';
import { shaveItems, shaves } from '../schema';
import type { Repository } from './repository';

const { localDay, notesKey, bladeUseNumber, ...factColumns } = getTableColumns(shaves);

export const shaveRepository: Repository<ShaveRecord> = {
  read: async (db, ids) => {
    const rows = await db.select(factColumns).from(shaves).where(isIn(shaves.id, ids));
    const links = await db
      .select()
      .from(shaveItems)
      .where(isIn(shaveItems.shaveId, ids))
      .orderBy(shaveItems.shaveId, shaveItems.position);
    const linksByShave = groupBy(links, ({ shaveId }) => shaveId);
    return rows.map((row) => ({
      ...row,
      items: linksByShave.get(row.id)?.map(({ itemId, slot }) => ({ itemId, slot })) ?? [],
    }));
  },

  write: async (db, records) => {
    const ids = records.map(({ id }) => id);
    const rows = records.map((record) => ({
      ...record,
      localDay: toLocalDay(record.performedAt, record.utcOffsetMinutes),
      notesKey: record.notes && foldText(record.notes),
      // Stays null unless the recount finds the shave in a blade's ledger.
      bladeUseNumber: null,
    }));
    const links = records.flatMap((shave) =>
      shave.items.map(({ itemId, slot }, position) => ({
        shaveId: shave.id,
        position,
        itemId,
        slot,
        usedAt: shave.deletedAt === null ? shave.performedAt : null,
      })),
    );
    await upsertRows(db, shaves, [shaves.id], rows);
    await db.delete(shaveItems).where(isIn(shaveItems.shaveId, ids));
    await upsertRows(db, shaveItems, [shaveItems.shaveId, shaveItems.position], links);
  },

  markStale: (stale, shave) => {
    for (const { itemId } of shave.items) stale.itemIds.add(itemId);
    if (shave.bladeLoadId) stale.loadIds.add(shave.bladeLoadId);
  },
};

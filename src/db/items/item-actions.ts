import type { ArchiveReason } from '@third-pass/protocol';
import { and, eq, isNull } from 'drizzle-orm';
import { RefusalError } from '../../domain/errors';
import { emptyRazor } from '../blades/blade-actions';
import { closeSupersededLoads } from '../blades/write-loads';
import type { Transaction } from '../context';
import { deleteRecord, updateRecord } from '../records';
import { bladeLoads } from '../schema';
import { assertRoomInCategory, assertUnique, getUseCount } from './item-checks';
import { setMatches } from './matches';
import { readLiveItem } from './read-live-item';

export const archiveItem = async (
  tx: Transaction,
  { itemId, reason }: { itemId: string; reason: ArchiveReason },
) => {
  await emptyRazor(tx, itemId);
  await updateRecord(tx, 'item', itemId, { status: 'archived', archiveReason: reason });
};

export const unarchiveItem = async (tx: Transaction, itemId: string) => {
  await closeSupersededLoads(tx, itemId);
  await updateRecord(tx, 'item', itemId, { status: 'active', archiveReason: null });
};

export const deleteItem = async (tx: Transaction, itemId: string) => {
  if ((await getUseCount(tx, itemId)) > 0) {
    throw new RefusalError('This item is part of a logged shave. Archive it instead.');
  }
  await emptyRazor(tx, itemId);
  const loads = await tx.db
    .select()
    .from(bladeLoads)
    .where(and(eq(bladeLoads.bladeId, itemId), isNull(bladeLoads.deletedAt)));
  for (const { id, razorId } of loads) {
    await closeSupersededLoads(tx, razorId);
    await deleteRecord(tx, 'bladeLoad', id);
  }
  await setMatches(tx, itemId, []);
  await deleteRecord(tx, 'item', itemId);
};

/** Past shaves keep the item in their fragrance slot. */
export const moveToAdditionalCare = async (tx: Transaction, itemId: string) => {
  const item = await readLiveItem(tx, itemId);
  if (item.category !== 'fragrance')
    throw new RefusalError('Only a fragrance can be moved to additional care.');
  await assertUnique(tx, { ...item, category: 'additionalCare' });
  await assertRoomInCategory(tx, 'additionalCare');
  await setMatches(tx, itemId, []);
  await updateRecord(tx, 'item', itemId, { category: 'additionalCare' });
};

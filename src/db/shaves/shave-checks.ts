import type { ShaveItem } from '@third-pass/protocol';
import { isNull } from 'drizzle-orm';
import { RefusalError } from '../../domain/errors';
import { assertAllowed, FREE_SHAVES } from '../../domain/tier';
import type { Transaction } from '../context';
import { assertNotDeleted } from '../items/read-live-item';
import { readRecords } from '../records';
import { shaves } from '../schema';

export const assertRoomForShave = async (tx: Transaction) => {
  // Rows past the limit cannot change the answer, so a long log is not counted.
  const rows = await tx.db
    .select({ id: shaves.id })
    .from(shaves)
    .where(isNull(shaves.deletedAt))
    .limit(FREE_SHAVES);
  assertAllowed(tx.getTier(), { name: 'addShaves', total: rows.length + 1 });
};

export const assertNotInFuture = (tx: Transaction, performedAt: number) => {
  if (performedAt > tx.now)
    throw new RefusalError('That time is in the future. Log a shave once you have had it.', 'time');
};

export const assertItemsUsable = async (tx: Transaction, items: ShaveItem[]) => {
  const records = await readRecords(
    tx,
    'item',
    items.map(({ itemId }) => itemId),
  );
  if (records.length < items.length)
    throw new RefusalError('Pick each item once, from your den.', 'items');
  records.forEach(assertNotDeleted);
};

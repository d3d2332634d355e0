import type { ShaveItem } from '@third-pass/protocol';
import { RefusalError } from '../../domain/errors';
import { assertAllowed, FREE_SHAVES } from '../../domain/tier';
import type { QueryContext, Transaction } from '../context';
import { assertNotDeleted } from '../items/read-live-item';
import { readRecords } from '../records';
import { IS_LIVE_SHAVE, shaves } from '../schema';

/** Counts no further than the free limit, so that a long log costs nothing. */
export const countShavesUpToLimit = async ({ db }: QueryContext) =>
  (await db.select({ id: shaves.id }).from(shaves).where(IS_LIVE_SHAVE).limit(FREE_SHAVES)).length;

export const assertRoomForShave = async (tx: Transaction) =>
  assertAllowed(tx.getTier(), { name: 'addShaves', total: (await countShavesUpToLimit(tx)) + 1 });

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

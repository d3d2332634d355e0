import { isNewerVersion, type Change, type SyncResponse } from '@third-pass/protocol';
import { and, gt, isNotNull } from 'drizzle-orm';
import { groupBy } from '../../utils/collections';
import type { Transaction } from '../context';
import { recomputeDerived } from '../derived/recompute-derived';
import { readRecords, storeRecords, updateRecord } from '../records';
import { items, syncState } from '../schema';
import { dequeueChanges, markRefused } from './outbox';

const settleSentChanges = async (tx: Transaction, sent: Change[], { refusals }: SyncResponse) => {
  const reasonsByIndex = new Map(refusals.map(({ index, reason }) => [index, reason]));
  const accepted: Change[] = [];
  for (const [index, change] of sent.entries()) {
    const reason = reasonsByIndex.get(index);
    if (reason === undefined) accepted.push(change);
    else await markRefused(tx, change, reason);
  }
  await dequeueChanges(tx, accepted);
};

/** Stores the `changes` that are newer than this phone's versions, past any tier limit. Returns their count. */
const storeNewerChanges = async (tx: Transaction, changes: Change[]) => {
  let storedCount = 0;
  for (const [kind, group] of groupBy(changes, (change) => change.kind)) {
    const ids = group.map(({ record }) => record.id);
    const localRecords = await readRecords(tx, kind, ids);
    const localById = new Map(localRecords.map((record) => [record.id, record]));
    const writes = group
      .map((change) => ({ ...change, previous: localById.get(change.record.id) ?? null }))
      .filter(({ record, previous }) => !previous || isNewerVersion(record, previous));
    await storeRecords(tx, kind, writes);
    // A queued edit that has just lost needs no upload.
    await dequeueChanges(tx, writes);
    storedCount += writes.length;
  }
  return storedCount;
};

/** Brings back, archived, each deleted item that another phone has shaved with. Returns their count. */
const restoreUsedItems = async (tx: Transaction) => {
  await recomputeDerived(tx);
  const usedItems = await tx.db
    .select({ id: items.id, updatedAt: items.updatedAt })
    .from(items)
    .where(and(isNotNull(items.deletedAt), gt(items.useCount, 0)));
  for (const { id, updatedAt } of usedItems) {
    // Dated 1 ms after the deletion, so every phone writes the same version and a later edit beats it.
    await updateRecord({ ...tx, now: updatedAt }, 'item', id, {
      deletedAt: null,
      status: 'archived',
      archiveReason: 'notOwned',
    });
  }
  return usedItems.length;
};

/** Applies the `response` to the `sent` changes, together with its cursor. Returns whether a record changed. */
export const applyExchange = async (
  tx: Transaction,
  { sent, response }: { sent: Change[]; response: SyncResponse },
) => {
  const { cursor, changes, hasMore, preferences } = response;
  await settleSentChanges(tx, sent, response);
  const storedCount = await storeNewerChanges(tx, changes);
  await tx.db.update(syncState).set({ cursor, preferencesUpdatedAt: preferences.updatedAt });
  // A later page may still delete the shaves of a deleted item.
  if (hasMore) return storedCount > 0;

  const restoredCount = await restoreUsedItems(tx);
  await tx.db.update(syncState).set({ lastSyncedAt: tx.now });
  return storedCount + restoredCount > 0;
};

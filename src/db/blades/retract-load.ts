import type { BladeLoadRecord } from '@third-pass/protocol';
import type { Transaction } from '../context';
import { readLedger } from '../derived/read-ledgers';
import { deleteRecord, readRecord, updateRecord } from '../records';
import { findNextLoad, findResumableLoad } from './find-loads';

/** A blade returns to the razor that it was moved from only if that is still active and unused since. */
const canReopen = async (tx: Transaction, source: BladeLoadRecord) => {
  const razor = await readRecord(tx, 'item', source.razorId);
  const isActive = razor.status === 'active' && razor.deletedAt === null;
  return (
    source.endReason === 'moved' && isActive && !(await findNextLoad(tx, razor.id, source.loadedAt))
  );
};

/**
 * Deletes a load that no shave and no later load builds on, and reverses what opening it did.
 * Returns false, having changed nothing, when something does build on it.
 */
export const retractLoad = async (tx: Transaction, load: BladeLoadRecord) => {
  const { loads, shaves } = await readLedger(tx.db, load.pieceId);
  if (loads.at(-1)?.id !== load.id || shaves.some(({ loadId }) => loadId === load.id)) return false;

  await deleteRecord(tx, 'bladeLoad', load.id);
  const wasOpen = load.removedAt === null;

  const replaced = await findResumableLoad(tx, load);
  if (replaced) {
    await updateRecord(tx, 'bladeLoad', replaced.id, {
      removedAt: load.removedAt,
      endReason: wasOpen ? null : replaced.endReason,
    });
  }

  const source = loads.at(-2);
  if (source) {
    const { threshold, remindersOff } = load;
    const returnsToSource = wasOpen && (await canReopen(tx, source));
    const end = returnsToSource
      ? { removedAt: null, endReason: null }
      : { endReason: load.endReason ?? source.endReason };
    await updateRecord(tx, 'bladeLoad', source.id, { threshold, remindersOff, ...end });
  }

  return true;
};

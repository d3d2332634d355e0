import type { BladeLoadRecord } from '@third-pass/protocol';
import { RefusalError } from '../../domain/errors';
import type { Transaction } from '../context';
import { readLedger } from '../derived/read-ledgers';
import { deleteRecord, readRecord, updateRecord } from '../records';
import { reconcilePiece } from './blade-actions';
import { findResumableLoad } from './find-loads';
import { reassignLedger } from './reassign-ledger';
import { retractLoad } from './retract-load';

// The actions with which a blade's history puts a mistake right.

const reconcileLoad = async (tx: Transaction, loadId: string) => {
  const { pieceId } = await readRecord(tx, 'bladeLoad', loadId);
  await reconcilePiece(tx, pieceId);
  return readRecord(tx, 'bladeLoad', loadId);
};

/** Deletes `load` and lets `earlier` last in its place, with its shaves and later loads. */
const mergeLoads = async (tx: Transaction, earlier: BladeLoadRecord, load: BladeLoadRecord) => {
  const { loads, shaves } = await readLedger(tx.db, load.pieceId);
  const entries =
    earlier.pieceId === load.pieceId
      ? { loads: [], shaves: shaves.filter(({ loadId }) => loadId === load.id) }
      : { loads, shaves };
  await reassignLedger(tx, entries, { ...earlier, relink: { from: load.id, to: earlier.id } });
  await updateRecord(tx, 'bladeLoad', earlier.id, {
    removedAt: load.removedAt,
    endReason: load.endReason,
  });
  await deleteRecord(tx, 'bladeLoad', load.id);
};

/** "I never loaded it": reverses a load or a move that has no shaves. */
export const undoLoad = async (tx: Transaction, loadId: string) => {
  if (!(await retractLoad(tx, await reconcileLoad(tx, loadId)))) {
    throw new RefusalError('This blade has been used since, so that cannot be undone.');
  }
};

/** "It was the same blade": joins a blade, by its first load, to the one that it replaced. */
export const undoBladeChange = async (tx: Transaction, loadId: string) => {
  const load = await reconcileLoad(tx, loadId);
  const replaced = await findResumableLoad(tx, load);
  if (!replaced) throw new RefusalError('The earlier blade has been loaded again since.');
  await mergeLoads(tx, replaced, load);
};

export const undoCorrection = async (tx: Transaction, loadId: string) => {
  const load = await reconcileLoad(tx, loadId);
  const { loads } = await readLedger(tx.db, load.pieceId);
  const earlier = loads[loads.findIndex(({ id }) => id === loadId) - 1];
  if (!earlier) throw new RefusalError('That correction is already gone.');
  // An import can correct the count in the same load that moves the blade. The move stays.
  if (earlier.razorId !== load.razorId) {
    await updateRecord(tx, 'bladeLoad', loadId, { startUses: null });
    return;
  }
  await mergeLoads(tx, earlier, load);
  await updateRecord(tx, 'bladeLoad', earlier.id, {
    threshold: load.threshold,
    remindersOff: load.remindersOff,
  });
};

export const setStartingCount = async (
  tx: Transaction,
  { loadId, startUses }: { loadId: string; startUses: number },
) => {
  await updateRecord(tx, 'bladeLoad', loadId, { startUses });
};

/** "It is another make": changes which blade item a physical blade is. */
export const changeBladeItem = async (
  tx: Transaction,
  target: { pieceId: string; bladeId: string },
) => reassignLedger(tx, await readLedger(tx.db, target.pieceId), target);

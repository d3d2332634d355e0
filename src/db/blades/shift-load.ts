import type { BladeLoadRecord } from '@third-pass/protocol';
import type { Transaction } from '../context';
import { readLedger } from '../derived/read-ledgers';
import { updateRecord } from '../records';
import { findHeldLoad, findNextLoad, findReplacedLoad, readLedgerAfter } from './find-loads';

const canStartEarlier = async (tx: Transaction, load: BladeLoadRecord, instant: number) => {
  if ((await findNextLoad(tx, load.razorId, instant))?.id !== load.id) return false;
  const held = await findHeldLoad(tx, load.razorId, instant);
  if (!held) return true;
  const { shaves } = await readLedgerAfter(tx, held.pieceId, instant);
  return (
    held.removedAt === load.loadedAt &&
    held.loadedAt < instant &&
    shaves.every(({ loadId }) => loadId !== held.id)
  );
};

/** Moves a fresh blade's start to `instant`, the new time of the shave that loaded it, if it passes no other record. */
export const shiftLoad = async (tx: Transaction, load: BladeLoadRecord, instant: number) => {
  const { loads, shaves } = await readLedger(tx.db, load.pieceId);
  if (loads[0]?.id !== load.id) return;

  const isPathClear =
    instant < load.loadedAt
      ? await canStartEarlier(tx, load, instant)
      : instant < (load.removedAt ?? Infinity) &&
        shaves.every(({ performedAt }) => performedAt >= instant);
  if (!isPathClear) return;

  const replaced = await findReplacedLoad(tx, load);
  if (replaced) await updateRecord(tx, 'bladeLoad', replaced.id, { removedAt: instant });
  await updateRecord(tx, 'bladeLoad', load.id, { loadedAt: instant });
};

import type { BladeLoadRecord } from '@third-pass/protocol';
import { replacesHeldLoad, type BladeChoice, type FreshChoice } from '../../domain/blades/choice';
import { RefusalError } from '../../domain/errors';
import type { Transaction } from '../context';
import { readRecord, updateRecord } from '../records';
import { moveBlade } from './blade-actions';
import { canMoveAt } from './can-move-at';
import { findHeldLoad, findNextLoad, readLedgerAfter, readPiece } from './find-loads';
import { reassignLedger } from './reassign-ledger';
import { closeLoad, closeSupersededLoads, getInstantAfter, openLoad } from './write-loads';

type ShaveMoment = {
  shaveId: string;
  razorId: string;
  performedAt: number;
  /** Where the shave falls among other records: `performedAt`, or `LATEST_INSTANT` for "now". */
  lookupInstant: number;
};

type AppliedChoice = { load?: BladeLoadRecord; discardedPieceId?: string };

const openFreshBlade = async (
  tx: Transaction,
  { shaveId, razorId, performedAt, lookupInstant }: ShaveMoment,
  choice: FreshChoice,
): Promise<AppliedChoice> => {
  const held = await findHeldLoad(tx, razorId, lookupInstant);
  const loadedAt = getInstantAfter(performedAt, held);
  const fields = { razorId, bladeId: choice.bladeId, loadedAt, openedByShaveId: shaveId };

  if (!held) {
    const next = await findNextLoad(tx, razorId, lookupInstant);
    if (!next) return { load: await openLoad(tx, fields) };
    const load = await openLoad(tx, {
      ...fields,
      removedAt: next.loadedAt,
      endReason: 'discarded',
    });
    await updateRecord(tx, 'bladeLoad', next.id, { replacedLoadId: load.id });
    return { load };
  }

  const later = await readLedgerAfter(tx, held.pieceId, lookupInstant);
  if (!replacesHeldLoad(choice, held, later.shaves.length)) {
    return { load: await openLoad(tx, { ...fields, removedAt: loadedAt, endReason: 'discarded' }) };
  }

  await closeLoad(tx, held.id, loadedAt, 'discarded');
  const load = await openLoad(tx, {
    ...fields,
    removedAt: held.removedAt,
    endReason: held.endReason,
    replacedLoadId: held.id,
  });
  await reassignLedger(tx, later, { ...load, relink: { from: held.id, to: load.id } });
  return { load, discardedPieceId: held.pieceId };
};

const applyMoveChoice = async (
  tx: Transaction,
  { shaveId, razorId, performedAt, lookupInstant }: ShaveMoment,
  pieceId: string,
): Promise<AppliedChoice> => {
  const move = { pieceId, razorId, shaveId };
  if (await canMoveAt(tx, { ...move, instant: lookupInstant }))
    return moveBlade(tx, { ...move, instant: performedAt });
  const { loadId } = await readPiece(tx, pieceId);
  return { load: await readRecord(tx, 'bladeLoad', loadId) };
};

/** Records the loads that `choice` implies, and returns the one that the shave is linked to. */
export const applyBladeChoice = async (
  tx: Transaction,
  { razorId, ...moment }: Omit<ShaveMoment, 'razorId'> & { razorId?: string },
  choice: BladeChoice,
): Promise<AppliedChoice> => {
  if (razorId) await closeSupersededLoads(tx, razorId);
  if (choice.kind === 'none' || choice.kind === 'uncounted') return {};
  if (choice.kind === 'load') return { load: await readRecord(tx, 'bladeLoad', choice.loadId) };
  if (!razorId) throw new RefusalError('Pick the razor that holds this blade.', 'items');
  if (choice.kind === 'move') return applyMoveChoice(tx, { ...moment, razorId }, choice.pieceId);
  return openFreshBlade(tx, { ...moment, razorId }, choice);
};

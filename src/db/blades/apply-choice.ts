import type { BladeLoadRecord } from '@third-pass/protocol';
import type { BladeChoice } from '../../domain/blades/choice';
import { RefusalError } from '../../domain/errors';
import type { Transaction } from '../context';
import { readRecord } from '../records';
import { moveBlade } from './blade-actions';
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
  { bladeId, takesLaterShaves }: Extract<BladeChoice, { kind: 'fresh' }>,
): Promise<AppliedChoice> => {
  const held = await findHeldLoad(tx, razorId, lookupInstant);
  const loadedAt = getInstantAfter(performedAt, held);
  const fields = { razorId, bladeId, loadedAt, openedByShaveId: shaveId };

  if (!held) {
    const next = await findNextLoad(tx, razorId, lookupInstant);
    return {
      load: await openLoad(
        tx,
        next ? { ...fields, removedAt: next.loadedAt, endReason: 'discarded' } : fields,
      ),
    };
  }

  const later = await readLedgerAfter(tx, held.pieceId, lookupInstant);
  const isContradicted =
    later.shaves.length > 0
      ? !takesLaterShaves
      : held.removedAt !== null && held.bladeId !== bladeId;
  // Later records have the old blade in the razor again, so the new one lasted for this shave only.
  if (isContradicted)
    return { load: await openLoad(tx, { ...fields, removedAt: loadedAt, endReason: 'discarded' }) };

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

const hasRazorActivityAfter = async (tx: Transaction, razorId: string, instant: number) => {
  const held = await findHeldLoad(tx, razorId, instant);
  if (!held) return (await findNextLoad(tx, razorId, instant)) !== undefined;
  return (
    held.removedAt !== null || (await readLedgerAfter(tx, held.pieceId, instant)).shaves.length > 0
  );
};

const bringUsedBlade = async (
  tx: Transaction,
  moment: ShaveMoment,
  pieceId: string,
): Promise<AppliedChoice> => {
  const { shaveId, razorId, performedAt, lookupInstant } = moment;
  const piece = await readPiece(tx, pieceId);
  const load = await readRecord(tx, 'bladeLoad', piece.loadId);
  const isAlreadyThere = piece.state === 'loaded' && piece.razorId === razorId;
  const lastActivityAt = Math.max(load.removedAt ?? load.loadedAt, piece.lastUsedAt ?? 0);

  // A backfilled shave adds its use, but later records decide where the blade is now.
  if (
    isAlreadyThere ||
    lastActivityAt > lookupInstant ||
    (await hasRazorActivityAfter(tx, razorId, lookupInstant))
  )
    return { load };
  return moveBlade(tx, { pieceId, razorId, instant: performedAt, shaveId });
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
  if (choice.kind === 'move') return bringUsedBlade(tx, { ...moment, razorId }, choice.pieceId);
  return openFreshBlade(tx, { ...moment, razorId }, choice);
};

import { isDue } from '../../domain/blades/wear';
import { RefusalError } from '../../domain/errors';
import type { Transaction } from '../context';
import { readLiveItem } from '../items/read-live-item';
import { readRecord } from '../records';
import type { BladePiece } from '../schema';
import { findLoadedPiece, readPiece } from './find-loads';
import { closeLoad, closeSupersededLoads, getInstantAfter, openLoad } from './write-loads';

/** A blade and its latest load, after resolving any conflict that a sync left on either. */
export const reconcilePiece = async (tx: Transaction, pieceId: string) => {
  const piece = await readPiece(tx, pieceId);
  await closeSupersededLoads(tx, piece.razorId, pieceId);
  return { piece, load: await readRecord(tx, 'bladeLoad', piece.loadId) };
};

const prepareRazor = async (tx: Transaction, razorId: string) => {
  const { status } = await readLiveItem(tx, razorId);
  if (status === 'archived') throw new RefusalError('Unarchive this razor to load a blade.');
  await closeSupersededLoads(tx, razorId);
};

/** What the next load of a physical blade carries along. */
const getCarriedFields = ({ id, bladeId, threshold, remindersOff }: BladePiece) => ({
  pieceId: id,
  bladeId,
  threshold,
  remindersOff,
});

type LoadInput = { razorId: string; bladeId: string; startUses?: number };

/** Puts a blade that the app has not seen into a razor, and discards the one that was there. */
export const loadBlade = async (tx: Transaction, { razorId, bladeId, startUses }: LoadInput) => {
  await prepareRazor(tx, razorId);
  const displaced = await findLoadedPiece(tx, razorId);
  const loadedAt = getInstantAfter(tx.now, displaced);
  if (displaced) await closeLoad(tx, displaced.loadId, loadedAt, 'discarded');
  const load = await openLoad(tx, {
    razorId,
    bladeId,
    loadedAt,
    startUses: startUses || null,
    replacedLoadId: displaced?.loadId ?? null,
  });
  return { load, discardedPieceId: displaced?.id };
};

type MoveInput = { pieceId: string; razorId: string; instant?: number; shaveId?: string };

/** Puts a used blade into a razor. The one that was there is set aside, unless it was due. */
export const moveBlade = async (
  tx: Transaction,
  { pieceId, razorId, instant = tx.now, shaveId }: MoveInput,
) => {
  await prepareRazor(tx, razorId);
  const { piece, load: previousLoad } = await reconcilePiece(tx, pieceId);
  const displaced = await findLoadedPiece(tx, razorId);
  if (displaced?.id === pieceId) throw new RefusalError('That blade is already in this razor.');

  const loadedAt = getInstantAfter(instant, piece, displaced);
  const discardedPieceId = displaced && isDue(displaced) ? displaced.id : undefined;
  if (previousLoad.removedAt === null) await closeLoad(tx, previousLoad.id, loadedAt, 'moved');
  if (displaced)
    await closeLoad(tx, displaced.loadId, loadedAt, discardedPieceId ? 'discarded' : 'setAside');
  const load = await openLoad(tx, {
    ...getCarriedFields(piece),
    razorId,
    loadedAt,
    openedByShaveId: shaveId ?? null,
    replacedLoadId: displaced?.loadId ?? null,
  });
  return { load, discardedPieceId };
};

type RemoveInput = { pieceId: string; endReason: 'setAside' | 'discarded' };

/** Takes a blade out of its razor, or changes what became of one that is already out. */
export const removeBlade = async (tx: Transaction, { pieceId, endReason }: RemoveInput) => {
  const { load } = await reconcilePiece(tx, pieceId);
  await closeLoad(tx, load.id, load.removedAt ?? getInstantAfter(tx.now, load), endReason);
};

export const emptyRazor = async (tx: Transaction, razorId: string) => {
  const piece = await findLoadedPiece(tx, razorId);
  if (piece) await removeBlade(tx, { pieceId: piece.id, endReason: 'setAside' });
};

/** Sets the count from now on. Earlier shaves keep their use numbers. */
export const correctCount = async (
  tx: Transaction,
  { pieceId, uses }: { pieceId: string; uses: number },
) => {
  const { piece, load } = await reconcilePiece(tx, pieceId);
  const loadedAt = getInstantAfter(Math.max(tx.now, (piece.lastUsedAt ?? 0) + 1), load);
  const isLoaded = load.removedAt === null;
  if (isLoaded) await closeLoad(tx, load.id, loadedAt, 'corrected');
  await openLoad(tx, {
    ...getCarriedFields(piece),
    razorId: load.razorId,
    loadedAt,
    startUses: uses,
    removedAt: isLoaded ? null : loadedAt,
    endReason: load.endReason,
  });
};

import type { QueryContext } from '../context';
import { readLedger } from '../derived/read-ledgers';
import { readRecord } from '../records';
import { findHeldLoad, findNextLoad } from './find-loads';

type Move = { pieceId: string; razorId: string; shaveId: string; instant: number };

/**
 * Whether a shave at `instant` moves a used blade into its razor. A backfilled shave only adds its
 * use, because later records of the blade or the razor decide where the blade is now.
 */
export const canMoveAt = async (
  context: QueryContext,
  { pieceId, razorId, shaveId, instant }: Move,
) => {
  const hasLaterRecords = async (id: string) => {
    const { loads, shaves } = await readLedger(context.db, id);
    return (
      loads.some(({ loadedAt, removedAt }) => (removedAt ?? loadedAt) > instant) ||
      shaves.some((shave) => shave.performedAt > instant && shave.id !== shaveId)
    );
  };

  const razor = await readRecord(context, 'item', razorId);
  if (razor.status !== 'active' || (await hasLaterRecords(pieceId))) return false;
  const held = await findHeldLoad(context, razorId, instant);
  if (!held) return (await findNextLoad(context, razorId, instant)) === undefined;
  return held.pieceId !== pieceId && !(await hasLaterRecords(held.pieceId));
};

import type { Transaction } from '../context';
import { recomputeBladePieces } from './blade-pieces';
import { recomputeItemUsage } from './item-usage';
import { recomputeLoadedBlades } from './loaded-blades';

/**
 * Brings the counts in line with the facts written so far. It runs before every commit; an action
 * calls it earlier only to read the new counts.
 */
export const recomputeDerived = async ({ db, stale }: Transaction) => {
  const razorIds = await recomputeBladePieces(db, stale);
  await recomputeLoadedBlades(db, new Set([...razorIds, ...stale.itemIds]));
  await recomputeItemUsage(db, stale.itemIds);
  for (const ids of Object.values(stale)) ids.clear();
};

import type { BladeLoadRecord } from '@third-pass/protocol';
import { and, eq, ne } from 'drizzle-orm';
import { countUses } from '../../domain/blades/ledger';
import { listBladeOptions, type BladeFacts, type CountedLoad } from '../../domain/blades/options';
import { formatItemName } from '../../domain/items';
import { findSlotItemId } from '../../domain/shaves';
import type { QueryContext } from '../context';
import { readLedger } from '../derived/read-ledgers';
import { readRecord, readRecords } from '../records';
import { bladePieces } from '../schema';
import { listBladeSummaries } from './blade-summary';
import { findLikelyLoad, findLiveLoad, LATEST_INSTANT, readPiece } from './find-loads';

/** Beyond these most recent ones, a used blade can be moved from the razor's own screen. */
const MAX_USED_BLADES = 8;

export type BladeOptionsInput = {
  shaveId: string;
  razorId: string | null;
  /** Null for a shave that is logged now. */
  performedAt: number | null;
  /** The blade item that the user picked, if any. */
  bladeId: string | null;
};

const readBladeItem = async (context: QueryContext, bladeId: string) => {
  const item = await readRecord(context, 'item', bladeId);
  return {
    id: item.id,
    name: formatItemName(item),
    isArchived: item.status === 'archived',
    freshThreshold: item.bladeThreshold ?? context.getDefaultThreshold(),
  };
};

/** The blades that the Log shave form offers for a razor and a time, and the one that it proposes. */
export const getBladeOptions = async (
  context: QueryContext,
  { shaveId, razorId, performedAt, bladeId }: BladeOptionsInput,
) => {
  const instant = performedAt ?? LATEST_INSTANT;
  const [stored] = await readRecords(context, 'shave', [shaveId]);
  const thisShave = {
    id: shaveId,
    performedAt: instant,
    createdAt: stored?.createdAt ?? LATEST_INSTANT,
  };

  const countPiece = async (pieceId: string) => {
    const piece = await readPiece(context, pieceId);
    const { loads, shaves } = await readLedger(context.db, pieceId);
    const others = shaves.filter(({ id }) => id !== shaveId);
    const useNumber = countUses(loads, [...others, thisShave]).useNumbers.get(shaveId) ?? 1;
    const count = { useNumber, threshold: piece.threshold, remindersOff: piece.remindersOff };
    return { others, blade: { pieceId, item: await readBladeItem(context, piece.bladeId), count } };
  };

  const countLoad = async (load?: BladeLoadRecord): Promise<CountedLoad | undefined> => {
    if (!load) return undefined;
    const { blade, others } = await countPiece(load.pieceId);
    return {
      ...blade,
      load,
      isUnused: others.every(({ loadId }) => loadId !== load.id),
      laterShaveCount:
        load.loadedAt > instant ? 0 : others.filter((other) => other.performedAt > instant).length,
    };
  };

  const isSameRazor = stored !== undefined && findSlotItemId(stored.items, 'razor') === razorId;
  const storedBladeId = isSameRazor ? findSlotItemId(stored.items, 'blade') : null;
  const likelyLoad = razorId ? await findLikelyLoad(context, razorId, instant) : undefined;
  // For a shave that changed the blade itself, "the same blade" is the one that it replaced.
  const heldLoad =
    likelyLoad?.openedByShaveId === shaveId
      ? await findLiveLoad(context, likelyLoad.replacedLoadId)
      : likelyLoad;

  const usedBlades: BladeFacts['usedBlades'] = [];
  if (razorId && bladeId) {
    const isUsable = and(eq(bladePieces.bladeId, bladeId), ne(bladePieces.state, 'discarded'));
    for (const { pieceId, state, razor } of await listBladeSummaries(
      context,
      isUsable,
      MAX_USED_BLADES,
    )) {
      const { blade } = await countPiece(pieceId);
      usedBlades.push({ ...blade, razorName: state === 'loaded' ? formatItemName(razor) : null });
    }
  }

  return listBladeOptions({
    shaveId,
    hasRazor: razorId !== null,
    held: await countLoad(heldLoad),
    replaced: await countLoad(await findLiveLoad(context, heldLoad?.replacedLoadId)),
    picked: bladeId ? await readBladeItem(context, bladeId) : undefined,
    usedBlades,
    saved: isSameRazor
      ? {
          isSameTime: stored.performedAt === performedAt,
          link: await countLoad(await findLiveLoad(context, stored.bladeLoadId)),
          item: storedBladeId ? await readBladeItem(context, storedBladeId) : undefined,
        }
      : undefined,
  });
};

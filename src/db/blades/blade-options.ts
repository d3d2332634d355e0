import type { BladeLoadRecord, ShaveRecord } from '@third-pass/protocol';
import { and, eq } from 'drizzle-orm';
import type { BladeFacts } from '../../domain/blades/facts';
import { listBladeOptions } from '../../domain/blades/options';
import { formatItemName } from '../../domain/items';
import { findSlotItemId } from '../../domain/shaves';
import type { QueryContext } from '../context';
import { readLedger } from '../derived/read-ledgers';
import { readRecord, readRecords } from '../records';
import { bladePieces } from '../schema';
import { listBladeSummaries, type BladeSummary } from './blade-summary';
import { canMoveAt } from './can-move-at';
import { countLoad, readBladeItem, type DraftShave } from './count-load';
import {
  findLikelyLoad,
  findLiveLoad,
  findReplacedLoad,
  findUpcomingLoad,
  IS_IN_USE,
  LATEST_INSTANT,
} from './find-loads';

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

/** The load that the razor would have had if `shave` had itself changed or moved no blade. */
const findLoadBeforeShave = async (
  context: QueryContext,
  shave: DraftShave,
  razorId: string,
  savedLoad?: BladeLoadRecord,
) => {
  const likely = await findLikelyLoad(context, razorId, shave.performedAt);
  if (likely)
    return likely.openedByShaveId === shave.id ? findReplacedLoad(context, likely) : likely;
  if (savedLoad?.openedByShaveId !== shave.id) return undefined;
  const { loads } = await readLedger(context.db, savedLoad.pieceId);
  return loads.find(
    (load) =>
      load.razorId === razorId &&
      load.endReason === 'moved' &&
      load.removedAt === savedLoad.loadedAt,
  );
};

const describeLocation = ({ state, razor }: BladeSummary, razorId: string) => {
  if (state !== 'loaded') return 'Set aside';
  return razor.id === razorId ? 'The one in it now' : `From ${formatItemName(razor)}`;
};

const listUsedBlades = async (
  context: QueryContext,
  shave: DraftShave,
  razorId: string,
  bladeId: string,
) => {
  const isUsable = and(eq(bladePieces.bladeId, bladeId), IS_IN_USE);
  const summaries = await listBladeSummaries(context, isUsable, MAX_USED_BLADES);
  const usedBlades: BladeFacts['usedBlades'] = [];
  for (const summary of summaries) {
    const { pieceId, loadId } = summary;
    usedBlades.push({
      ...(await countLoad(context, shave, await readRecord(context, 'bladeLoad', loadId))),
      location: describeLocation(summary, razorId),
      canMove: await canMoveAt(context, {
        pieceId,
        razorId,
        shaveId: shave.id,
        instant: shave.performedAt,
      }),
    });
  }
  return usedBlades;
};

const crossesBladeChange = async (
  context: QueryContext,
  stored: ShaveRecord,
  razorId: string,
  instant: number,
) =>
  (await findLikelyLoad(context, razorId, stored.performedAt))?.id !==
  (await findLikelyLoad(context, razorId, instant))?.id;

/** The blades that the Log shave form offers for a razor and a time, and the one that it proposes. */
export const getBladeOptions = async (
  context: QueryContext,
  { shaveId, razorId, performedAt, bladeId }: BladeOptionsInput,
) => {
  const instant = performedAt ?? LATEST_INSTANT;
  const [stored] = await readRecords(context, 'shave', [shaveId]);
  const shave = {
    id: shaveId,
    performedAt: instant,
    createdAt: stored?.createdAt ?? LATEST_INSTANT,
  };
  const savedLoad = await findLiveLoad(context, stored?.bladeLoadId);
  const countIfFound = async (load?: BladeLoadRecord) => load && countLoad(context, shave, load);
  const readIfPicked = async (itemId: string | null) =>
    itemId ? readBladeItem(context, itemId) : undefined;

  const facts: BladeFacts = { canLoad: false, picked: await readIfPicked(bladeId), usedBlades: [] };
  if (stored && findSlotItemId(stored.items, 'razor') === razorId) {
    facts.saved = {
      link: await countIfFound(savedLoad),
      item: await readIfPicked(findSlotItemId(stored.items, 'blade')),
      crossesBladeChange:
        razorId !== null && (await crossesBladeChange(context, stored, razorId, instant)),
    };
  }
  if (razorId) {
    facts.canLoad = (await readRecord(context, 'item', razorId)).status === 'active';
    facts.held = await countIfFound(await findLoadBeforeShave(context, shave, razorId, savedLoad));
    facts.upcoming = await countIfFound(await findUpcomingLoad(context, razorId, instant));
    if (facts.held?.isUnused)
      facts.replaced = await countIfFound(await findReplacedLoad(context, facts.held.load));
    if (bladeId) facts.usedBlades = await listUsedBlades(context, shave, razorId, bladeId);
  }
  return listBladeOptions(facts);
};

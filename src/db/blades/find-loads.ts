import type { BladeLoadRecord } from '@third-pass/protocol';
import { millisecondsInHour } from 'date-fns/constants';
import { and, desc, eq, getTableColumns, gt, lte, ne, or, sql } from 'drizzle-orm';
import { RefusalError } from '../../domain/errors';
import type { QueryContext } from '../context';
import { IS_LIVE_LOAD, readLedger } from '../derived/read-ledgers';
import { bladeLoads, bladePieces } from '../schema';

/** Stands for "now" in look-ups. It is later than every record, even one from a phone with a fast clock. */
export const LATEST_INSTANT = Number.MAX_SAFE_INTEGER;

/** People often enter a blade a day or two after they first shaved with it. */
const LOOKAHEAD_MS = 48 * millisecondsInHour;

const HAS_DURATION = sql`${bladeLoads.removedAt} is not ${bladeLoads.loadedAt}`;

export const IS_LOADED = eq(bladePieces.state, 'loaded');
/** In a razor or set aside. */
export const IS_IN_USE = ne(bladePieces.state, 'discarded');

export const readPiece = async ({ db }: QueryContext, pieceId: string) => {
  const piece = await db.select().from(bladePieces).where(eq(bladePieces.id, pieceId)).get();
  if (!piece) throw new RefusalError('That blade is no longer in your den.');
  return piece;
};

export const findLoadedPiece = ({ db }: QueryContext, razorId: string) =>
  db
    .select()
    .from(bladePieces)
    .where(and(eq(bladePieces.razorId, razorId), IS_LOADED))
    .get();

export const findLiveLoad = async ({ db }: QueryContext, loadId?: string | null) =>
  loadId
    ? db
        .select()
        .from(bladeLoads)
        .where(and(eq(bladeLoads.id, loadId), IS_LIVE_LOAD))
        .get()
    : undefined;

/** The load that the razor held at `instant`. */
export const findHeldLoad = ({ db }: QueryContext, razorId: string, instant: number) =>
  db
    .select(getTableColumns(bladeLoads))
    .from(bladeLoads)
    .where(
      and(
        eq(bladeLoads.razorId, razorId),
        lte(bladeLoads.loadedAt, instant),
        or(
          gt(bladeLoads.removedAt, instant),
          eq(
            bladeLoads.id,
            db
              .select({ id: bladePieces.loadId })
              .from(bladePieces)
              .where(and(eq(bladePieces.razorId, razorId), IS_LOADED)),
          ),
        ),
        IS_LIVE_LOAD,
      ),
    )
    .orderBy(desc(bladeLoads.loadedAt), desc(bladeLoads.id))
    .limit(1)
    .get();

/** The razor's first load after `instant`. A load that ends as it begins never occupied the razor. */
export const findNextLoad = ({ db }: QueryContext, razorId: string, instant: number) =>
  db
    .select()
    .from(bladeLoads)
    .where(
      and(
        eq(bladeLoads.razorId, razorId),
        gt(bladeLoads.loadedAt, instant),
        HAS_DURATION,
        IS_LIVE_LOAD,
      ),
    )
    .orderBy(bladeLoads.loadedAt, bladeLoads.id)
    .limit(1)
    .get();

export const findUpcomingLoad = async (context: QueryContext, razorId: string, instant: number) => {
  const next = await findNextLoad(context, razorId, instant);
  if (!next) return undefined;
  // Shaves that were backfilled onto the load show that the blade was in use before it was entered.
  const { shaves } = await readLedger(context.db, next.pieceId);
  const firstShaveAt = shaves.find(({ loadId }) => loadId === next.id)?.performedAt ?? Infinity;
  return Math.min(next.loadedAt, firstShaveAt) - instant <= LOOKAHEAD_MS ? next : undefined;
};

/** The load that a shave with the razor at `instant` most likely used. */
export const findLikelyLoad = async (context: QueryContext, razorId: string, instant: number) =>
  (await findHeldLoad(context, razorId, instant)) ?? findUpcomingLoad(context, razorId, instant);

/** The part of a physical blade's ledger that lies after `instant`. */
export const readLedgerAfter = async ({ db }: QueryContext, pieceId: string, instant: number) => {
  const { loads, shaves } = await readLedger(db, pieceId);
  return {
    loads: loads.filter(({ loadedAt }) => loadedAt > instant),
    shaves: shaves.filter(({ performedAt }) => performedAt > instant),
  };
};

/** The load that ended as `load` began. Edits can split or remove the one that `replacedLoadId` names. */
export const findReplacedLoad = async ({ db }: QueryContext, load?: BladeLoadRecord) => {
  if (!load?.replacedLoadId) return undefined;
  return db
    .select()
    .from(bladeLoads)
    .where(
      and(
        eq(bladeLoads.razorId, load.razorId),
        eq(bladeLoads.removedAt, load.loadedAt),
        HAS_DURATION,
        IS_LIVE_LOAD,
      ),
    )
    .orderBy(desc(bladeLoads.loadedAt), desc(bladeLoads.id))
    .get();
};

/** The load that `load` replaced, unless its blade has been loaded again since. */
export const findResumableLoad = async (context: QueryContext, load?: BladeLoadRecord) => {
  const replaced = await findReplacedLoad(context, load);
  return replaced && (await readPiece(context, replaced.pieceId)).loadId === replaced.id
    ? replaced
    : undefined;
};

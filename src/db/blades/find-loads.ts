import { millisecondsInHour } from 'date-fns/constants';
import { and, desc, eq, getTableColumns, gt, lte, or } from 'drizzle-orm';
import { RefusalError } from '../../domain/errors';
import type { QueryContext } from '../context';
import { IS_LIVE_LOAD, readLedger } from '../derived/read-ledgers';
import { bladeLoads, bladePieces } from '../schema';

/** Stands for "now" in look-ups. It is later than every record, even one from a phone with a fast clock. */
export const LATEST_INSTANT = Number.MAX_SAFE_INTEGER;

/** People often enter a blade a day or two after they first shaved with it. */
const LOOKAHEAD_MS = 48 * millisecondsInHour;

export const IS_LOADED = eq(bladePieces.state, 'loaded');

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

/** The razor's first load after `instant`. */
export const findNextLoad = ({ db }: QueryContext, razorId: string, instant: number) =>
  db
    .select()
    .from(bladeLoads)
    .where(and(eq(bladeLoads.razorId, razorId), gt(bladeLoads.loadedAt, instant), IS_LIVE_LOAD))
    .orderBy(bladeLoads.loadedAt, bladeLoads.id)
    .limit(1)
    .get();

/** The load that a shave with the razor at `instant` most likely used. */
export const findLikelyLoad = async (context: QueryContext, razorId: string, instant: number) => {
  const held = await findHeldLoad(context, razorId, instant);
  if (held) return held;
  const next = await findNextLoad(context, razorId, instant);
  return next && next.loadedAt - instant <= LOOKAHEAD_MS ? next : undefined;
};

/** The part of a physical blade's ledger that lies after `instant`. */
export const readLedgerAfter = async ({ db }: QueryContext, pieceId: string, instant: number) => {
  const { loads, shaves } = await readLedger(db, pieceId);
  return {
    loads: loads.filter(({ loadedAt }) => loadedAt > instant),
    shaves: shaves.filter(({ performedAt }) => performedAt > instant),
  };
};

/** The load with `loadId`, unless its blade has been loaded again since. */
export const findResumableLoad = async (context: QueryContext, loadId: string | null) => {
  const load = await findLiveLoad(context, loadId);
  return load && (await readPiece(context, load.pieceId)).loadId === load.id ? load : undefined;
};

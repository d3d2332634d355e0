import { and, desc, eq, sql } from 'drizzle-orm';
import { isIn } from '../bulk-sql';
import type { QueryContext } from '../context';
import { IS_LIVE_LOAD, readLedger } from '../derived/read-ledgers';
import { readRecords } from '../records';
import { bladeLoads, bladePieces } from '../schema';
import { listShavesById } from '../shaves/shave-queries';
import { listBladeSummaries } from './blade-summary';
import { findResumableLoad } from './find-loads';

export type EarlierBladesFilter = { itemId: string; category: 'razor' | 'blade' };

const AVERAGE_RATING = sql<number | null>`(
  select avg(rating) from blade_loads own join shaves on shaves.blade_load_id = own.id
  where own.piece_id = blade_pieces.id and shaves.deleted_at is null
)`;

/** The blades that a razor held before, or the discarded blades of a blade item, latest first. */
export const listEarlierBlades = async (
  context: QueryContext,
  { itemId, category, limit }: EarlierBladesFilter & { limit: number },
) => {
  const { db } = context;
  const isEarlier =
    category === 'razor'
      ? sql`${bladeLoads.razorId} = ${itemId} and not (state = 'loaded' and ${bladePieces.razorId} = ${itemId})`
      : sql`${bladePieces.bladeId} = ${itemId} and state = 'discarded'`;
  const periods = await db
    .select({
      pieceId: bladePieces.id,
      loadedAt: sql<number>`min(${bladeLoads.loadedAt})`,
      removedAt: sql<number>`max(coalesce(${bladeLoads.removedAt}, ${bladeLoads.loadedAt}))`,
    })
    .from(bladeLoads)
    .innerJoin(bladePieces, eq(bladePieces.id, bladeLoads.pieceId))
    .where(and(isEarlier, IS_LIVE_LOAD))
    .groupBy(bladeLoads.pieceId)
    .orderBy(({ removedAt }) => desc(removedAt))
    .limit(limit);

  const isListed = isIn(
    bladePieces.id,
    periods.map(({ pieceId }) => pieceId),
  );
  const blades = new Map(
    (await listBladeSummaries(context, isListed)).map((blade) => [blade.pieceId, blade]),
  );
  const ratings = await db
    .select({ id: bladePieces.id, rating: AVERAGE_RATING })
    .from(bladePieces)
    .where(isListed);
  const ratingByPiece = new Map(ratings.map(({ id, rating }) => [id, rating]));
  return periods.flatMap((period) => {
    const blade = blades.get(period.pieceId);
    return blade
      ? [{ ...blade, ...period, averageRating: ratingByPiece.get(period.pieceId) ?? null }]
      : [];
  });
};

export type EarlierBlade = Awaited<ReturnType<typeof listEarlierBlades>>[number];

/** Null once the blade's last load has been undone. */
export const getBladeHistory = async (context: QueryContext, pieceId: string) => {
  const [blade] = await listBladeSummaries(context, eq(bladePieces.id, pieceId));
  if (!blade) return null;
  const { loads, shaves } = await readLedger(context.db, pieceId);
  return {
    blade,
    loads,
    razors: await readRecords(
      context,
      'item',
      loads.map(({ razorId }) => razorId),
    ),
    shaves: await listShavesById(
      context,
      shaves.map(({ id }) => id),
    ),
    canJoinEarlierBlade: (await findResumableLoad(context, loads[0])) !== undefined,
  };
};

export type BladeHistoryData = NonNullable<Awaited<ReturnType<typeof getBladeHistory>>>;

import { and, count, eq, isNotNull, sql } from 'drizzle-orm';
import type { StatsFilter } from '../../domain/stats/filter';
import { buildRatingCurve } from '../../domain/stats/rating-curve';
import { groupBy } from '../../utils/collections';
import type { Database } from '../connection';
import { bladeLoads, shaves } from '../schema';
import { listNamedItems } from './named-items';
import { matchesFilter } from './shave-filter';

export type BladeCurve = Awaited<ReturnType<typeof listBladeCurves>>[number];

const listUsePoints = (db: Database, filter: StatsFilter) =>
  db
    .select({
      bladeId: bladeLoads.bladeId,
      // A live shave with a load always has a use number.
      useNumber: sql<number>`${shaves.bladeUseNumber}`,
      ratedCount: count(),
      ratingSum: sql<number>`sum(${shaves.rating})`,
      squaredRatingSum: sql<number>`sum(${shaves.rating} * ${shaves.rating})`,
    })
    .from(shaves)
    .innerJoin(bladeLoads, eq(bladeLoads.id, shaves.bladeLoadId))
    .where(and(matchesFilter(filter), isNotNull(shaves.rating)))
    .groupBy(bladeLoads.bladeId, shaves.bladeUseNumber)
    .orderBy(bladeLoads.bladeId, shaves.bladeUseNumber);

/** Rating by use number for each blade item, the one with the most rated shaves first. */
export const listBladeCurves = async (db: Database, filter: StatsFilter) => {
  const pointsByBlade = groupBy(await listUsePoints(db, filter), ({ bladeId }) => bladeId);
  const blades = await listNamedItems(db, pointsByBlade.keys());
  return blades
    .map((blade) => ({ blade, ...buildRatingCurve(pointsByBlade.get(blade.id) ?? []) }))
    .sort((a, b) => b.ratedCount - a.ratedCount);
};

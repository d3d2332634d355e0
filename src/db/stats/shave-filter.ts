import { and, eq, gte, inArray } from 'drizzle-orm';
import { getFirstDay, type StatsFilter } from '../../domain/stats/filter';
import type { Database } from '../connection';
import { bladeLoads, IS_LIVE_SHAVE, shaves } from '../schema';

/**
 * The condition on `shaves` that selects the live shaves of the period and area. All time has a lower
 * bound too: it makes SQLite scan `shaves_by_day`, whose order is close to the order on disk.
 */
export const matchesFilter = ({ period, area, today }: StatsFilter) =>
  and(
    IS_LIVE_SHAVE,
    gte(shaves.localDay, getFirstDay(period, today) ?? ''),
    area ? eq(shaves.area, area) : undefined,
  );

/** A subquery for the physical blades that the filtered shaves were made with. */
export const selectUsedPieceIds = (db: Database, filter: StatsFilter) => {
  const loadIds = db.select({ id: shaves.bladeLoadId }).from(shaves).where(matchesFilter(filter));
  return db
    .selectDistinct({ id: bladeLoads.pieceId })
    .from(bladeLoads)
    .where(inArray(bladeLoads.id, loadIds));
};

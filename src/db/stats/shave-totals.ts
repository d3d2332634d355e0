import { count, sql, type SQL } from 'drizzle-orm';
import type { StatsFilter } from '../../domain/stats/filter';
import { buildMonthlyTimeline, buildWeeklyTimeline } from '../../domain/stats/timeline';
import type { Database } from '../connection';
import { shaves } from '../schema';
import { matchesFilter, selectUsedPieceIds } from './shave-filter';

export type Totals = { shaveCount: number; averageRating: number | null; pieceCount: number };

export const getTotals = async (db: Database, filter: StatsFilter): Promise<Totals> => {
  const [totals] = await db
    .select({
      shaveCount: count(),
      averageRating: sql<number | null>`avg(${shaves.rating})`,
      pieceCount: sql<number>`(select count(*) from ${selectUsedPieceIds(db, filter)})`,
    })
    .from(shaves)
    .where(matchesFilter(filter));
  if (!totals) throw new Error('The aggregate query over shaves returned no row');
  return totals;
};

const countShavesBy = (db: Database, filter: StatsFilter, date: SQL<string>) =>
  db
    .select({ date, shaveCount: count() })
    .from(shaves)
    .where(matchesFilter(filter))
    .groupBy(date)
    .orderBy(date);

/** Thirty days are counted by week, because they would make only two partial months. */
export const getTimeline = async (db: Database, filter: StatsFilter) => {
  if (filter.period === 'last30Days') {
    const dayCounts = await countShavesBy(db, filter, sql`${shaves.localDay}`);
    return buildWeeklyTimeline(dayCounts, filter);
  }
  const monthCounts = await countShavesBy(db, filter, sql`substr(${shaves.localDay}, 1, 7)`);
  return buildMonthlyTimeline(monthCounts, filter);
};

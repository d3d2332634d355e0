import { millisecondsInDay } from 'date-fns/constants';
import { and, avg, count, eq, gte, inArray, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import {
  getFirstDay,
  getScopeCategories,
  type ScopedFilter,
  type StatsFilter,
} from '../../domain/stats/filter';
import { MIN_RATED_SHAVES } from '../../domain/stats/ratings';
import type { Database } from '../connection';
import { IS_LIVE_ITEM, items, shaveItems, shaves } from '../schema';
import { matchesFilter } from './shave-filter';

export type ItemStats = Awaited<ReturnType<typeof listItemStats>>[number];

/** An instant that precedes the period in every time zone. It only narrows the index scan. */
const getLowerBound = ({ period, today }: StatsFilter) => {
  const firstDay = getFirstDay(period, today);
  return firstDay ? Date.parse(firstDay) - millisecondsInDay : 0;
};

/** `distinct` makes SQLite copy these columns to a temporary index, which is quicker to probe than `shaves`. */
const selectFilteredShaves = (db: Database, filter: StatsFilter) =>
  db
    .selectDistinct({ performedAt: shaves.performedAt, id: shaves.id, rating: shaves.rating })
    .from(shaves)
    .where(matchesFilter(filter))
    .as('filtered_shaves');

/** A cross join fixes the join order: `shave_items_by_item` is read first, so grouping needs no sort. */
const selectUsage = (db: Database, filter: StatsFilter, isInScope: SQL | undefined) => {
  const filteredShaves = selectFilteredShaves(db, filter);
  return db
    .select({
      itemId: shaveItems.itemId,
      shaveCount: count().as('shave_count'),
      ratedCount: count(filteredShaves.rating).as('rated_count'),
      averageRating: avg(filteredShaves.rating).as('average_rating'),
    })
    .from(shaveItems)
    .crossJoin(filteredShaves)
    .where(
      and(
        inArray(shaveItems.itemId, db.select({ id: items.id }).from(items).where(isInScope)),
        gte(shaveItems.usedAt, getLowerBound(filter)),
        eq(filteredShaves.performedAt, shaveItems.usedAt),
        eq(filteredShaves.id, shaveItems.shaveId),
      ),
    )
    .groupBy(shaveItems.itemId)
    .as('usage');
};

/** The items of `scope` that are active or were used in the filtered shaves, in name order. */
export const listItemStats = (db: Database, { filter, scope }: ScopedFilter) => {
  const isInScope = and(IS_LIVE_ITEM, inArray(items.category, getScopeCategories(scope)));
  const usage = selectUsage(db, filter, isInScope);
  return db
    .select({
      id: items.id,
      category: items.category,
      brand: items.brand,
      name: items.name,
      status: items.status,
      lastUsedDay: items.lastUsedDay,
      shaveCount: sql<number>`coalesce(${usage.shaveCount}, 0)`,
      ratedCount: sql<number>`coalesce(${usage.ratedCount}, 0)`,
      averageRating: sql<number | null>`
        iif(${usage.ratedCount} >= ${MIN_RATED_SHAVES}, ${usage.averageRating}, null)
      `,
    })
    .from(items)
    .leftJoin(usage, eq(usage.itemId, items.id))
    .where(and(isInScope, or(eq(items.status, 'active'), isNotNull(usage.itemId))))
    .orderBy(items.nameKey, items.id);
};

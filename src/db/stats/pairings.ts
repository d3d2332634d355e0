import type { Category } from '@third-pass/protocol';
import { and, count, desc, gte, isNotNull, sql } from 'drizzle-orm';
import type { StatsFilter } from '../../domain/stats/filter';
import { MIN_RATED_SHAVES } from '../../domain/stats/ratings';
import type { Database } from '../connection';
import { shaves } from '../schema';
import { listNamedItems } from './named-items';
import { matchesFilter } from './shave-filter';

export type Pairing = Awaited<ReturnType<typeof listPairings>>[number];

/** A scalar subquery stops at its first match, where a join would read all of the shave's items. */
const selectItemId = (slot: Category) =>
  sql<
    string | null
  >`(select item_id from shave_items where shave_id = shaves.id and slot = ${slot})`;

/** Pairs come from the shave's items, since an imported shave can name a blade without having a load. */
const listRatedPairs = (db: Database, filter: StatsFilter) =>
  db
    .select({
      razorId: selectItemId('razor').as('razor_id'),
      bladeId: selectItemId('blade').as('blade_id'),
      ratedCount: count(),
      averageRating: sql<number>`avg(${shaves.rating})`,
    })
    .from(shaves)
    .where(and(matchesFilter(filter), isNotNull(shaves.rating)))
    .groupBy(({ razorId, bladeId }) => [razorId, bladeId])
    .having(gte(count(), MIN_RATED_SHAVES))
    .orderBy(({ averageRating, ratedCount }) => [desc(averageRating), desc(ratedCount)]);

/** The razor and blade pairs with enough rated shaves, best first. */
export const listPairings = async (db: Database, filter: StatsFilter) => {
  const pairs = await listRatedPairs(db, filter);
  const itemIds = pairs.flatMap(({ razorId, bladeId }) =>
    razorId && bladeId ? [razorId, bladeId] : [],
  );
  const namedItems = await listNamedItems(db, new Set(itemIds));
  const itemById = new Map(namedItems.map((item) => [item.id, item]));
  return pairs.flatMap(({ razorId, bladeId, ratedCount, averageRating }) => {
    const razor = razorId && itemById.get(razorId);
    const blade = bladeId && itemById.get(bladeId);
    return razor && blade ? [{ razor, blade, ratedCount, averageRating }] : [];
  });
};

import type { Category } from '@third-pass/protocol';
import { and, count, desc, eq, gte, isNotNull, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { StatsFilter } from '../../domain/stats/filter';
import { MIN_RATED_SHAVES } from '../../domain/stats/ratings';
import type { Database } from '../connection';
import { items, shaves } from '../schema';
import { matchesFilter } from './shave-filter';

export type Pairing = Awaited<ReturnType<typeof listPairings>>[number];

const razors = alias(items, 'razors');
const blades = alias(items, 'blades');

/** A scalar subquery stops at its first match, where a join would read all of the shave's items. */
const selectItemId = (slot: Category) =>
  sql<string>`(select item_id from shave_items where shave_id = shaves.id and slot = ${slot})`;

/**
 * The razor and blade pairs with enough rated shaves, best first. Pairs come from the shave's items,
 * since an imported shave can name a blade without having a load.
 */
export const listPairings = (db: Database, filter: StatsFilter) => {
  const pairs = db
    .select({
      razorId: selectItemId('razor').as('razor_id'),
      bladeId: selectItemId('blade').as('blade_id'),
      ratedCount: count().as('rated_count'),
      averageRating: sql<number>`avg(${shaves.rating})`.as('average_rating'),
    })
    .from(shaves)
    .where(and(matchesFilter(filter), isNotNull(shaves.rating)))
    .groupBy(({ razorId, bladeId }) => [razorId, bladeId])
    .having(gte(count(), MIN_RATED_SHAVES))
    .as('pairs');
  return db
    .select({
      razor: { id: razors.id, brand: razors.brand, name: razors.name },
      blade: { id: blades.id, brand: blades.brand, name: blades.name },
      ratedCount: pairs.ratedCount,
      averageRating: pairs.averageRating,
    })
    .from(pairs)
    .innerJoin(razors, and(eq(razors.id, pairs.razorId), isNull(razors.deletedAt)))
    .innerJoin(blades, and(eq(blades.id, pairs.bladeId), isNull(blades.deletedAt)))
    .orderBy(desc(pairs.averageRating), desc(pairs.ratedCount), razors.nameKey, blades.nameKey);
};

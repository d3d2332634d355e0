import { and, desc, eq, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { MATCHABLE } from '../../domain/categories';
import { RefusalError } from '../../domain/errors';
import type { QueryContext, Transaction } from '../context';
import { createRecord, deleteRecord } from '../records';
import { IS_LIVE_ITEM, items, matchPairs } from '../schema';
import { itemSummaryColumns } from '../summaries';
import { readLiveItem } from './read-live-item';

const listPairs = async ({ db }: QueryContext, itemId: string) => {
  const pairs = await db
    .select()
    .from(matchPairs)
    .where(
      and(
        or(eq(matchPairs.itemAId, itemId), eq(matchPairs.itemBId, itemId)),
        isNull(matchPairs.deletedAt),
      ),
    );
  return pairs.map(({ id, itemAId, itemBId }) => ({
    id,
    matchId: itemAId === itemId ? itemBId : itemAId,
  }));
};

const owners = alias(items, 'owners');

/** The items paired with each item that satisfies `ownerCondition`, most recently used first. */
const selectMatches = ({ db }: QueryContext, ownerCondition: SQL) => {
  const { itemAId, itemBId } = matchPairs;
  return db
    .selectDistinct({ ...itemSummaryColumns, ownerId: owners.id })
    .from(owners)
    .innerJoin(matchPairs, or(eq(itemAId, owners.id), eq(itemBId, owners.id)))
    .innerJoin(items, eq(items.id, sql`iif(${itemAId} = ${owners.id}, ${itemBId}, ${itemAId})`))
    .where(
      and(
        ownerCondition,
        isNull(matchPairs.deletedAt),
        IS_LIVE_ITEM,
        inArray(items.category, MATCHABLE),
      ),
    )
    .orderBy(desc(items.lastUsedAt), items.nameKey)
    .all();
};

export const listMatches = (context: QueryContext, itemId: string) =>
  selectMatches(context, eq(owners.id, itemId));

export const listSoapMatches = (context: QueryContext) =>
  selectMatches(context, eq(owners.category, 'soap'));

export const setMatches = async (tx: Transaction, itemId: string, matchIds: string[]) => {
  const pairs = await listPairs(tx, itemId);
  for (const { id, matchId } of pairs) {
    if (!matchIds.includes(matchId)) await deleteRecord(tx, 'matchPair', id);
  }
  for (const matchId of new Set(matchIds)) {
    if (pairs.some((pair) => pair.matchId === matchId)) continue;
    const { category } = await readLiveItem(tx, matchId);
    if (matchId === itemId || !MATCHABLE.includes(category)) {
      throw new RefusalError('Match it with another soap, splash, balm or fragrance.', 'matches');
    }
    await createRecord(tx, 'matchPair', { itemAId: itemId, itemBId: matchId });
  }
};

import { and, desc, eq, inArray, isNull, or } from 'drizzle-orm';
import { MATCHABLE } from '../../domain/categories';
import { RefusalError } from '../../domain/errors';
import { isIn } from '../bulk-sql';
import type { QueryContext, Transaction } from '../context';
import { createRecord, deleteRecord } from '../records';
import { items, matchPairs } from '../schema';
import { itemSummaryColumns } from '../summaries';
import { IS_LIVE_ITEM } from './item-lists';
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

/** The items paired with `itemId`, most recently used first. */
export const listMatches = async (context: QueryContext, itemId: string) => {
  const matchIds = (await listPairs(context, itemId)).map(({ matchId }) => matchId);
  if (matchIds.length === 0) return [];
  return context.db
    .select(itemSummaryColumns)
    .from(items)
    .where(and(isIn(items.id, matchIds), IS_LIVE_ITEM, inArray(items.category, MATCHABLE)))
    .orderBy(desc(items.lastUsedAt), items.nameKey)
    .all();
};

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

import { MAX_FEED_CARDS, type FeedCard } from '@third-pass/protocol';
import { desc, getTableColumns, lte } from 'drizzle-orm';
import type { Database } from '../database/open-database';
import { feedCards } from '../database/schema';

const { position, ...cardColumns } = getTableColumns(feedCards);

/** The newest cards that are published on or before `day`. */
export const listFeedCards = (db: Database, day: string): Promise<FeedCard[]> =>
  db
    .select(cardColumns)
    .from(feedCards)
    .where(lte(feedCards.publishedAt, day))
    .orderBy(desc(feedCards.publishedAt), position)
    .limit(MAX_FEED_CARDS);

export const replaceFeedCards = (db: Database, cards: FeedCard[]) =>
  db.transaction(async (tx) => {
    await tx.delete(feedCards);
    if (cards.length === 0) return;
    await tx.insert(feedCards).values(cards.map((card, index) => ({ ...card, position: index })));
  });

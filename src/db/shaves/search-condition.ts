import { and, or, sql } from 'drizzle-orm';
import { isIn } from '../bulk-sql';
import type { QueryContext } from '../context';
import { items, shaveItems, shaves } from '../schema';
import { containsText, toSearchTerms } from '../text-search';

/**
 * Up to this many uses, collecting the items' shaves is quickest. Above it, matches are so dense
 * that testing the newest shaves one by one fills a page sooner.
 */
const MAX_USES_TO_COLLECT = 5_000;

const listItemsNamed = ({ db }: QueryContext, term: string) =>
  db
    .select({ id: items.id, useCount: items.useCount })
    .from(items)
    .where(containsText(items.nameKey, term));

const buildTermCondition = (term: string, namedItems: { id: string; useCount: number }[]) => {
  const isNamed = isIn(
    shaveItems.itemId,
    namedItems.map(({ id }) => id),
  );
  const totalUses = namedItems.reduce((total, { useCount }) => total + useCount, 0);
  const usesNamedItem =
    totalUses <= MAX_USES_TO_COLLECT
      ? sql`${shaves.id} in (select shave_id from shave_items where ${isNamed})`
      : sql`(select max(${isNamed}) from shave_items where shave_id = ${shaves.id})`;
  return or(containsText(shaves.notesKey, term), usesNamedItem);
};

/** Matches shaves by item names and notes. An item's name is one term; other words may match apart. */
export const buildSearchCondition = async (context: QueryContext, search: string) => {
  const terms = toSearchTerms(search);
  if (terms.length > 1) {
    const phrase = terms.join(' ');
    const namedItems = await listItemsNamed(context, phrase);
    if (namedItems.length > 0) return buildTermCondition(phrase, namedItems);
  }

  const conditions = [];
  for (const term of terms)
    conditions.push(buildTermCondition(term, await listItemsNamed(context, term)));
  return and(...conditions);
};

import { CATEGORIES, type Category, type Format, type ItemStatus } from '@third-pass/protocol';
import { and, asc, count, desc, eq, or, sql } from 'drizzle-orm';
import { isIn } from '../bulk-sql';
import type { QueryContext } from '../context';
import { IS_LIVE_ITEM, items, scentTags } from '../schema';
import { itemSummaryColumns } from '../summaries';
import { containsText, toSearchTerms } from '../text-search';
import { readTagLabels } from './tags';

const SORT_ORDERS = {
  name: [asc(items.nameKey)],
  rating: [desc(items.rating), asc(items.nameKey)],
  lastUsed: [desc(items.lastUsedAt), asc(items.nameKey)],
};

export type ItemSort = keyof typeof SORT_ORDERS;
export type ItemFilter = {
  category?: Category;
  /** Items of these formats are listed first. */
  preferredFormats?: Format[];
  status?: ItemStatus;
  search: string;
  sort: ItemSort;
};

/** Two phones can each add the same item before they sync. */
const IS_DUPLICATE = sql`exists (
  select 1 from items other
  where other.category = items.category and other.name_key = items.name_key
    and other.id <> items.id and other.deleted_at is null
)`.mapWith(Boolean);

const buildTermCondition = (term: string) =>
  or(
    containsText(items.nameKey, term),
    containsText(items.notesKey, term),
    sql`${items.id} in (
      select item_id from item_scent_tags where tag_id in (
        select id from scent_tags where deleted_at is null and ${containsText(scentTags.labelKey, term)}
      )
    )`,
  );

export const listItems = async (
  context: QueryContext,
  { category, preferredFormats, status, search, sort, limit }: ItemFilter & { limit: number },
) => {
  const rows = await context.db
    .select({
      ...itemSummaryColumns,
      archiveReason: items.archiveReason,
      material: items.material,
      isDuplicate: IS_DUPLICATE,
    })
    .from(items)
    .where(
      and(
        IS_LIVE_ITEM,
        category && eq(items.category, category),
        status && eq(items.status, status),
        ...toSearchTerms(search).map(buildTermCondition),
      ),
    )
    .orderBy(
      asc(items.status),
      ...(preferredFormats ? [desc(isIn(items.format, preferredFormats))] : []),
      ...SORT_ORDERS[sort],
    )
    .limit(limit);
  const tagLabels = await readTagLabels(
    context,
    rows.map(({ id }) => id),
  );
  return rows.map((row) => ({ ...row, tags: tagLabels.get(row.id) ?? [] }));
};

export type DenItem = Awaited<ReturnType<typeof listItems>>[number];

/** Archived items are included, as they are in the free limit. */
export const countItemsByCategory = async ({
  db,
}: QueryContext): Promise<Partial<Record<Category, number>>> => {
  const rows = await db
    .select({ category: items.category, itemCount: count() })
    .from(items)
    .where(IS_LIVE_ITEM)
    .groupBy(items.category);
  return Object.fromEntries(rows.map(({ category, itemCount }) => [category, itemCount]));
};

/** Up to `limit` active items of each category. A new item counts as recent before its first use. */
export const listRecentItems = ({ db }: QueryContext, limit: number) => {
  const recency = sql`coalesce(last_used_at, created_at) desc`;
  return db
    .select(itemSummaryColumns)
    .from(items)
    .where(
      sql`items.rowid in (
        select recent.rowid from json_each(${JSON.stringify(CATEGORIES)}) slot
        join items recent on recent.rowid in (
          select rowid from items
          where category = slot.value and status = 'active' and deleted_at is null
          order by ${recency} limit ${limit}
        )
      )`,
    )
    .orderBy(recency, items.nameKey)
    .all();
};

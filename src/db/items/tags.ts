import { and, countDistinct, eq, isNull, sql } from 'drizzle-orm';
import { foldText } from '../../domain/fold-text';
import { groupBy } from '../../utils/collections';
import { isIn } from '../bulk-sql';
import type { QueryContext, Transaction } from '../context';
import { createRecord, deleteRecord, updateRecord } from '../records';
import { IS_LIVE_ITEM, items, itemScentTags, scentTags } from '../schema';

// A tag is identified by its folded label. Two phones can each create a row for it, so every
// function here treats the rows that share a `labelKey` as one tag.

const IS_LIVE_TAG = isNull(scentTags.deletedAt);

const listTagRows = ({ db }: QueryContext, labels: string[]) =>
  db
    .select()
    .from(scentTags)
    .where(and(isIn(scentTags.labelKey, labels.map(foldText)), IS_LIVE_TAG))
    .orderBy(scentTags.id);

export const listTags = ({ db }: QueryContext) =>
  db
    .select({ label: sql<string>`min(${scentTags.label})`, itemCount: countDistinct(items.id) })
    .from(scentTags)
    .leftJoin(itemScentTags, eq(itemScentTags.tagId, scentTags.id))
    .leftJoin(items, and(eq(items.id, itemScentTags.itemId), IS_LIVE_ITEM))
    .where(IS_LIVE_TAG)
    .groupBy(scentTags.labelKey)
    .orderBy(scentTags.labelKey)
    .all();

/** The tag labels of each of `itemIds` that has any, in the order in which the user added them. */
export const readTagLabels = async ({ db }: QueryContext, itemIds: string[]) => {
  const links = await db
    .select({
      itemId: itemScentTags.itemId,
      label: sql<string>`(
        select min(label) from scent_tags same
        where same.label_key = ${scentTags.labelKey} and same.deleted_at is null
      )`,
    })
    .from(itemScentTags)
    .innerJoin(scentTags, and(eq(scentTags.id, itemScentTags.tagId), IS_LIVE_TAG))
    .where(isIn(itemScentTags.itemId, itemIds))
    .orderBy(itemScentTags.itemId, itemScentTags.position);
  const linksByItem = [...groupBy(links, ({ itemId }) => itemId)];
  return new Map(
    linksByItem.map(([itemId, tags]) => [itemId, [...new Set(tags.map(({ label }) => label))]]),
  );
};

/** The id of the tag with each of `labels`, creating those that are new. */
export const resolveTagIds = async (tx: Transaction, labels: string[]) => {
  const tagIds = new Set<string>();
  for (const label of labels) {
    const [existing] = await listTagRows(tx, [label]);
    tagIds.add((existing ?? (await createRecord(tx, 'scentTag', { label }))).id);
  }
  return [...tagIds];
};

/** Renaming a tag to another tag's label merges the two. */
export const renameTag = async (
  tx: Transaction,
  { label, newLabel }: { label: string; newLabel: string },
) => {
  for (const { id } of await listTagRows(tx, [label, newLabel])) {
    await updateRecord(tx, 'scentTag', id, { label: newLabel.trim() });
  }
};

export const removeTag = async (tx: Transaction, label: string) => {
  for (const { id } of await listTagRows(tx, [label])) await deleteRecord(tx, 'scentTag', id);
};

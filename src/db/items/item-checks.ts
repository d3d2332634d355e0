import type { Category } from '@third-pass/protocol';
import { and, eq, ne, or } from 'drizzle-orm';
import { getCategoryNoun } from '../../domain/categories';
import { RefusalError } from '../../domain/errors';
import { foldText } from '../../domain/fold-text';
import { formatItemName } from '../../domain/items';
import { assertAllowed } from '../../domain/tier';
import type { QueryContext } from '../context';
import { bladePieces, IS_LIVE_ITEM, items } from '../schema';
import { itemSummaryColumns } from '../summaries';

export type ItemIdentity = { id: string; category: Category; brand: string; name: string };

export const toNameKey = (item: ItemIdentity) => foldText(formatItemName(item));

/** Another item of the category with the same brand and name, preferring an active one. */
export const findDuplicate = async ({ db }: QueryContext, item: ItemIdentity) => {
  const duplicate = await db
    .select(itemSummaryColumns)
    .from(items)
    .where(
      and(
        eq(items.category, item.category),
        eq(items.nameKey, toNameKey(item)),
        ne(items.id, item.id),
        IS_LIVE_ITEM,
      ),
    )
    .orderBy(items.status)
    .get();
  return duplicate ?? null;
};

export const assertUnique = async (context: QueryContext, item: ItemIdentity) => {
  const duplicate = await findDuplicate(context, item);
  if (!duplicate) return;
  const list = `${duplicate.status === 'archived' ? 'archived ' : ''}${getCategoryNoun(item.category, 'plural')}`;
  throw new RefusalError(`${formatItemName(duplicate)} is already among your ${list}.`, 'name');
};

export const assertRoomInCategory = async ({ db, getTier }: QueryContext, category: Category) => {
  const itemCount = await db.$count(items, and(eq(items.category, category), IS_LIVE_ITEM));
  assertAllowed(getTier(), { name: 'addItems', category, total: itemCount + 1 });
};

export const getUseCount = async ({ db }: QueryContext, itemId: string) => {
  const item = await db
    .select({ useCount: items.useCount })
    .from(items)
    .where(eq(items.id, itemId))
    .get();
  return item?.useCount ?? 0;
};

/** Whether a shave or a blade load refers to the item, which fixes its category. */
export const isItemUsed = async (context: QueryContext, itemId: string) =>
  (await getUseCount(context, itemId)) > 0 ||
  (await context.db.$count(
    bladePieces,
    or(eq(bladePieces.bladeId, itemId), eq(bladePieces.razorId, itemId)),
  )) > 0;

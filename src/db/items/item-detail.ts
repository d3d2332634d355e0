import type { Category } from '@third-pass/protocol';
import { and, count, desc, eq, inArray, ne, sql } from 'drizzle-orm';
import { HARDWARE, SOFTWARE } from '../../domain/categories';
import { listEarlierBlades } from '../blades/blade-history';
import { findRazorBlade, getBladeItemUsage } from '../blades/blade-queries';
import type { QueryContext } from '../context';
import { IS_LIVE_ITEM, items } from '../schema';
import { listShavesWith } from '../shaves/shave-queries';
import { isItemUsed } from './item-checks';
import { listMatches } from './matches';
import { readTagLabels } from './tags';

const PREVIEW_LENGTH = 3;

/** Null once the item is deleted. */
export const getItemDetail = async (context: QueryContext, itemId: string) => {
  const item = await context.db
    .select()
    .from(items)
    .where(and(eq(items.id, itemId), IS_LIVE_ITEM))
    .get();
  if (!item) return null;
  const { category } = item;
  const hasBlades = category === 'razor' || category === 'blade';
  return {
    item,
    isUsed: await isItemUsed(context, itemId),
    tags: (await readTagLabels(context, [itemId])).get(itemId) ?? [],
    matches: await listMatches(context, itemId),
    recentShaves: await listShavesWith(context, itemId, PREVIEW_LENGTH),
    loadedBlade: category === 'razor' ? await findRazorBlade(context, itemId) : null,
    bladeUsage: category === 'blade' ? await getBladeItemUsage(context, itemId) : null,
    earlierBlades: hasBlades
      ? await listEarlierBlades(context, { itemId, category, limit: PREVIEW_LENGTH })
      : [],
  };
};

export type ItemDetailData = NonNullable<Awaited<ReturnType<typeof getItemDetail>>>;

/** The brands and materials of the den's hardware, or of its software. Those of `category` come first, then the most common. */
export const listSuggestions = async ({ db }: QueryContext, category: Category) => {
  const listValues = async (column: typeof items.brand | typeof items.material) => {
    const rows = await db
      .select({ value: sql<string>`${column}` })
      .from(items)
      .where(
        and(
          IS_LIVE_ITEM,
          ne(column, ''),
          inArray(items.category, HARDWARE.includes(category) ? HARDWARE : SOFTWARE),
        ),
      )
      .groupBy(column)
      .orderBy(desc(sql`max(${eq(items.category, category)})`), desc(count()), column);
    return rows.map(({ value }) => value);
  };
  return { brand: await listValues(items.brand), material: await listValues(items.material) };
};

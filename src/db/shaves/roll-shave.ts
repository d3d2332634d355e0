import type { Category } from '@third-pass/protocol';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { isDue } from '../../domain/blades/wear';
import { RefusalError } from '../../domain/errors';
import { rollCombination, type Locks } from '../../domain/randomize';
import { assertAllowed } from '../../domain/tier';
import { groupBy } from '../../utils/collections';
import { IS_LOADED } from '../blades/find-loads';
import { isIn } from '../bulk-sql';
import type { QueryContext } from '../context';
import { bladePieces, IS_ACTIVE_ITEM, items, shaveItems } from '../schema';
import { itemSummaryColumns, type ItemSummary } from '../summaries';

/** The categories that have something to draw, or null without a razor and a soap. */
export const listRollSlots = async ({ db }: QueryContext): Promise<Category[] | null> => {
  const rows = await db
    .selectDistinct({ category: items.category })
    .from(items)
    .where(IS_ACTIVE_ITEM);
  const slots = rows.map(({ category }) => category);
  return slots.includes('razor') && slots.includes('soap') ? slots : null;
};

/** Whether one shave used all of `combination`. */
const isCombinationLogged = async ({ db }: QueryContext, combination: ItemSummary[]) => {
  const [rarest] = [...combination].sort((a, b) => a.useCount - b.useCount);
  if (!rarest) return false;
  const isInCombination = isIn(
    sql`other.item_id`,
    combination.map(({ id }) => id),
  );
  const matchCount = sql`(select sum(${isInCombination}) from shave_items other where other.shave_id = shave_items.shave_id)`;
  const match = await db
    .select({ shaveId: shaveItems.shaveId })
    .from(shaveItems)
    .where(
      and(
        eq(shaveItems.itemId, rarest.id),
        isNotNull(shaveItems.usedAt),
        eq(matchCount, combination.length),
      ),
    )
    .limit(1)
    .get();
  return match !== undefined;
};

const readKeptBlades = async ({ db }: QueryContext) => {
  const { razorId, uses, threshold, remindersOff } = bladePieces;
  const loaded = await db
    .select({ razorId, uses, threshold, remindersOff, item: itemSummaryColumns })
    .from(bladePieces)
    .innerJoin(items, eq(items.id, bladePieces.bladeId))
    .where(IS_LOADED);
  return new Map(
    loaded.filter((blade) => !isDue(blade)).map((blade) => [blade.razorId, blade.item]),
  );
};

export const rollShave = async (context: QueryContext, locks: Locks<ItemSummary>) => {
  assertAllowed(context.getTier(), { name: 'randomize' });
  if (!(await listRollSlots(context))) throw new RefusalError('Add a razor and soap to randomize');

  const activeItems = await context.db.select(itemSummaryColumns).from(items).where(IS_ACTIVE_ITEM);
  const keptBlades = await readKeptBlades(context);
  const roll = await rollCombination({
    candidates: groupBy(activeItems, ({ category }) => category),
    locks,
    keptBlades,
    getRandom: context.getRandom,
    isLogged: (combination) => isCombinationLogged(context, combination),
  });
  const razor = roll.items.find(({ category }) => category === 'razor');
  return { ...roll, needsFreshBlade: razor !== undefined && !keptBlades.has(razor.id) };
};

export type Roll = Awaited<ReturnType<typeof rollShave>>;

import { and, avg, count, desc, eq, gt, gte, ne, notInArray } from 'drizzle-orm';
import type { QueryContext } from '../context';
import { readRecord } from '../records';
import { bladePieces, IS_ACTIVE_ITEM, items } from '../schema';
import { itemSummaryColumns } from '../summaries';
import { listBladeSummaries } from './blade-summary';
import { IS_IN_USE, IS_LOADED } from './find-loads';

const HOME_BLADE_COUNT = 3;

/** The SQL form of `isDue`, for a blade that is in a razor. */
export const IS_DUE = and(
  IS_LOADED,
  eq(bladePieces.remindersOff, false),
  gte(bladePieces.uses, bladePieces.threshold),
);

export const listDueBlades = (context: QueryContext) => listBladeSummaries(context, IS_DUE);

export const getHomeBlades = async (context: QueryContext) => ({
  recent: await listBladeSummaries(context, IS_LOADED, HOME_BLADE_COUNT),
  due: await context.db
    .select({
      pieceId: bladePieces.id,
      razor: { id: items.id, brand: items.brand, name: items.name },
    })
    .from(bladePieces)
    .innerJoin(items, eq(items.id, bladePieces.razorId))
    .where(IS_DUE)
    .orderBy(desc(items.lastUsedAt)),
});

export const listBladesInUse = (context: QueryContext) => listBladeSummaries(context, IS_IN_USE);

export const listEmptyRazors = ({ db }: QueryContext) =>
  db
    .select(itemSummaryColumns)
    .from(items)
    .where(
      and(
        eq(items.category, 'razor'),
        IS_ACTIVE_ITEM,
        ne(items.format, 'straight'),
        notInArray(
          items.id,
          db.select({ id: bladePieces.razorId }).from(bladePieces).where(IS_LOADED),
        ),
      ),
    )
    .orderBy(items.nameKey)
    .all();

export const getAllRazors = async (context: QueryContext) => ({
  blades: await listBladesInUse(context),
  emptyRazors: await listEmptyRazors(context),
});

export const findRazorBlade = async (context: QueryContext, razorId: string) => {
  const [blade] = await listBladeSummaries(
    context,
    and(IS_LOADED, eq(bladePieces.razorId, razorId)),
  );
  return blade ?? null;
};

/** The last count that the user entered, less the fresh blades loaded since. Null if never counted. */
export const getStockLeft = async (context: QueryContext, bladeId: string) => {
  const { stockCount, stockCountedAt } = await readRecord(context, 'item', bladeId);
  if (stockCount === null || stockCountedAt === null) return null;
  const takenCount = await context.db.$count(
    bladePieces,
    and(
      eq(bladePieces.bladeId, bladeId),
      eq(bladePieces.startUses, 0),
      gt(bladePieces.firstLoadedAt, stockCountedAt),
    ),
  );
  return Math.max(0, stockCount - takenCount);
};

export const getBladeItemUsage = async (context: QueryContext, bladeId: string) => {
  const isThisItem = eq(bladePieces.bladeId, bladeId);
  const usedUp = await context.db
    .select({ count: count(), averageUses: avg(bladePieces.uses).mapWith(Number) })
    .from(bladePieces)
    .where(and(isThisItem, eq(bladePieces.state, 'discarded'), gt(bladePieces.uses, 0)))
    .get();
  return {
    inUse: await listBladeSummaries(context, and(isThisItem, IS_IN_USE)),
    usedUpCount: usedUp?.count ?? 0,
    averageUses: usedUp?.averageUses ?? null,
    stockLeft: await getStockLeft(context, bladeId),
  };
};

export type BladeItemUsage = Awaited<ReturnType<typeof getBladeItemUsage>>;

export const hasLoadedBlade = async ({ db }: QueryContext) =>
  (await db.$count(bladePieces, IS_LOADED)) > 0;

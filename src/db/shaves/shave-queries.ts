import { and, desc, eq, isNotNull, type SQL } from 'drizzle-orm';
import { compareShaves } from '../../domain/blades/ledger';
import { isIn } from '../bulk-sql';
import type { QueryContext } from '../context';
import { IS_LIVE_SHAVE, shaveItems, shaves } from '../schema';
import { attachItems, shaveSummaryColumns } from '../summaries';

const NEWEST_FIRST = [desc(shaves.performedAt), desc(shaves.createdAt), desc(shaves.id)];

const findFirstShave = async ({ db }: QueryContext, condition: SQL | undefined, order: SQL[]) => {
  const rows = await db
    .select(shaveSummaryColumns)
    .from(shaves)
    .where(and(IS_LIVE_SHAVE, condition))
    .orderBy(...order)
    .limit(1);
  const [shave] = await attachItems(db, rows);
  return shave ?? null;
};

/** The live shaves among `shaveIds`, in no particular order. */
export const listShavesById = async ({ db }: QueryContext, shaveIds: string[]) =>
  attachItems(
    db,
    await db
      .select(shaveSummaryColumns)
      .from(shaves)
      .where(and(isIn(shaves.id, shaveIds), IS_LIVE_SHAVE)),
  );

/** Null once the shave is deleted. */
export const getShave = (context: QueryContext, shaveId: string) =>
  findFirstShave(context, eq(shaves.id, shaveId), []);

export const findLatestShave = (context: QueryContext) =>
  findFirstShave(context, undefined, NEWEST_FIRST);

/** The highest rating, with ties broken by the most recent. */
export const findTopShave = (context: QueryContext) =>
  findFirstShave(context, isNotNull(shaves.rating), [
    desc(shaves.rating),
    desc(shaves.performedAt),
  ]);

/** The latest `limit` shaves that used an item, newest first. */
export const listShavesWith = async (context: QueryContext, itemId: string, limit: number) => {
  const links = await context.db
    .select({ shaveId: shaveItems.shaveId })
    .from(shaveItems)
    .where(and(eq(shaveItems.itemId, itemId), isNotNull(shaveItems.usedAt)))
    .orderBy(desc(shaveItems.usedAt), desc(shaveItems.shaveId))
    .limit(limit);
  const found = await listShavesById(
    context,
    links.map(({ shaveId }) => shaveId),
  );
  return found.sort((a, b) => compareShaves(b, a));
};

export const getUseNumber = async ({ db }: QueryContext, shaveId: string) => {
  const row = await db
    .select({ useNumber: shaves.bladeUseNumber })
    .from(shaves)
    .where(eq(shaves.id, shaveId))
    .get();
  return row?.useNumber ?? null;
};

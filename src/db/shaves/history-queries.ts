import type { Area } from '@third-pass/protocol';
import { and, between, count, desc, eq, gte, isNull, sql } from 'drizzle-orm';
import type { LocalDay } from '../../domain/local-time';
import type { QueryContext } from '../context';
import { IS_LIVE_SHAVE, shaves } from '../schema';
import { buildSearchCondition } from './search-condition';
import { listShavesById } from './shave-queries';

export type HistoryFilter = {
  search?: string;
  area?: Area | null;
  /** The lowest rating to list. */
  rating?: number | 'unrated' | null;
  /** A day, or a month as YYYY-MM. */
  period?: LocalDay;
  itemId?: string;
};

const buildCondition = async (
  context: QueryContext,
  { search = '', area, rating, period, itemId }: HistoryFilter,
) =>
  and(
    IS_LIVE_SHAVE,
    area ? eq(shaves.area, area) : undefined,
    rating === 'unrated' ? isNull(shaves.rating) : undefined,
    typeof rating === 'number' ? gte(shaves.rating, rating) : undefined,
    period ? between(shaves.localDay, period, `${period}-31`) : undefined,
    itemId
      ? sql`${shaves.id} in (select shave_id from shave_items where item_id = ${itemId})`
      : undefined,
    await buildSearchCondition(context, search),
  );

/** The ids and days of the newest `limit` matches. A list reads the full shaves only for its visible rows. */
export const listShaveKeys = async (
  context: QueryContext,
  { limit, ...filter }: HistoryFilter & { limit: number },
) =>
  context.db
    .select({ id: shaves.id, day: shaves.localDay })
    .from(shaves)
    .where(await buildCondition(context, filter))
    .orderBy(
      desc(shaves.localDay),
      desc(shaves.performedAt),
      desc(shaves.createdAt),
      desc(shaves.id),
    )
    .limit(limit)
    .all();

/** Rows read their shaves in pages of this size, so memory holds only the pages near the screen. */
const SHAVES_PER_READ = 15;

/** The keys, with the first page's shaves already attached so that the list opens without placeholders. */
export const listHistoryRows = async (
  context: QueryContext,
  input: HistoryFilter & { limit: number },
) => {
  const keys = await listShaveKeys(context, input);
  const firstIds = keys.slice(0, SHAVES_PER_READ).map(({ id }) => id);
  const firstPage = new Map(
    (await listShavesById(context, firstIds)).map((shave) => [shave.id, shave]),
  );
  return keys.map((key, index) => ({
    ...key,
    shave: firstPage.get(key.id),
    pageIndex: Math.floor(index / SHAVES_PER_READ),
  }));
};

export const countShavesByDay = async (
  context: QueryContext,
  filter: HistoryFilter,
): Promise<Record<LocalDay, number>> => {
  const rows = await context.db
    .select({ day: shaves.localDay, shaveCount: count() })
    .from(shaves)
    .where(await buildCondition(context, filter))
    .groupBy(shaves.localDay);
  return Object.fromEntries(rows.map(({ day, shaveCount }) => [day, shaveCount]));
};

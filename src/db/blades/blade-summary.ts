import { desc, eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { QueryContext } from '../context';
import { bladePieces, items } from '../schema';
import { pickItemSummaryColumns } from '../summaries';

const razors = alias(items, 'razors');
const blades = alias(items, 'blades');

/** SQLite reads a negative limit as no limit. */
const NO_LIMIT = -1;

/** The physical blades that match `condition`, with their latest razor, most recently used first. */
export const listBladeSummaries = (
  { db }: QueryContext,
  condition: SQL | undefined,
  limit = NO_LIMIT,
) =>
  db
    .select({
      pieceId: bladePieces.id,
      loadId: bladePieces.loadId,
      state: bladePieces.state,
      uses: bladePieces.uses,
      threshold: bladePieces.threshold,
      remindersOff: bladePieces.remindersOff,
      reminded: bladePieces.reminded,
      firstLoadedAt: bladePieces.firstLoadedAt,
      razor: pickItemSummaryColumns(razors),
      item: pickItemSummaryColumns(blades),
    })
    .from(bladePieces)
    .innerJoin(razors, eq(razors.id, bladePieces.razorId))
    .innerJoin(blades, eq(blades.id, bladePieces.bladeId))
    .where(condition)
    // A blade change does not reorder the list, so the card stays under the user's thumb.
    .orderBy(
      desc(sql`coalesce(${razors.lastUsedAt}, ${bladePieces.loadedAt})`),
      desc(bladePieces.loadedAt),
    )
    .limit(limit)
    .all();

export type BladeSummary = Awaited<ReturnType<typeof listBladeSummaries>>[number];

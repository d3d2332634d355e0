import { and, count, desc, eq, inArray, sql } from 'drizzle-orm';
import type { StatsFilter } from '../../domain/stats/filter';
import type { Database } from '../connection';
import { bladePieces, IS_LIVE_ITEM, items } from '../schema';
import { selectUsedPieceIds } from './shave-filter';

export type BladeLife = Awaited<ReturnType<typeof listBladeLives>>[number];

/**
 * The final counts of discarded blades by blade item, longest average first. The filter selects the
 * blades, through any one of their shaves; a selected blade counts with all of its uses.
 */
export const listBladeLives = (db: Database, filter: StatsFilter) => {
  const usedPieceIds = selectUsedPieceIds(db, filter);
  return db
    .select({
      blade: { id: items.id, brand: items.brand, name: items.name },
      pieceCount: count(),
      averageUses: sql<number>`avg(${bladePieces.uses})`,
      maxUses: sql<number>`max(${bladePieces.uses})`,
    })
    .from(bladePieces)
    .innerJoin(items, and(eq(items.id, bladePieces.bladeId), IS_LIVE_ITEM))
    .where(and(eq(bladePieces.state, 'discarded'), inArray(bladePieces.id, usedPieceIds)))
    .groupBy(items.id)
    .orderBy(({ averageUses, pieceCount }) => [desc(averageUses), desc(pieceCount), items.nameKey]);
};

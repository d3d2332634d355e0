import { and, eq, sql } from 'drizzle-orm';
import { groupBy } from '../../utils/collections';
import { isIn } from '../bulk-sql';
import type { Database } from '../connection';
import { bladeLoads, IS_LIVE_SHAVE, shaves } from '../schema';

/** One phone can delete a load that another has shaved with, so a link from a live shave overrides `deleted_at`. */
export const IS_LIVE_LOAD = sql`(
  blade_loads.deleted_at is null or exists (
    select 1 from shaves referrer
    where referrer.blade_load_id = blade_loads.id and referrer.deleted_at is null
  )
)`;

/** The live loads and live shaves of each physical blade in `pieceIds`, oldest first. */
export const readLedgers = async (db: Database, pieceIds: ReadonlySet<string>) => {
  const loadRows = await db
    .select()
    .from(bladeLoads)
    .where(and(isIn(bladeLoads.pieceId, pieceIds), IS_LIVE_LOAD))
    .orderBy(bladeLoads.loadedAt, bladeLoads.id);
  const shaveRows = await db
    .select({
      id: shaves.id,
      performedAt: shaves.performedAt,
      createdAt: shaves.createdAt,
      storedUseNumber: shaves.bladeUseNumber,
      loadId: shaves.bladeLoadId,
      pieceId: bladeLoads.pieceId,
    })
    .from(bladeLoads)
    .innerJoin(shaves, and(eq(shaves.bladeLoadId, bladeLoads.id), IS_LIVE_SHAVE))
    .where(isIn(bladeLoads.pieceId, pieceIds))
    .orderBy(bladeLoads.pieceId, shaves.performedAt);

  const shavesByPiece = groupBy(shaveRows, ({ pieceId }) => pieceId);
  const loadsByPiece = groupBy(loadRows, ({ pieceId }) => pieceId);
  return new Map(
    [...loadsByPiece].map(([pieceId, loads]) => [
      pieceId,
      { loads, shaves: shavesByPiece.get(pieceId) ?? [] },
    ]),
  );
};

export const readLedger = async (db: Database, pieceId: string) =>
  (await readLedgers(db, new Set([pieceId]))).get(pieceId) ?? { loads: [], shaves: [] };

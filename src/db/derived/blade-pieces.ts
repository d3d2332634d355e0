import type { BladeLoadRecord } from '@third-pass/protocol';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { compareLoads, countUses } from '../../domain/blades/ledger';
import { isDue } from '../../domain/blades/wear';
import { groupBy } from '../../utils/collections';
import { isIn, upsertRows } from '../bulk-sql';
import type { Database } from '../connection';
import type { Transaction } from '../context';
import { bladeLoads, bladePieces, shaves, type BladePiece } from '../schema';

/** A deleted load counts as live while a live shave refers to it. */
export const IS_LIVE_LOAD = sql`(
  blade_loads.deleted_at is null or exists (
    select 1 from shaves referrer
    where referrer.blade_load_id = blade_loads.id and referrer.deleted_at is null
  )
)`;

const findStalePieceIds = async (db: Database, { loadIds, pieceIds }: Transaction['stale']) => {
  if (loadIds.size === 0) return pieceIds;
  const loads = await db
    .select({ pieceId: bladeLoads.pieceId })
    .from(bladeLoads)
    .where(isIn(bladeLoads.id, loadIds));
  return new Set([...pieceIds, ...loads.map(({ pieceId }) => pieceId)]);
};

const listLedgerShaves = (db: Database, pieceIds: Iterable<string>) =>
  db
    .select({
      id: shaves.id,
      performedAt: shaves.performedAt,
      createdAt: shaves.createdAt,
      storedUseNumber: shaves.bladeUseNumber,
      pieceId: bladeLoads.pieceId,
    })
    .from(bladeLoads)
    .innerJoin(shaves, and(eq(shaves.bladeLoadId, bladeLoads.id), isNull(shaves.deletedAt)))
    .where(isIn(bladeLoads.pieceId, pieceIds))
    .orderBy(bladeLoads.pieceId, shaves.performedAt);

type Renumbering = [shaveId: string, useNumber: number | undefined];

const writeUseNumbers = async (db: Database, renumberings: Renumbering[]) => {
  if (renumberings.length === 0) return;
  await db.run(sql`
    update shaves set blade_use_number = renumbering.value ->> 1
    from json_each(${JSON.stringify(renumberings)}) renumbering
    where shaves.id = renumbering.value ->> 0
  `);
};

const summarizeLoads = (loads: BladeLoadRecord[]) => {
  const first = loads.reduce((a, b) => (compareLoads(a, b) < 0 ? a : b));
  const latest = loads.reduce((a, b) => (compareLoads(a, b) > 0 ? a : b));
  return {
    id: latest.pieceId,
    loadId: latest.id,
    bladeId: latest.bladeId,
    razorId: latest.razorId,
    loadedAt: latest.loadedAt,
    threshold: latest.threshold,
    remindersOff: latest.remindersOff,
    isOpen: latest.removedAt === null,
    // recomputeLoadedBlades then promotes one open piece per razor to `loaded`.
    state: latest.endReason === 'discarded' ? 'discarded' : 'setAside',
    firstLoadedAt: first.loadedAt,
    startUses: first.startUses ?? 0,
  } as const;
};

/** Recounts the stale physical blades. Returns the ids of the razors that held or now hold them. */
export const recomputeBladePieces = async (db: Database, stale: Transaction['stale']) => {
  const pieceIds = await findStalePieceIds(db, stale);
  if (pieceIds.size === 0) return [];

  const loads = await db
    .select()
    .from(bladeLoads)
    .where(and(isIn(bladeLoads.pieceId, pieceIds), IS_LIVE_LOAD));
  const shavesByPiece = groupBy(await listLedgerShaves(db, pieceIds), ({ pieceId }) => pieceId);
  const previousPieces = await db
    .delete(bladePieces)
    .where(isIn(bladePieces.id, pieceIds))
    .returning();
  const remindedIds = new Set(
    previousPieces.filter(({ reminded }) => reminded).map(({ id }) => id),
  );

  const pieces: BladePiece[] = [];
  const renumberings: Renumbering[] = [];
  for (const [pieceId, pieceLoads] of groupBy(loads, (load) => load.pieceId)) {
    const pieceShaves = shavesByPiece.get(pieceId) ?? [];
    const { uses, useNumbers } = countUses(pieceLoads, pieceShaves);
    for (const { id, storedUseNumber } of pieceShaves) {
      if (useNumbers.get(id) !== storedUseNumber) renumberings.push([id, useNumbers.get(id)]);
    }
    const piece = {
      ...summarizeLoads(pieceLoads),
      uses,
      lastUsedAt: pieceShaves.at(-1)?.performedAt ?? null,
    };
    // A blade that is no longer due re-arms its reminder.
    pieces.push({ ...piece, reminded: remindedIds.has(pieceId) && isDue(piece) });
  }

  await upsertRows(db, bladePieces, [bladePieces.id], pieces);
  await writeUseNumbers(db, renumberings);
  return [...previousPieces, ...pieces].map(({ razorId }) => razorId);
};

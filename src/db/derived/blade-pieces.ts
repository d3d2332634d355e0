import type { BladeLoadRecord } from '@third-pass/protocol';
import { sql } from 'drizzle-orm';
import { compareLoads, countUses } from '../../domain/blades/ledger';
import { isIn, upsertRows } from '../bulk-sql';
import type { Database } from '../connection';
import type { Transaction } from '../context';
import { bladeLoads, bladePieces, type BladePiece } from '../schema';
import { readLedgers } from './read-ledgers';

const findStalePieceIds = async (db: Database, { loadIds, pieceIds }: Transaction['stale']) => {
  if (loadIds.size === 0) return pieceIds;
  const loads = await db
    .select({ pieceId: bladeLoads.pieceId })
    .from(bladeLoads)
    .where(isIn(bladeLoads.id, loadIds));
  return new Set([...pieceIds, ...loads.map(({ pieceId }) => pieceId)]);
};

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

  const ledgers = await readLedgers(db, pieceIds);
  const previousPieces = await db
    .delete(bladePieces)
    .where(isIn(bladePieces.id, pieceIds))
    .returning();
  const remindedIds = new Set(
    previousPieces.filter(({ reminded }) => reminded).map(({ id }) => id),
  );

  const pieces: BladePiece[] = [];
  const renumberings: Renumbering[] = [];
  for (const [pieceId, { loads, shaves }] of ledgers) {
    const { uses, useNumbers } = countUses(loads, shaves);
    for (const { id, storedUseNumber } of shaves) {
      if (useNumbers.get(id) !== storedUseNumber) renumberings.push([id, useNumbers.get(id)]);
    }
    pieces.push({
      ...summarizeLoads(loads),
      uses,
      lastUsedAt: shaves.at(-1)?.performedAt ?? null,
      reminded: remindedIds.has(pieceId),
    });
  }

  await upsertRows(db, bladePieces, [bladePieces.id], pieces);
  await writeUseNumbers(db, renumberings);
  return [...previousPieces, ...pieces].map(({ razorId }) => razorId);
};

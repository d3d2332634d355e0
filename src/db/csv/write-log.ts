import type { ImportOptions } from '../../domain/csv/import-options';
import type { LogPlan } from '../../domain/csv/plan-log';
import { forEachBatch, scaleProgress, type ProgressListener } from '../../domain/csv/progress';
import { rebuildLoads } from '../../domain/csv/rebuild-loads';
import type { Transaction } from '../context';
import { recomputeDerived } from '../derived/recompute-derived';
import { createRecords } from '../records';
import { listStoredPieces } from './stored-records';

export const writeLog = async (
  tx: Transaction,
  { additions, newItems }: LogPlan,
  defaults: Pick<ImportOptions, 'area' | 'passes'>,
  onProgress: ProgressListener,
) => {
  await forEachBatch(newItems, scaleProgress(onProgress, 0, 0.05), async (batch) => {
    await createRecords(
      tx,
      'item',
      batch.map((item) => ({ ...item, createdAt: tx.now })),
    );
  });

  const { newLoads, loadIds } = await rebuildLoads(
    additions,
    {
      storedPieces: await listStoredPieces(tx.db),
      now: tx.now,
      defaultThreshold: tx.getDefaultThreshold(),
      createId: tx.createId,
    },
    scaleProgress(onProgress, 0.05, 0.1),
  );

  await forEachBatch(additions, scaleProgress(onProgress, 0.1, 1), async (batch) => {
    const shaves = batch.map((entry) => ({
      id: newLoads.get(entry)?.openedByShaveId ?? tx.createId(),
      performedAt: entry.performedAt,
      utcOffsetMinutes: entry.utcOffsetMinutes,
      area: entry.area ?? defaults.area,
      items: entry.items.map(({ slot, item }) => ({ slot, itemId: item.id })),
      bladeLoadId: loadIds.get(entry) ?? null,
      setting: entry.setting,
      passes: entry.passes ?? defaults.passes,
      rating: entry.rating,
      notes: entry.notes,
      photoKey: null,
      createdAt: tx.now,
    }));
    await createRecords(
      tx,
      'bladeLoad',
      batch.flatMap((entry) => newLoads.get(entry) ?? []),
    );
    await createRecords(tx, 'shave', shaves);
    // Blades are counted in JavaScript, and all at once they would block the screen. Items are
    // counted in SQL, once, before the commit.
    await recomputeDerived({ ...tx, stale: { ...tx.stale, itemIds: new Set() } });
  });
};

import type { DenPlan } from '../../domain/csv/plan-den';
import { forEachBatch, scaleProgress, type ProgressListener } from '../../domain/csv/progress';
import type { Transaction } from '../context';
import { resolveTagIds } from '../items/tags';
import { createRecords, updateRecord } from '../records';

/** Returns `resolveTagIds` with a cache, since a den repeats a few tags on thousands of rows. */
const createTagResolver = (tx: Transaction) => {
  const cache = new Map<string, string[]>();
  return async (labels: string[]) => {
    for (const label of labels) {
      if (!cache.has(label)) cache.set(label, await resolveTagIds(tx, [label]));
    }
    return labels.flatMap((label) => cache.get(label) ?? []);
  };
};

export const writeDen = async (
  tx: Transaction,
  { additions, updates }: DenPlan,
  onProgress: ProgressListener,
) => {
  const resolveTags = createTagResolver(tx);
  const additionShare = additions.length / (additions.length + updates.length);

  await forEachBatch(additions, scaleProgress(onProgress, 0, additionShare), async (batch) => {
    const fieldsList = [];
    for (const { item, tags } of batch) {
      fieldsList.push({ ...item, tagIds: await resolveTags(tags), createdAt: tx.now });
    }
    await createRecords(tx, 'item', fieldsList);
  });

  await forEachBatch(updates, scaleProgress(onProgress, additionShare, 1), async (batch) => {
    for (const { itemId, item, tags } of batch) {
      // A file has no column for these fields, so the stored values stay.
      const { imageKey, format, bladeThreshold, stockCount, stockCountedAt, ...details } = item;
      await updateRecord(tx, 'item', itemId, { ...details, tagIds: await resolveTags(tags) });
    }
  });
};

import { isNull } from 'drizzle-orm';
import type { DenPlan } from '../../domain/csv/plan-den';
import { forEachBatch, scaleProgress, type ProgressListener } from '../../domain/csv/progress';
import { foldText } from '../../domain/fold-text';
import type { Transaction } from '../context';
import { createRecords, updateRecord } from '../records';
import { scentTags } from '../schema';

/** Creates the tags among `labels` that are missing. Returns every tag's id by its folded label. */
const ensureTags = async (tx: Transaction, labels: Set<string>) => {
  const storedTags = await tx.db.select().from(scentTags).where(isNull(scentTags.deletedAt));
  const idsByKey = new Map(storedTags.map(({ labelKey, id }) => [labelKey, id]));
  const newTags = [];
  for (const label of labels) {
    if (idsByKey.has(foldText(label))) continue;
    const id = tx.createId();
    idsByKey.set(foldText(label), id);
    newTags.push({ id, label });
  }
  await createRecords(tx, 'scentTag', newTags);
  return idsByKey;
};

export const writeDen = async (
  tx: Transaction,
  { additions, updates }: DenPlan,
  onProgress: ProgressListener,
) => {
  const entries = [...additions, ...updates];
  const tagIdsByKey = await ensureTags(tx, new Set(entries.flatMap(({ tags }) => tags)));
  const toTagIds = (tags: string[]) =>
    tags.flatMap((label) => tagIdsByKey.get(foldText(label)) ?? []);
  const additionShare = additions.length / entries.length;

  await forEachBatch(additions, scaleProgress(onProgress, 0, additionShare), async (batch) => {
    const fieldsList = batch.map(({ item, tags }) => ({
      ...item,
      tagIds: toTagIds(tags),
      createdAt: tx.now,
    }));
    await createRecords(tx, 'item', fieldsList);
  });

  await forEachBatch(updates, scaleProgress(onProgress, additionShare, 1), async (batch) => {
    for (const { itemId, item, tags } of batch) {
      // A file has no column for these fields, so the stored values stay.
      const { imageKey, format, bladeThreshold, stockCount, stockCountedAt, ...details } = item;
      await updateRecord(tx, 'item', itemId, { ...details, tagIds: toTagIds(tags) });
    }
  });
};

import { eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { QueryContext } from '../context';
import { items, outbox, photoStates, scentTags, shaves } from '../schema';
import { readSyncState } from './ownership';
import { listQueuedPhotoKeys } from './photo-queue';

const MAX_LISTED_REFUSALS = 20;

const listRefusals = ({ db }: QueryContext) =>
  db
    .select({
      kind: outbox.kind,
      recordId: outbox.recordId,
      reason: sql<string>`${outbox.refusal}`,
      name: sql<string | null>`coalesce(${items.name}, ${scentTags.label})`,
      day: shaves.localDay,
    })
    .from(outbox)
    .leftJoin(items, eq(items.id, outbox.recordId))
    .leftJoin(scentTags, eq(scentTags.id, outbox.recordId))
    .leftJoin(shaves, eq(shaves.id, outbox.recordId))
    .where(isNotNull(outbox.refusal))
    .limit(MAX_LISTED_REFUSALS);

/** `preferencesUpdatedAt` is the version on this phone, which is kept outside the database. */
export const getSyncSummary = async (context: QueryContext, preferencesUpdatedAt: number) => {
  const { db } = context;
  const state = await readSyncState(context);
  const queuedRecordCount = await db.$count(outbox, isNull(outbox.refusal));
  const queuedPhotoCount = (await listQueuedPhotoKeys(context)).length;
  const hasQueuedPreferences = preferencesUpdatedAt > (state?.preferencesUpdatedAt ?? 0);
  return {
    ownerEmail: state?.ownerEmail ?? null,
    lastSyncedAt: state?.lastSyncedAt ?? null,
    waitingCount: queuedRecordCount + queuedPhotoCount + Number(hasQueuedPreferences),
    refusals: await listRefusals(context),
    refusedRecordCount: await db.$count(outbox, isNotNull(outbox.refusal)),
    refusedPhotoCount: await db.$count(photoStates, eq(photoStates.state, 'refused')),
  };
};

export type SyncSummary = Awaited<ReturnType<typeof getSyncSummary>>;
export type Refusal = SyncSummary['refusals'][number];

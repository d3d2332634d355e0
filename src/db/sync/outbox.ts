import {
  MAX_CHANGES_PER_PAGE,
  MAX_PAGE_BYTES,
  RECORD_KINDS,
  type Change,
  type RecordKind,
} from '@third-pass/protocol';
import { and, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { QueryContext, Transaction } from '../context';
import { readRecords } from '../records';
import { outbox, photoStates, syncState } from '../schema';
import { RECORD_TABLES } from './record-tables';

const IS_DELETED_ITEM = sql`exists (
  select 1 from items where items.id = outbox.record_id and items.deleted_at is not null
)`;

// Another phone can sync between two pages. It must get a record after those that it refers to,
// and an item's deletion after those of its shaves, or it would restore the item.
const UPLOAD_ORDER: { kind: RecordKind; filter?: SQL }[] = [
  { kind: 'scentTag' },
  { kind: 'item', filter: sql`not ${IS_DELETED_ITEM}` },
  { kind: 'matchPair' },
  { kind: 'bladeLoad' },
  { kind: 'shave' },
  { kind: 'item', filter: IS_DELETED_ITEM },
];

const limitToPageBytes = (changes: Change[]) => {
  const encoder = new TextEncoder();
  let byteCount = 0;
  return changes.filter((change) => {
    byteCount += encoder.encode(JSON.stringify(change)).length;
    return byteCount <= MAX_PAGE_BYTES;
  });
};

/** The next page of queued records. Refused ones are left out. */
export const readOutgoingChanges = async (context: QueryContext) => {
  const changes: Change[] = [];
  for (const { kind, filter } of UPLOAD_ORDER) {
    const queued = await context.db
      .select({ id: outbox.recordId })
      .from(outbox)
      .where(and(eq(outbox.kind, kind), isNull(outbox.refusal), filter))
      .limit(MAX_CHANGES_PER_PAGE - changes.length);
    if (queued.length === 0) continue;
    const ids = queued.map(({ id }) => id);
    const records = await readRecords(context, kind, ids);
    changes.push(...records.map((record) => ({ kind, record }) as Change));
  }
  return limitToPageBytes(changes);
};

/** Dequeues `changes`. A record that was edited since has a later version, which stays queued. */
export const dequeueChanges = async ({ db }: Transaction, changes: Change[]) => {
  if (changes.length === 0) return;
  const versions = changes.map(({ kind, record }) => [kind, record.id, record.updatedAt]);
  await db.run(sql`
    delete from outbox where rowid in (
      select queued.rowid from json_each(${JSON.stringify(versions)}) version
      cross join outbox queued
      where queued.kind = version.value ->> 0 and queued.record_id = version.value ->> 1
        and queued.updated_at <= version.value ->> 2
    )
  `);
};

export const markRefused = ({ db }: Transaction, { kind, record }: Change, refusal: string) =>
  db
    .update(outbox)
    .set({ refusal })
    .where(
      and(
        eq(outbox.kind, kind),
        eq(outbox.recordId, record.id),
        eq(outbox.updatedAt, record.updatedAt),
      ),
    );

export const retryRefusals = async ({ db }: Transaction) => {
  await db.update(outbox).set({ refusal: null }).where(isNotNull(outbox.refusal));
  await db.delete(photoStates).where(eq(photoStates.state, 'refused'));
};

/** Makes the next sync a first one: it uploads every record and reads the account from its start. */
export const requeueAllRecords = async ({ db }: Transaction) => {
  await db.update(syncState).set({ cursor: null });
  for (const kind of RECORD_KINDS) {
    await db.run(sql`
      insert or replace into outbox (kind, record_id, updated_at)
      select ${kind}, id, updated_at from ${RECORD_TABLES[kind]}
    `);
  }
};

import {
  getNextUpdatedAt,
  RECORD_SCHEMAS,
  type RecordByKind,
  type RecordKind,
} from '@third-pass/protocol';
import { parseOrRefuse } from '../../validation/parse-or-refuse';
import { upsertRows } from '../bulk-sql';
import type { Transaction } from '../context';
import { outbox } from '../schema';
import { readRecord } from './read-records';
import { REPOSITORIES } from './repositories';

export type RecordFields<Kind extends RecordKind> = Omit<
  RecordByKind[Kind],
  'id' | 'updatedAt' | 'deletedAt'
> & { id?: string };

export type RecordWrite<Kind extends RecordKind> = {
  record: RecordByKind[Kind];
  /** The stored version that `record` replaces, if any. */
  previous: RecordByKind[Kind] | null;
};

/** Stores records exactly as given, without queueing them for upload. Sync applies changes with it. */
export const storeRecords = async <Kind extends RecordKind>(
  tx: Transaction,
  kind: Kind,
  writes: RecordWrite<Kind>[],
) => {
  if (writes.length === 0) return;
  const repository = REPOSITORIES[kind];
  for (const { record, previous } of writes) {
    repository.markStale?.(tx.stale, record);
    if (previous) repository.markStale?.(tx.stale, previous);
  }
  await repository.write(
    tx.db,
    writes.map(({ record }) => record),
  );
};

const saveLocalWrites = async <Kind extends RecordKind>(
  tx: Transaction,
  kind: Kind,
  writes: RecordWrite<Kind>[],
) => {
  await storeRecords(tx, kind, writes);
  const queued = writes.map(({ record }) => ({
    kind,
    recordId: record.id,
    updatedAt: record.updatedAt,
    refusal: null,
  }));
  await upsertRows(tx.db, outbox, [outbox.kind, outbox.recordId], queued);
  for (const { record, previous } of writes) {
    tx.revisions.push({ kind, id: record.id, updatedAt: record.updatedAt, previous });
  }
};

const buildRecord = <Kind extends RecordKind>(
  tx: Transaction,
  kind: Kind,
  fields: RecordFields<Kind>,
) =>
  parseOrRefuse<RecordByKind[Kind]>(RECORD_SCHEMAS[kind], {
    ...fields,
    id: fields.id ?? tx.createId(),
    updatedAt: tx.now,
    deletedAt: null,
  });

export const createRecords = async <Kind extends RecordKind>(
  tx: Transaction,
  kind: Kind,
  fieldsList: RecordFields<Kind>[],
) => {
  const records = fieldsList.map((fields) => buildRecord(tx, kind, fields));
  await saveLocalWrites(
    tx,
    kind,
    records.map((record) => ({ record, previous: null })),
  );
  return records;
};

export const createRecord = async <Kind extends RecordKind>(
  tx: Transaction,
  kind: Kind,
  fields: RecordFields<Kind>,
) => {
  const record = buildRecord(tx, kind, fields);
  await saveLocalWrites(tx, kind, [{ record, previous: null }]);
  return record;
};

export const updateRecord = async <Kind extends RecordKind>(
  tx: Transaction,
  kind: Kind,
  id: string,
  changes: Partial<RecordByKind[Kind]>,
) => {
  const previous = await readRecord(tx, kind, id);
  const record = parseOrRefuse<RecordByKind[Kind]>(RECORD_SCHEMAS[kind], {
    ...previous,
    ...changes,
    id,
    updatedAt: getNextUpdatedAt(tx.now, previous.updatedAt),
  });
  await saveLocalWrites(tx, kind, [{ record, previous }]);
  return record;
};

/** A soft delete: the row stays, so that sync can carry the deletion and Undo can reverse it. */
export const deleteRecord = async (tx: Transaction, kind: RecordKind, id: string) => {
  await updateRecord(tx, kind, id, { deletedAt: tx.now });
};

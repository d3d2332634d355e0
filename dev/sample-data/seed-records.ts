import { RECORD_KINDS, type RecordKind } from '@third-pass/protocol';
import type { Transaction } from '../../src/db/context';
import { createRecords, type RecordFields } from '../../src/db/records';

export type SeedRecords = { [Kind in RecordKind]?: RecordFields<Kind>[] };

/** Writes `records` directly, past the tier limits and the checks of the user actions. */
export const seedRecords = async (tx: Transaction, records: SeedRecords) => {
  for (const kind of RECORD_KINDS) await createRecords(tx, kind, records[kind] ?? []);
};

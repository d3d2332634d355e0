import { RefusalError } from '../../domain/errors';
import { groupBy } from '../../utils/collections';
import type { Revision, Transaction } from '../context';
import { readRecord } from './read-records';
import { deleteRecord, updateRecord } from './write-records';

/** Returns every record that an action wrote to its earlier state, unless one has changed since. */
export const undoRevisions = async (tx: Transaction, revisions: Revision[]) => {
  for (const [first, ...later] of groupBy(revisions, ({ id }) => id).values()) {
    const { kind, id, previous } = first;
    const current = await readRecord(tx, kind, id);
    if (current.updatedAt !== (later.at(-1) ?? first).updatedAt) {
      throw new RefusalError('That has changed since, so it cannot be undone.');
    }
    if (previous) await updateRecord(tx, kind, id, previous);
    else await deleteRecord(tx, kind, id);
  }
};

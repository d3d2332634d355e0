import { RECORD_KINDS } from '@third-pass/protocol';
import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The records that changed on this phone and that the server has not yet confirmed. */
export const outbox = sqliteTable(
  'outbox',
  {
    kind: text('kind', { enum: RECORD_KINDS }).notNull(),
    recordId: text('record_id').notNull(),
    /** The queued version. A confirmation of an older version leaves the row queued. */
    updatedAt: integer('updated_at').notNull(),
    /** Why the server refused this version, if it did. */
    refusal: text('refusal'),
  },
  (table) => [primaryKey({ columns: [table.kind, table.recordId] })],
);

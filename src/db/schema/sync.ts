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

/** One row from the first sync on. It outlives a sign-out, so the next sign-in can tell whose den this is. */
export const syncState = sqliteTable('sync_state', {
  ownerEmail: text('owner_email').primaryKey(),
  cursor: text('cursor'),
  /** The version of the preferences that the server has confirmed. */
  preferencesUpdatedAt: integer('preferences_updated_at').notNull().default(0),
  lastSyncedAt: integer('last_synced_at'),
});

/** The photos that need no transfer. Any other photo of a live record is queued, one way or the other. */
export const photoStates = sqliteTable('photo_states', {
  key: text('key').primaryKey(),
  /** `absent` means that neither this phone nor the server has the file. */
  state: text('state', { enum: ['synced', 'absent', 'refused'] }).notNull(),
});

export type PhotoState = (typeof photoStates.$inferSelect)['state'];

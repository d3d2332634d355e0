import { END_REASONS } from '@third-pass/protocol';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createSyncedColumns } from './synced-columns';

export const bladeLoads = sqliteTable(
  'blade_loads',
  {
    ...createSyncedColumns(),
    pieceId: text('piece_id').notNull(),
    razorId: text('razor_id').notNull(),
    bladeId: text('blade_id').notNull(),
    loadedAt: integer('loaded_at').notNull(),
    removedAt: integer('removed_at'),
    endReason: text('end_reason', { enum: END_REASONS }),
    startUses: integer('start_uses'),
    threshold: integer('threshold').notNull(),
    remindersOff: integer('reminders_off', { mode: 'boolean' }).notNull(),
    openedByShaveId: text('opened_by_shave_id'),
    replacedLoadId: text('replaced_load_id'),
  },
  (table) => [
    index('blade_loads_by_piece').on(table.pieceId, table.loadedAt),
    index('blade_loads_by_razor').on(table.razorId, table.loadedAt),
    index('blade_loads_by_razor_end').on(table.razorId, table.removedAt),
  ],
);

export const IS_REMINDED_BUT_NOT_DUE = sql`reminded = 1 and (uses < threshold or reminders_off = 1)`;

/** One row per physical blade, derived from its loads and shaves. It never syncs. */
export const bladePieces = sqliteTable(
  'blade_pieces',
  {
    /** The `pieceId` that its loads share. */
    id: text('id').primaryKey(),
    /** The latest live load, which supplies the columns from here to `isOpen`. */
    loadId: text('load_id').notNull(),
    bladeId: text('blade_id').notNull(),
    razorId: text('razor_id').notNull(),
    loadedAt: integer('loaded_at').notNull(),
    threshold: integer('threshold').notNull(),
    remindersOff: integer('reminders_off', { mode: 'boolean' }).notNull(),
    /** After a sync, a razor can have several open pieces. At most one has the state `loaded`. */
    isOpen: integer('is_open', { mode: 'boolean' }).notNull(),
    state: text('state', { enum: ['loaded', 'setAside', 'discarded'] }).notNull(),
    firstLoadedAt: integer('first_loaded_at').notNull(),
    /** The count on the first load: 0 for a fresh blade. */
    startUses: integer('start_uses').notNull(),
    uses: integer('uses').notNull(),
    lastUsedAt: integer('last_used_at'),
    /** Whether this device has notified since `uses` last reached `threshold`. */
    reminded: integer('reminded', { mode: 'boolean' }).notNull(),
  },
  (table) => [
    index('blade_pieces_by_state').on(table.state, table.razorId),
    index('blade_pieces_by_razor').on(table.razorId, table.isOpen),
    index('blade_pieces_by_blade').on(table.bladeId, table.state),
    index('blade_pieces_to_rearm').on(table.reminded).where(IS_REMINDED_BUT_NOT_DUE),
  ],
);

export type BladePiece = typeof bladePieces.$inferSelect;

import { AREAS, CATEGORIES } from '@third-pass/protocol';
import { isNull, sql } from 'drizzle-orm';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createSyncedColumns } from './synced-columns';

const IS_LIVE = sql`deleted_at is null`;

export const shaves = sqliteTable(
  'shaves',
  {
    ...createSyncedColumns(),
    performedAt: integer('performed_at').notNull(),
    utcOffsetMinutes: integer('utc_offset_minutes').notNull(),
    area: text('area', { enum: AREAS }).notNull(),
    bladeLoadId: text('blade_load_id'),
    setting: text('setting'),
    passes: integer('passes').notNull(),
    rating: real('rating'),
    notes: text('notes'),
    photoKey: text('photo_key'),
    createdAt: integer('created_at').notNull(),

    /** Derived: the calendar day at `utcOffsetMinutes`. */
    localDay: text('local_day').notNull(),
    /** Derived: folded notes. */
    notesKey: text('notes_key'),
    /** Derived from the blade's ledger. */
    bladeUseNumber: integer('blade_use_number'),
  },
  (table) => [
    index('shaves_by_time').on(table.performedAt, table.createdAt, table.id).where(IS_LIVE),
    index('shaves_by_day')
      .on(table.localDay, table.performedAt, table.createdAt, table.id)
      .where(IS_LIVE),
    index('shaves_by_rating').on(table.rating, table.performedAt).where(IS_LIVE),
    index('shaves_by_blade_load').on(table.bladeLoadId).where(IS_LIVE),
    index('shaves_by_photo')
      .on(table.photoKey)
      .where(sql`photo_key is not null`),
  ],
);

export const shaveItems = sqliteTable(
  'shave_items',
  {
    shaveId: text('shave_id')
      .notNull()
      .references(() => shaves.id, { onDelete: 'cascade' }),
    position: integer('position').notNull(),
    itemId: text('item_id').notNull(),
    slot: text('slot', { enum: CATEGORIES }).notNull(),
    /** Derived: the shave's `performedAt`, or null once it is deleted, so usage needs no join. */
    usedAt: integer('used_at'),
  },
  (table) => [
    primaryKey({ columns: [table.shaveId, table.position] }),
    index('shave_items_by_item').on(table.itemId, table.usedAt, table.shaveId),
  ],
);

export const IS_LIVE_SHAVE = isNull(shaves.deletedAt);

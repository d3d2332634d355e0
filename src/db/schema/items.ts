import {
  ARCHIVE_REASONS,
  CATEGORIES,
  FORMATS,
  ITEM_STATUSES,
  SCENT_CATEGORIES,
} from '@third-pass/protocol';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createSyncedColumns } from './synced-columns';

export const items = sqliteTable(
  'items',
  {
    ...createSyncedColumns(),
    category: text('category', { enum: CATEGORIES }).notNull(),
    brand: text('brand').notNull(),
    name: text('name').notNull(),
    material: text('material'),
    aggression: integer('aggression'),
    rating: real('rating'),
    scentCategory: text('scent_category', { enum: SCENT_CATEGORIES }),
    notes: text('notes'),
    status: text('status', { enum: ITEM_STATUSES }).notNull(),
    archiveReason: text('archive_reason', { enum: ARCHIVE_REASONS }),
    imageKey: text('image_key'),
    format: text('format', { enum: FORMATS }),
    bladeThreshold: integer('blade_threshold'),
    stockCount: integer('stock_count'),
    stockCountedAt: integer('stock_counted_at'),
    createdAt: integer('created_at').notNull(),

    /** Derived: folded brand and name. */
    nameKey: text('name_key').notNull(),
    /** Derived: folded notes. */
    notesKey: text('notes_key'),
    /** Derived from the live shaves, like `lastUsedAt` and `lastUsedDay`. */
    useCount: integer('use_count').notNull().default(0),
    lastUsedAt: integer('last_used_at'),
    lastUsedDay: text('last_used_day'),
  },
  (table) => [
    index('items_by_name').on(table.category, table.nameKey),
    index('items_by_last_use')
      .on(table.category, table.status, table.lastUsedAt)
      .where(sql`deleted_at is null`),
    index('items_by_image')
      .on(table.imageKey)
      .where(sql`image_key is not null`),
  ],
);

export const scentTags = sqliteTable(
  'scent_tags',
  {
    ...createSyncedColumns(),
    label: text('label').notNull(),
    /** Derived: folded label. Rows that share it, as after a sync of two phones, are one tag. */
    labelKey: text('label_key').notNull(),
  },
  (table) => [index('scent_tags_by_label').on(table.labelKey)],
);

export const itemScentTags = sqliteTable(
  'item_scent_tags',
  {
    itemId: text('item_id')
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    position: integer('position').notNull(),
    tagId: text('tag_id').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.itemId, table.position] }),
    index('item_scent_tags_by_tag').on(table.tagId),
  ],
);

export const matchPairs = sqliteTable(
  'match_pairs',
  {
    ...createSyncedColumns(),
    itemAId: text('item_a_id').notNull(),
    itemBId: text('item_b_id').notNull(),
  },
  (table) => [
    index('match_pairs_by_item_a').on(table.itemAId),
    index('match_pairs_by_item_b').on(table.itemBId),
  ],
);

export const IS_LIVE_ITEM = isNull(items.deletedAt);
export const IS_ACTIVE_ITEM = and(eq(items.status, 'active'), IS_LIVE_ITEM);

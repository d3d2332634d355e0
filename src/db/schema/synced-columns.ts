import { integer, text } from 'drizzle-orm/sqlite-core';

// Records refer to each other without foreign keys or unique constraints: sync delivers them in
// any order, and a constraint could stop it.
export const createSyncedColumns = () => ({
  id: text('id').primaryKey(),
  updatedAt: integer('updated_at').notNull(),
  deletedAt: integer('deleted_at'),
});

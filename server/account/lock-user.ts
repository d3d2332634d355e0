import { eq, sql } from 'drizzle-orm';
import { createUnauthorizedError } from '../auth/sessions';
import type { Database } from '../database/open-database';
import { users } from '../database/schema';
import { definePrepared } from '../database/transactions';

export type User = typeof users.$inferSelect;

const getLockStatement = definePrepared((db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .for('no key update')
    .prepare('lock_user'),
);

/** Reads the user's row and holds its lock until `tx` ends, which serializes that user's writes. */
export const lockUser = async (tx: Database, userId: string): Promise<User> => {
  const [user] = await getLockStatement(tx).execute({ userId });
  // The account was deleted after the request was authenticated.
  if (!user) throw createUnauthorizedError();
  return user;
};

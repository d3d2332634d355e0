import { eq } from 'drizzle-orm';
import { createUnauthorizedError } from '../auth/sessions';
import type { Database } from '../database/open-database';
import { users } from '../database/schema';

export type User = typeof users.$inferSelect;

/** Reads the user's row and holds its lock until `tx` ends, which serializes that user's writes. */
export const lockUser = async (tx: Database, userId: string): Promise<User> => {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  // The account was deleted after the request was authenticated.
  if (!user) throw createUnauthorizedError();
  return user;
};

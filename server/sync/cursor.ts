import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { User } from '../account/lock-user';
import type { Database } from '../database/open-database';
import { commits } from '../database/schema';
import { HttpError } from '../http/errors';

// A cursor is "<sequence>:<commit id>": how far the phone has read, and the user's latest commit at
// the time. The sequence alone cannot reveal a restored dump, because other phones may since have
// taken the counter past it again. The random commit id can.

const cursorPartsSchema = z.tuple([z.coerce.number().int().min(0), z.uuid()]);

export const formatCursor = (sequence: number, commitId: string | null) =>
  commitId === null ? null : `${sequence}:${commitId}`;

const hasCommit = async (tx: Database, user: User, commitId: string) =>
  commitId === user.lastCommitId ||
  (await tx.$count(commits, and(eq(commits.userId, user.id), eq(commits.id, commitId)))) > 0;

/** Returns the cursor's sequence. Throws a 409 if the database has lost writes that the cursor covers. */
export const resolveCursor = async (tx: Database, user: User, cursor: string | null) => {
  if (cursor === null) return 0;
  const parsed = cursorPartsSchema.safeParse(cursor.split(':'));
  if (parsed.success) {
    const [sequence, commitId] = parsed.data;
    if (sequence <= user.lastSequence && (await hasCommit(tx, user, commitId))) return sequence;
  }
  throw new HttpError(409, 'The cursor is unknown. Send all records again with a null cursor.');
};

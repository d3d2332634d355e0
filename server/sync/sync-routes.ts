import {
  isNewerVersion,
  MAX_SYNC_BODY_BYTES,
  syncRequestSchema,
  type Preferences,
  type SyncRequest,
  type SyncResponse,
} from '@third-pass/protocol';
import { eq } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { lockUser, type User } from '../account/lock-user';
import { createAuthenticator } from '../auth/sessions';
import type { Context } from '../context';
import type { Database } from '../database/open-database';
import { users } from '../database/schema';
import { runTransaction } from '../database/transactions';
import { formatCursor, resolveCursor } from './cursor';
import { readPage } from './read-page';
import { validateChanges } from './validate-changes';
import { writeChanges } from './write-changes';

const mergePreferences = async (tx: Database, user: User, preferences: Preferences) => {
  if (user.preferences && !isNewerVersion(preferences, user.preferences)) return user.preferences;
  await tx.update(users).set({ preferences }).where(eq(users.id, user.id));
  return preferences;
};

const exchangeChanges = ({ db }: Context, userId: string, request: SyncRequest) => {
  const { changes, refusals } = validateChanges(request.changes);
  return runTransaction(db, async (tx): Promise<SyncResponse> => {
    // The lock makes sequences commit in order, so a cursor cannot pass one that is still open.
    const user = await lockUser(tx, userId);
    // Reading before writing keeps the phone's own changes out of its reply.
    const page = await readPage(tx, user, await resolveCursor(tx, user, request.cursor));
    const head = await writeChanges(tx, user, changes);
    return {
      cursor: formatCursor(page.hasMore ? page.endSequence : head.lastSequence, head.lastCommitId),
      changes: page.changes,
      hasMore: page.hasMore,
      refusals,
      preferences: await mergePreferences(tx, user, request.preferences),
    };
  });
};

export const syncRoutes: FastifyPluginAsyncZod<Context> = async (server, context) => {
  server.post(
    '/sync',
    {
      onRequest: createAuthenticator(context),
      bodyLimit: MAX_SYNC_BODY_BYTES,
      schema: { body: syncRequestSchema },
    },
    ({ userId, body }) => exchangeChanges(context, userId, body),
  );
};

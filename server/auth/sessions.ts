import type { Session } from '@third-pass/protocol';
import { eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { sessions, users } from '../database/schema';
import { DAY_MS } from '../durations';
import { HttpError } from '../http/errors';
import { createToken, hashToken } from './secrets';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by the hook that `createAuthenticator` returns. */
    userId: string;
  }
}

const SESSION_IDLE_TIMEOUT_MS = 365 * DAY_MS;

export const createUnauthorizedError = () => new HttpError(401, 'Sign in again.');

const hashBearerToken = ({ headers }: FastifyRequest) => {
  const token = headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw createUnauthorizedError();
  return hashToken(token);
};

/** Signs in the verified `email`, creating its account if there is none. */
export const createSession = async ({ db, clock }: Context, email: string): Promise<Session> => {
  const token = createToken();
  await db.insert(users).values({ email }).onConflictDoNothing();
  await db.insert(sessions).values({
    tokenHash: hashToken(token),
    userId: sql`${db.select({ id: users.id }).from(users).where(eq(users.email, email))}`,
    expiresAt: new Date(clock.now() + SESSION_IDLE_TIMEOUT_MS),
  });
  return { token, email };
};

export const revokeSession = async ({ db }: Context, request: FastifyRequest) => {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashBearerToken(request)));
};

/** Returns an `onRequest` hook, so that a request without a session is refused before its body is read. */
export const createAuthenticator = ({ db, clock }: Context) => {
  const findSession = db
    .select()
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session');

  return async (request: FastifyRequest) => {
    const tokenHash = hashBearerToken(request);
    const [session] = await findSession.execute({ tokenHash });
    if (!session || session.expiresAt.getTime() <= clock.now()) throw createUnauthorizedError();
    request.userId = session.userId;

    // Extending at most once a day keeps a write off most requests.
    const expiresAt = new Date(clock.now() + SESSION_IDLE_TIMEOUT_MS);
    if (expiresAt.getTime() - session.expiresAt.getTime() > DAY_MS) {
      await db.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
    }
  };
};

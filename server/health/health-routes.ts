import { sql } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { HttpError } from '../http/errors';

export const healthRoutes: FastifyPluginAsyncZod<Context> = async (server, { db }) => {
  server.get('/health', { logLevel: 'warn' }, async () => {
    await db.execute(sql`select 1`).catch((cause: unknown) => {
      throw new HttpError(503, 'The database does not answer.', { cause });
    });
    return { status: 'ok' };
  });
};

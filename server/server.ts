import formBody from '@fastify/formbody';
import fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { accountRoutes } from './account/account-routes';
import { authRoutes } from './auth/auth-routes';
import { scheduleCleanup } from './cleanup/cleanup';
import type { Context } from './context';
import { openDatabase } from './database/open-database';
import { feedRoutes } from './feed/feed-routes';
import { healthRoutes } from './health/health-routes';
import { drainConnectionsOnClose } from './http/drain-connections';
import { handleError, HttpError } from './http/errors';
import { serializeError, serializeRequest } from './http/logging';
import { registerSecurityHeaders } from './http/security-headers';
import { legalRoutes } from './legal/legal-routes';
import { mediaRoutes } from './media/media-routes';
import { assetRoutes } from './pages/asset-routes';
import { syncRoutes } from './sync/sync-routes';

/** For every route that does not set its own. */
const MAX_BODY_BYTES = 4_096;
const REQUEST_TIMEOUT_MS = 120_000;

const FEATURES = [
  accountRoutes,
  assetRoutes,
  authRoutes,
  feedRoutes,
  healthRoutes,
  legalRoutes,
  mediaRoutes,
  syncRoutes,
];

type Options = Omit<Context, 'db'> & { logStream?: { write(line: string): void } };

/** Migrates the database and builds the API. `close` waits for open requests, then disconnects. */
export const createServer = async ({ settings, mailer, clock, logStream }: Options) => {
  const server = fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.TRUSTED_PROXIES,
    logger: {
      level: settings.LOG_LEVEL,
      stream: logStream,
      serializers: { req: serializeRequest, err: serializeError },
    },
  });
  const db = await openDatabase(settings.DATABASE_URL, (err) =>
    server.log.warn({ err }, 'Database connection lost'),
  );
  const context: Context = { db, settings, mailer, clock };
  const stopCleanup = scheduleCleanup(context, server.log);
  drainConnectionsOnClose(server);
  server.addHook('onClose', async () => {
    stopCleanup();
    await db.$client.end();
  });

  server.setValidatorCompiler(validatorCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new HttpError(404, 'There is nothing at this address.');
  });
  server.decorateRequest('userId', '');
  await registerSecurityHeaders(server, settings.REDIRECT_URIS);
  await server.register(formBody);
  for (const routes of FEATURES) await server.register(routes, context);
  return server;
};

import cors from '@fastify/cors';
import { APP_REDIRECT_URI } from '@third-pass/protocol';
import type { FastifyInstance } from 'fastify';
import type { Mail } from '../../server/mail/mailer';
import { createServer } from '../../server/server';
import { BROWSER_REDIRECT_PATH } from '../addresses';
import { createMailerStandIn } from '../stand-ins/mailer';
import { createDevSettings } from './dev-settings';
import { publishSampleFeed, serveSampleFeed } from './sample-feed';

/** Unlike the phone app, the browser preview calls, embeds and frames the API from another origin. */
const allowBrowserPreview = async (server: FastifyInstance, origins: string[]) => {
  await server.register(cors, { origin: origins, methods: ['GET', 'POST', 'DELETE'] });
  server.addHook('onSend', async (_request, reply) => {
    reply.raw.removeHeader('cross-origin-resource-policy');
    reply.raw.removeHeader('x-frame-options');
  });
};

type Options = { databaseUrl: string; apiPort: number; appPort: number; onMail?(mail: Mail): void };

/** The real server with the mail stand-in and the sample feed, on loopback only. */
export const startDevApi = async ({ databaseUrl, apiPort, appPort, onMail }: Options) => {
  const appOrigins = [`http://localhost:${appPort}`, `http://127.0.0.1:${appPort}`];
  const redirectUris = appOrigins.map((origin) => `${origin}${BROWSER_REDIRECT_PATH}`);
  const settings = createDevSettings({
    DATABASE_URL: databaseUrl,
    REDIRECT_URIS: [APP_REDIRECT_URI, ...redirectUris].join(),
  });
  const mailer = createMailerStandIn(onMail);
  const server = await createServer({ settings, mailer, clock: Date });

  await allowBrowserPreview(server, appOrigins);
  server.get('/dev/mail', () => mailer.sent);
  serveSampleFeed(server);
  await publishSampleFeed(databaseUrl, `http://localhost:${apiPort}`);
  await server.listen({ host: 'localhost', port: apiPort });
  return server;
};

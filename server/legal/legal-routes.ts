import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { sendPage } from '../pages/send-page';
import { createPrivacyPage } from './privacy-page';
import { createTermsPage } from './terms-page';

export const legalRoutes: FastifyPluginAsyncZod<Context> = async (server, { settings }) => {
  server.get('/privacy', (_request, reply) => sendPage(reply, createPrivacyPage(settings)));
  server.get('/terms', (_request, reply) => sendPage(reply, createTermsPage(settings)));
};

import { CLIENT_ID, grantSchema } from '@third-pass/protocol';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Context } from '../context';
import { registerVerification } from '../verification/register-verification';
import { issueGrant, redeemGrant } from './grants';
import { createSession, revokeSession } from './sessions';

const createAuthorizeQuerySchema = (redirectUris: string[]) =>
  z.object({
    client_id: z.literal(CLIENT_ID),
    response_type: z.literal('code'),
    redirect_uri: z.enum(redirectUris),
    state: z.string().regex(/^[\x20-\x7e]{1,256}$/),
    code_challenge: z.string().regex(/^[\w-]{43}$/),
    code_challenge_method: z.literal('S256'),
  });

export const authRoutes: FastifyPluginAsyncZod<Context> = async (server, context) => {
  registerVerification(server, context, {
    path: '/auth/authorize',
    querySchema: createAuthorizeQuerySchema(context.settings.REDIRECT_URIS),
    wording: {
      title: 'Sign in',
      tone: 'mint',
      introduction: 'Back up your den and keep it the same on every phone.',
      note: 'There is no password. We email you a code, and your first sign-in makes your account.',
      purpose: 'sign in to Third Pass',
      confirmLabel: 'Sign in',
    },
    onVerified: async (email, query, reply) => {
      const code = await issueGrant(context, {
        email,
        codeChallenge: query.code_challenge,
        redirectUri: query.redirect_uri,
      });
      const redirectUrl = new URL(query.redirect_uri);
      redirectUrl.searchParams.set('code', code);
      redirectUrl.searchParams.set('state', query.state);
      return reply.redirect(redirectUrl.href, 303);
    },
  });

  server.post('/auth/session', { schema: { body: grantSchema } }, async ({ body }) =>
    createSession(context, await redeemGrant(context, body)),
  );

  server.post('/auth/signout', async (request, reply) => {
    await revokeSession(context, request);
    return reply.code(204).send();
  });
};

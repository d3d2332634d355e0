import { eq } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createAuthenticator } from '../auth/sessions';
import type { Context } from '../context';
import { users } from '../database/schema';
import { html } from '../pages/html';
import { sendPage } from '../pages/send-page';
import { registerVerification } from '../verification/register-verification';

// Deleting the user's row cascades to their sessions, records, commits and photos.
export const accountRoutes: FastifyPluginAsyncZod<Context> = async (server, context) => {
  server.delete('/account', { onRequest: createAuthenticator(context) }, async (request, reply) => {
    await context.db.delete(users).where(eq(users.id, request.userId));
    return reply.code(204).send();
  });

  registerVerification(server, context, {
    path: '/account/delete',
    querySchema: z.object({}),
    wording: {
      title: 'Delete your account',
      tone: 'coral',
      introduction:
        'This erases your account, with every item, shave and photo that it has backed up. It cannot be undone.',
      note: 'What is on your phone stays there. A subscription keeps billing until you cancel it in the App Store or Google Play.',
      purpose: 'delete your Third Pass account for good',
      confirmLabel: 'Delete my account',
    },
    onVerified: async (email, _query, reply) => {
      await context.db.delete(users).where(eq(users.email, email));
      return sendPage(reply, {
        title: 'Account deleted',
        art: 'check',
        content: html`
          <p class="lead">We no longer hold an account or a backup for <b>${email}</b>.</p>
          <p class="note">
            If you subscribe to Premium, cancel it in the App Store or Google Play to stop the
            billing.
          </p>
        `,
      });
    },
  });
};

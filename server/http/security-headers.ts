import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

/** A URI with an app's own scheme has no origin, so the scheme is its source. */
const toPolicySource = (uri: string) => {
  const { origin, protocol } = new URL(uri);
  return origin === 'null' ? protocol : origin;
};

export const registerSecurityHeaders = async (server: FastifyInstance, redirectUris: string[]) => {
  await server.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        baseUri: ["'none'"],
        fontSrc: ["'self'"],
        imgSrc: ["'self'"],
        scriptSrc: ["'self'"],
        styleSrc: ["'self'"],
        // Browsers apply this to the redirect that follows a form, too.
        formAction: ["'self'", ...redirectUris.map(toPolicySource)],
      },
    },
    // It would cut a client that opens the sign-in page as a pop-up off from the result.
    crossOriginOpenerPolicy: false,
    xFrameOptions: { action: 'deny' },
  });
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
};

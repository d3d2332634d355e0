import type { FastifyInstance } from 'fastify';

/** Closes each busy connection after its reply at shutdown, which would otherwise wait out the keep-alive timeout. */
export const drainConnectionsOnClose = (server: FastifyInstance) => {
  let isClosing = false;
  server.addHook('preClose', async () => {
    isClosing = true;
  });
  server.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
};

import { MAX_PHOTO_BYTES, photoKeySchema } from '@third-pass/protocol';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createAuthenticator } from '../auth/sessions';
import type { Context } from '../context';
import { HttpError } from '../http/errors';
import { isJpeg } from './is-jpeg';
import { getMediaStatus, readPhoto, storePhoto } from './photos';

const keySchema = z.object({ key: photoKeySchema });

export const mediaRoutes: FastifyPluginAsyncZod<Context> = async (server, context) => {
  const onRequest = createAuthenticator(context);

  server.removeAllContentTypeParsers();
  server.addContentTypeParser('image/jpeg', { parseAs: 'buffer' }, (_request, bytes, done) =>
    done(null, bytes),
  );

  server.get('/media', { onRequest }, ({ userId }) => getMediaStatus(context, userId));

  // The phone chooses the key, because its record needs one while it is offline.
  server.post(
    '/media',
    { onRequest, bodyLimit: MAX_PHOTO_BYTES, schema: { querystring: keySchema } },
    async ({ userId, query: { key }, body }, reply) => {
      if (!Buffer.isBuffer(body) || !(await isJpeg(body))) {
        throw new HttpError(415, 'The file is not a readable JPEG image.');
      }
      await storePhoto(context, userId, key, body);
      return reply.code(201).send({ key });
    },
  );

  server.get(
    '/media/:key',
    { onRequest, schema: { params: keySchema } },
    async ({ userId, params }, reply) => {
      const bytes = await readPhoto(context.db, userId, params.key);
      return reply.type('image/jpeg').send(bytes);
    },
  );
};

import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Context } from '../context';

const ASSETS = [
  { name: 'icon.svg', type: 'image/svg+xml' },
  { name: 'pages.css', type: 'text/css' },
  { name: 'submit-once.js', type: 'text/javascript' },
  {
    name: 'vt323.ttf',
    type: 'font/ttf',
    filePath: require.resolve('@expo-google-fonts/vt323/400Regular/VT323_400Regular.ttf'),
  },
];

export const assetRoutes: FastifyPluginAsyncZod<Context> = async (server) => {
  for (const { name, type, filePath = path.join(__dirname, 'assets', name) } of ASSETS) {
    const bytes = await readFile(filePath);
    server.get(`/assets/${name}`, (_request, reply) =>
      reply.type(type).header('cache-control', 'public, max-age=3600').send(bytes),
    );
  }
};

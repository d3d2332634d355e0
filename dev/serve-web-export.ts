import { execFileSync } from 'node:child_process';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import fastify from 'fastify';
import { EXPO_ENVIRONMENT } from '../scripts/expo-environment';

/** Builds the dev entry as a production web bundle and serves it on `port`. */
export const serveWebExport = async (port: number) => {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', 'dist', __dirname], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: EXPO_ENVIRONMENT,
  });
  const server = fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: path.join(__dirname, 'dist') });
  await server.listen({ host: 'localhost', port });
  return server;
};

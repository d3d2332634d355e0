import { execFileSync } from 'node:child_process';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import fastify from 'fastify';
import { EXPO_ENVIRONMENT } from '../scripts/expo-environment';
import { BROWSER_REDIRECT_PATH, getExportApiPort } from './addresses';
import { createThrowawayDatabase } from './server/databases';
import { startDevApi } from './server/start-dev-api';

const exportWebBundle = () =>
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', 'dist', __dirname], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: EXPO_ENVIRONMENT,
  });

/**
 * Builds the dev entry as a production web bundle and serves it on `port`, with the API on a
 * throwaway database behind it. Closing the returned server stops the API and drops the database.
 */
export const serveWebExport = async (port: number) => {
  const server = fastify({ forceCloseConnections: true });
  try {
    // Fastify runs these hooks in reverse order.
    const database = await createThrowawayDatabase();
    server.addHook('onClose', database.drop);
    const apiPort = getExportApiPort(port);
    const api = await startDevApi({ databaseUrl: database.url, apiPort, appPort: port });
    server.addHook('onClose', () => api.close());

    exportWebBundle();
    await server.register(fastifyStatic, { root: path.join(__dirname, 'dist') });
    server.get(BROWSER_REDIRECT_PATH, (_request, reply) => reply.sendFile('index.html'));
    await server.listen({ host: 'localhost', port });
    return server;
  } catch (error) {
    await server.close();
    throw error;
  }
};

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';
import { migrateDatabase } from './migrate';

const CONNECTION_TIMEOUT_MS = 10_000;

/** The pool or one of its transactions. */
export type Database = NodePgDatabase;
export type PooledDatabase = Database & { $client: Pool };

export const openDatabase = async (url: string, onConnectionError: (error: Error) => void) => {
  const pool = new Pool({ connectionString: url, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // An error event without a listener would end the process when PostgreSQL restarts. The pool
  // repeats the events of its idle connections, which the first listener has already reported.
  pool.on('connect', (client) => client.on('error', onConnectionError));
  pool.on('error', () => {});
  try {
    await migrateDatabase(pool);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return drizzle(pool);
};

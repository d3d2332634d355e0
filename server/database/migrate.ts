import path from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Pool, PoolClient } from 'pg';

const MIGRATION_CONFIG = {
  migrationsFolder: path.join(__dirname, 'migrations'),
  migrationsSchema: 'public',
  migrationsTable: 'migrations',
};

const countAppliedMigrations = async (client: PoolClient) => {
  const table = await client.query("select 1 where to_regclass('public.migrations') is not null");
  if (table.rows.length === 0) return 0;
  return (await client.query('select 1 from public.migrations')).rows.length;
};

/** Applies every pending migration, or none. A database from a newer version is left untouched. */
export const migrateDatabase = async (pool: Pool) => {
  const client = await pool.connect();
  try {
    // Instances that start together take turns.
    await client.query("select pg_advisory_lock(hashtext('third-pass migrations'))");
    const appliedCount = await countAppliedMigrations(client);
    const knownCount = readMigrationFiles(MIGRATION_CONFIG).length;
    if (appliedCount > knownCount) {
      throw new Error(
        `The database is from a newer version of the server: it has ${appliedCount} migrations, and this version knows ${knownCount}.`,
      );
    }
    await migrate(drizzle(client), MIGRATION_CONFIG);
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
};

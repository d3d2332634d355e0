import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlDriver, SqlValue } from '../services/sqlite/sql-driver';
import { createTaskQueue } from '../utils/task-queue';
import { migrateDatabase } from './migrate';
import { runInTransaction } from './run-in-transaction';

/** With the default of 2 MB, a large import or first sync rereads the same index pages many times. */
const PAGE_CACHE_KIB = 32 * 1024;

export type Database = SqliteRemoteDatabase;

export type Connection = {
  read<Result>(task: (db: Database) => Promise<Result>): Promise<Result>;
  write<Result>(task: (db: Database) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
};

/** Migrates the database behind `driver` and serializes all access to it. */
export const openConnection = async (driver: SqlDriver): Promise<Connection> => {
  try {
    // With foreign keys on, a migration that rebuilds a table would cascade into its child rows.
    await driver.executeScript('pragma foreign_keys = off');
    await migrateDatabase(driver);
    await driver.executeScript(`
      pragma foreign_keys = on;
      pragma journal_mode = wal;
      pragma temp_store = memory;
      pragma cache_size = -${PAGE_CACHE_KIB};
    `);
  } catch (error) {
    await driver.close();
    throw error;
  }

  const db = drizzle(async (statement, parameters, method) => {
    const rows = await driver.executeStatement(statement, parameters);
    // For `get`, Drizzle expects the row itself, or undefined when there is none.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });

  // On a single connection, a concurrent statement would join whichever transaction is open.
  const enqueueTask = createTaskQueue();
  return {
    read: (task) => enqueueTask(() => task(db)),
    write: (task) => enqueueTask(() => runInTransaction(driver, () => task(db))),
    close: () => enqueueTask(() => driver.close()),
  };
};

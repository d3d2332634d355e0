import BetterSqlite from 'better-sqlite3';
import type { SqlDriver, SqlValue } from '../../src/services/sqlite/sql-driver';

/** Real SQLite under Node, for tests, benchmarks and scripts. */
export const openBetterSqliteDriver = (filePath = ':memory:'): SqlDriver => {
  const connection = new BetterSqlite(filePath);
  return {
    executeScript: async (script) => {
      connection.exec(script);
    },
    executeStatement: async (statement, parameters) => {
      const prepared = connection.prepare<SqlValue[], SqlValue[]>(statement);
      if (prepared.reader) return prepared.raw().all(...parameters);
      prepared.run(...parameters);
      return [];
    },
    close: async () => {
      connection.close();
    },
  };
};

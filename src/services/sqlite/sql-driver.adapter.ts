import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver, SqlValue } from './sql-driver';

export const DATABASE_NAME = 'third-pass.db';

export const openExpoSqlDriver = async (): Promise<SqlDriver> => {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  return {
    executeScript: (script) => connection.execAsync(script),
    executeStatement: async (statement, parameters) => {
      const prepared = await connection.prepareAsync(statement);
      try {
        const result =
          await prepared.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        // After a failed statement, finalize rejects with a generic error that would mask the cause.
        await prepared.finalizeAsync().catch(() => undefined);
      }
    },
    close: () => connection.closeAsync(),
  };
};

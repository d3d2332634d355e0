import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqlDriver, SqlValue } from './sql-driver';

export const DATABASE_NAME = 'third-pass.db';

export const openExpoSqlDriver = async (): Promise<SqlDriver> => {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  // Preparing and finalizing are each a call into native code. The app has a fixed set of
  // statements, because it binds lists as one parameter, so the cache needs no limit.
  const preparedStatements = new Map<string, SQLiteStatement>();

  return {
    executeScript: (script) => connection.execAsync(script),
    executeStatement: async (statement, parameters) => {
      const prepared =
        preparedStatements.get(statement) ?? (await connection.prepareAsync(statement));
      preparedStatements.set(statement, prepared);
      try {
        const result =
          await prepared.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } catch (error) {
        preparedStatements.delete(statement);
        // After a failed statement, finalize rejects with a generic error that would mask the cause.
        await prepared.finalizeAsync().catch(() => undefined);
        throw error;
      }
    },
    close: async () => {
      for (const prepared of preparedStatements.values()) await prepared.finalizeAsync();
      await connection.closeAsync();
    },
  };
};

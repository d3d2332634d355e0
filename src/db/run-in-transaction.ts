import type { SqlDriver } from '../services/sqlite/sql-driver';

export const runInTransaction = async <Result>(driver: SqlDriver, task: () => Promise<Result>) => {
  await driver.executeScript('begin');
  try {
    const result = await task();
    await driver.executeScript('commit');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk or an I/O error; the explicit rollback then fails.
    await driver.executeScript('rollback').catch(() => undefined);
    throw error;
  }
};

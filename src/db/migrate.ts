import { RefusalError } from '../domain/errors';
import type { SqlDriver } from '../services/sqlite/sql-driver';
import migrations from './migrations/statements.json';
import { runInTransaction } from './run-in-transaction';

/** Applies every pending migration, or none. `user_version` is the number of migrations applied. */
export const migrateDatabase = async (driver: SqlDriver) => {
  const [versionRow] = await driver.executeStatement('pragma user_version', []);
  const version = Number(versionRow?.[0]);
  if (version > migrations.length) {
    throw new RefusalError(
      'Your den was saved by a newer version of Third Pass. Update the app to open it.',
    );
  }
  if (version === migrations.length) return;

  await runInTransaction(driver, async () => {
    await driver.executeScript(migrations.slice(version).flat().join('\n'));
    await driver.executeScript(`pragma user_version = ${migrations.length}`);
  });
};

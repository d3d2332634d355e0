import { deleteDatabaseAsync } from 'expo-sqlite';
import { RefusalError } from '../../src/domain/errors';
import { DATABASE_NAME, openExpoSqlDriver } from '../../src/services/sqlite/sql-driver.adapter';
import { openDevCore } from '../open-dev-core';
import { generateSampleRecords, type SampleSize } from '../sample-data/generate-records';
import { seedRecords, type SeedRecords } from '../sample-data/seed-records';

const STORAGE_KEY = 'dev.replacement';

type Replacement = { size?: SampleSize; records?: SeedRecords };

/** Replaces the database on the next page load, when the app has no connection to it. */
export const scheduleReplacement = (replacement: Replacement) =>
  localStorage.setItem(STORAGE_KEY, JSON.stringify(replacement));

const applyScheduledReplacement = async () => {
  const json = localStorage.getItem(STORAGE_KEY);
  if (json === null) return;
  localStorage.removeItem(STORAGE_KEY);

  const { size, records = {} }: Replacement = JSON.parse(json);
  await deleteDatabaseAsync(DATABASE_NAME);
  const core = await openDevCore(await openExpoSqlDriver());
  await core.runAction(seedRecords, size ? generateSampleRecords(size) : records);
  await core.close();
};

let holdsTabLock = false;

// The browser gives the database file to one tab at a time. The lock lasts as long as the page.
const acquireTabLock = () =>
  new Promise<boolean>((resolve) => {
    navigator.locks.request(DATABASE_NAME, { ifAvailable: true }, (lock) => {
      resolve(lock !== null);
      return lock && new Promise(() => {});
    });
  });

export const openBrowserDatabase = async () => {
  holdsTabLock ||= await acquireTabLock();
  if (!holdsTabLock)
    throw new RefusalError('Third Pass is open in another tab. Close that tab first.');
  await applyScheduledReplacement();
  return openExpoSqlDriver();
};

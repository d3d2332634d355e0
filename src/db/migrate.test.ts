import { readFileSync } from 'node:fs';
import { openBetterSqliteDriver } from '../../dev/stand-ins/better-sqlite-driver';
import { dumpDatabase } from '../../test/support/dump-database';
import { createTestCore } from '../../test/support/test-core';
import { listBladesInUse } from './blades/blade-queries';
import { openConnection } from './connection';
import { getItemDetail } from './items/item-detail';
import { findTopShave } from './shaves/shave-queries';

const openFixture = async () => {
  const driver = openBetterSqliteDriver();
  await driver.executeScript(
    readFileSync(`${__dirname}/../../test/fixtures/first-release-app.sql`, 'utf8'),
  );
  return { ...driver, close: async () => {} };
};

describe("the first release's database", () => {
  let core;

  beforeEach(async () => {
    core = await createTestCore({ driver: await openFixture() });
  });

  test('keeps its blades and their counts', async () => {
    expect(await core.runQuery(listBladesInUse)).toMatchObject([
      { item: { name: 'A' }, razor: { name: 'S' }, state: 'loaded', uses: 6, reminded: true },
      { item: { name: 'B' }, state: 'setAside', uses: 1 },
    ]);
  });

  test('keeps its shaves', async () => {
    expect(await core.runQuery(findTopShave)).toMatchObject({
      localDay: '2027-01-08',
      rating: 4.5,
      notes: 'Très doux',
      setting: 'Plate 4',
      bladeUseNumber: 6,
      photoKey: '7c1f6f0e-51d4-4c0e-9a57-0d6f4f1b2a10.jpg',
      items: [{ name: 'S' }, { name: 'A' }, { name: 'Tabac' }],
    });
  });

  test('keeps its items with their tags and pairs', async () => {
    const soap = (await core.runQuery(findTopShave)).items[2];
    expect(await core.runQuery(getItemDetail, soap.id)).toMatchObject({
      item: { brand: 'Mäurer & Wirtz', rating: 4, scentCategory: 'floral', useCount: 1 },
      tags: ['tobacco'],
      matches: [{ name: 'Clubman', status: 'archived' }],
    });
  });
});

test('a database from a newer version is refused untouched', async () => {
  const driver = await openFixture();
  await driver.executeScript('pragma user_version = 9999');
  const before = await dumpDatabase(driver);
  await expect(openConnection(driver)).rejects.toThrow('newer version');
  expect(await dumpDatabase(driver)).toEqual(before);
  expect(await driver.executeStatement('pragma user_version', [])).toEqual([[9999]]);
});

test('a migration that fails halfway leaves the database as it was', async () => {
  const driver = { ...openBetterSqliteDriver(), close: async () => {} };
  await driver.executeScript('create table shaves (a, b)');
  await expect(openConnection(driver)).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
  expect(await dumpDatabase(driver)).toEqual({ shaves: [] });
});

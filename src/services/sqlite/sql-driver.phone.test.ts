import { openExpoSqlDriver } from './sql-driver.adapter';

const INSERT = 'insert into soaps values (?, ?, ?)';

let driver;

beforeEach(async () => {
  driver = await openExpoSqlDriver();
  await driver.executeScript('create table soaps (name text primary key, rating real, notes text)');
  await driver.executeStatement(INSERT, ['Tabac', 4.5, null]);
});

afterEach(() => driver.close());

test('every row is returned as an array of its values', async () => {
  await driver.executeStatement(INSERT, ["L'Occitane", 3, 'Cade']);
  expect(await driver.executeStatement('select * from soaps order by rating', [])).toEqual([
    ["L'Occitane", 3, 'Cade'],
    ['Tabac', 4.5, null],
  ]);
});

test('columns that share a name are all returned', async () => {
  const rows = await driver.executeStatement('select name, rating as name from soaps', []);
  expect(rows).toEqual([['Tabac', 4.5]]);
});

test('a write returns no rows', async () => {
  expect(await driver.executeStatement('delete from soaps', [])).toEqual([]);
});

test('a constraint error is not masked by the failed finalize', async () => {
  await expect(driver.executeStatement(INSERT, ['Tabac', 1, null])).rejects.toMatchObject({
    message: expect.stringContaining('UNIQUE'),
  });
});

test('a statement that failed can run again', async () => {
  await driver.executeStatement(INSERT, ['Tabac', 1, null]).catch(() => {});
  await driver.executeStatement(INSERT, ['Cade', 1, null]);
  expect(await driver.executeStatement('select count(*) from soaps', [])).toEqual([[2]]);
});

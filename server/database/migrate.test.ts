import { readFileSync } from 'node:fs';
import { createThrowawayDatabase, runStatement } from '../../dev/server/databases';
import { buildShaveChange, buildSyncRequest } from '../../test/support/sync-builders';
import { startTestServer } from '../../test/support/test-server';
import journal from './migrations/meta/_journal.json';
import { openDatabase } from './open-database';

const FIRST_RELEASE_SQL = readFileSync(
  require.resolve('../../test/fixtures/first-release-server.sql'),
  'utf8',
);
/** What a phone held after it had synced with that database. */
const FIRST_RELEASE_CURSOR = '2:41b4e6fb-05a0-4e10-9fc2-bbf7e89d2018';

let database;

const runSql = (statement) => runStatement(database.url, statement);
const openAndClose = async () => (await openDatabase(database.url, () => {})).$client.end();

beforeEach(async () => {
  database = await createThrowawayDatabase();
});
afterEach(() => database?.drop());

test('instances that start together apply each migration once', async () => {
  await Promise.all([openAndClose(), openAndClose(), openAndClose()]);
  expect(await runSql('table migrations')).toHaveLength(journal.entries.length);
});

test('a database from a newer version is refused untouched', async () => {
  const dumpDatabase = () => runSql("select database_to_xml_and_xmlschema(true, false, '')");
  await runSql(FIRST_RELEASE_SQL);
  await openAndClose();
  await runSql("insert into migrations (hash, created_at) values ('newer', 9999999999999)");
  const dump = await dumpDatabase();

  await expect(openAndClose()).rejects.toThrow('The database is from a newer version');
  expect(await dumpDatabase()).toEqual(dump);
});

describe('a first-release database', () => {
  let server, token;

  beforeEach(async () => {
    await runSql(FIRST_RELEASE_SQL);
    server = await startTestServer({ DATABASE_URL: database.url });
    ({ token } = await server.signIn('shaver@example.com'));
  });
  afterEach(() => server?.close());

  test('keeps its records, preferences, photo and feed', async () => {
    const { backend } = server;
    const { changes, preferences } = await backend.exchangeChanges(token, buildSyncRequest());
    expect(changes).toMatchObject([
      { kind: 'item', record: { brand: 'Mühle', name: 'R41' } },
      { kind: 'shave', record: { notes: 'Close and comfortable' } },
    ]);
    expect(preferences.defaultBladeThreshold).toBe(3);
    expect((await backend.downloadPhoto(token, changes[1].record.photoKey))[0]).toBe(0xff);
    expect(await backend.getFeed('2027-01-08')).toMatchObject([{ title: 'Slant review' }]);
  });

  test('lets a phone go on from its cursor', async () => {
    const request = buildSyncRequest([buildShaveChange()], FIRST_RELEASE_CURSOR);
    expect(await server.backend.exchangeChanges(token, request)).toMatchObject({
      changes: [],
      refusals: [],
    });
  });
});

import { MAX_CHANGES_PER_PAGE } from '@third-pass/protocol';
import { buildShaveChange, buildSyncRequest } from '../../test/support/sync-builders';
import { setUpTestServer } from '../../test/support/test-server';

const server = setUpTestServer();
let token;

beforeEach(async () => {
  ({ token } = await server.signIn());
});

const sync = (changes?, cursor?) =>
  server.backend.exchangeChanges(token, buildSyncRequest(changes, cursor));

test('a cursor does not skip a commit that was open when a later one began', async () => {
  const slow = buildShaveChange();
  const quick = buildShaveChange();
  await server.runSql(`
    create function pause() returns trigger language plpgsql as
      'begin perform pg_sleep(0.5); return null; end';
    create trigger pause after insert on records for each row
      when (new.id = '${slow.record.id}') execute function pause()
  `);
  const isPaused = async () =>
    (
      await server.runSql(
        `select 1 from pg_stat_activity where datname = current_database() and wait_event = 'PgSleep'`,
      )
    ).length > 0;

  let isCommitted = false;
  const slowSync = sync([slow]).then(() => (isCommitted = true));
  while (!isCommitted && !(await isPaused()));
  const first = await sync([quick]);
  await slowSync;
  const second = await sync([], first.cursor);

  expect([...first.changes, ...second.changes]).toEqual([slow]);
});

test('a reader sees every record of 40 parallel writers exactly once', async () => {
  const changes = Array.from({ length: 40 }, () => buildShaveChange());
  const receivedIds = [];
  let cursor = null;
  const readChanges = async () => {
    const response = await sync([], cursor);
    receivedIds.push(...response.changes.map(({ record }) => record.id));
    cursor = response.cursor;
  };

  let isWriting = true;
  Promise.all(changes.map((change) => sync([change]))).finally(() => (isWriting = false));
  while (isWriting) await readChanges();
  await readChanges();

  expect(receivedIds.sort()).toEqual(changes.map(({ record }) => record.id).sort());
});

test('fields outside the protocol are not stored', async () => {
  await sync([buildShaveChange({ bladeUseNumber: 3 })]);
  expect(await server.dumpDatabase()).not.toContain('bladeUseNumber');
});

test.each([[null], [7], [{}], [{ kind: 'unknown', record: {} }], [{ kind: 'shave', record: [] }]])(
  'the change %j is refused by itself',
  async (change) => {
    const { refusals } = await sync([change, buildShaveChange()]);
    expect(refusals).toEqual([{ index: 0, reason: expect.stringMatching(/^\w/) }]);
  },
);

test('an oversized list is refused for its length, before its elements are validated', async () => {
  const { refusals } = await sync([buildShaveChange({ items: Array(500_000).fill(1) })]);
  expect(refusals).toEqual([{ index: 0, reason: expect.stringMatching(/^items: Too big/) }]);
});

test.each(['', 'text', '1:2', '-1:00000000-0000-0000-0000-000000000000'])(
  'the cursor %j is unknown',
  async (cursor) => {
    await expect(sync([], cursor)).rejects.toMatchObject({ reason: 'unknownCursor' });
  },
);

test.each([
  ['an empty body', ''],
  ['truncated JSON', '{"changes": ['],
  ['JSON of another shape', '[]'],
  ['deeply nested JSON', `${'['.repeat(200_000)}${']'.repeat(200_000)}`],
  ['a __proto__ key', '{"__proto__": {"changes": []}}'],
  ['too many changes', JSON.stringify(buildSyncRequest(Array(MAX_CHANGES_PER_PAGE + 1)))],
])('%s gets a 400 with a message', async (_description, body) => {
  const response = await fetch(`${server.url}/sync`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body,
  });
  expect(response.status).toBe(400);
  expect(await response.json()).toEqual({ message: expect.stringMatching(/^\w/) });
});

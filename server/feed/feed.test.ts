import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setUpTestServer } from '../../test/support/test-server';
import { parseFeedFile } from './feed-file';

const server = setUpTestServer();

const buildCard = (id, fields = {}) => ({
  id,
  kind: 'video',
  title: 'Slant review',
  imageUrl: 'https://example.com/c1.jpg',
  targetUrl: 'https://example.com/v/c1',
  publishedAt: '2027-01-08',
  ...fields,
});

const runPublishCommand = (cards) => {
  const directory = mkdtempSync(path.join(tmpdir(), 'third-pass-feed-'));
  const filePath = path.relative(process.cwd(), path.join(directory, 'feed.json'));
  writeFileSync(filePath, JSON.stringify(cards));
  const result = spawnSync(
    'npm',
    ['run', 'publish-feed', '--workspace', 'server', '--', filePath],
    {
      env: { ...process.env, DATABASE_URL: server.databaseUrl },
      encoding: 'utf8',
    },
  );
  rmSync(directory, { recursive: true });
  return result;
};

const listCardIds = async (query = '') =>
  (await (await fetch(`${server.url}/feed${query}`)).json()).map(({ id }) => id);

describe('a published feed', () => {
  beforeAll(() => {
    runPublishCommand([buildCard('withdrawn')]);
    runPublishCommand([
      buildCard('yesterday', { publishedAt: '2027-01-07' }),
      buildCard('first'),
      buildCard('also-today'),
      buildCard('tomorrow', { publishedAt: '2027-01-09' }),
    ]);
  });

  test('replaces the previous one, newest day first and in file order within a day', async () => {
    expect(await listCardIds()).toEqual(['first', 'also-today', 'yesterday']);
  });

  test("has tomorrow's card only once that day has begun somewhere", async () => {
    server.clock.instant = Date.UTC(2027, 0, 8, 9, 59);
    expect(await listCardIds('?day=2027-01-09')).not.toContain('tomorrow');
    server.clock.instant = Date.UTC(2027, 0, 8, 10);
    expect(await listCardIds('?day=2027-01-09')).toContain('tomorrow');
  });

  test('stays as it is when the next file is invalid', async () => {
    const { status, stderr } = runPublishCommand([
      buildCard('new'),
      buildCard('bad', { title: '' }),
    ]);
    expect(status).toBe(1);
    expect(stderr).toContain('[1].title');
    expect(await listCardIds()).toHaveLength(3);
  });
});

test.each(['today', '2027-02-30', '0000-01-01'])('the day %j gets a 400', async (day) => {
  expect((await fetch(`${server.url}/feed?day=${day}`)).status).toBe(400);
});

test.each([
  ['an http link', [buildCard('a', { targetUrl: 'http://example.com' })], '[0].targetUrl'],
  ['a script link', [buildCard('a', { targetUrl: 'javascript:void(0)' })], '[0].targetUrl'],
  ['an http image', [buildCard('a', { imageUrl: 'http://example.com/a.jpg' })], '[0].imageUrl'],
  ['an unknown kind', [buildCard('a', { kind: 'podcast' })], '[0].kind'],
  ['an impossible day', [buildCard('a', { publishedAt: '2027-02-30' })], '[0].publishedAt'],
  ['a misspelt field', [buildCard('a', { imageURL: '' })], 'imageURL'],
  ['a repeated id', [buildCard('a'), buildCard('a')], 'Duplicate id "a"'],
  [
    'more cards on one day than the feed shows',
    Array.from({ length: 13 }, (_, index) => buildCard(`c${index}`)),
    'More than 12 cards on 2027-01-08',
  ],
])('a feed file with %s is refused', (_description, cards, message) => {
  expect(() => parseFeedFile(JSON.stringify(cards))).toThrow(message);
});

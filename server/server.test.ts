import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { MAX_PHOTO_BYTES, MAX_SYNC_BODY_BYTES } from '@third-pass/protocol';
import { createThrowawayDatabase } from '../dev/server/databases';
import { COLORS } from '../src/theme/tokens';
import { buildShaveChange, buildSyncRequest } from '../test/support/sync-builders';
import { createEmail, setUpTestServer, startTestServer } from '../test/support/test-server';

const server = setUpTestServer({ OPERATOR_NAME: 'Soap & <Steel>', PHOTO_QUOTA_MB: '1500' });

const fetchPage = (path) => fetch(`${server.url}${path}`, { headers: { accept: 'text/html' } });
const readPage = async (path) => (await fetchPage(path)).text();

describe('health', () => {
  test('is 200 while the database answers', async () => {
    expect((await fetch(`${server.url}/health`)).status).toBe(200);
  });

  test('is 503 once the database is gone', async () => {
    const database = await createThrowawayDatabase();
    const other = await startTestServer({ DATABASE_URL: database.url });
    await fetch(`${other.url}/health`);
    await database.drop();
    const { status } = await fetch(`${other.url}/health`);
    await other.close();
    expect(status).toBe(503);
  });
});

describe('before any of its body is sent', () => {
  const postHeaders = async (path, token, type, byteCount) => {
    const call = request(`${server.url}${path}`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': type,
        'content-length': byteCount,
      },
    });
    call.flushHeaders();
    const [response] = await once(call, 'response');
    call.destroy();
    return response.statusCode;
  };

  test.each([
    ['/sync', 'application/json', MAX_SYNC_BODY_BYTES + 1],
    ['/media', 'image/jpeg', MAX_PHOTO_BYTES + 1],
    ['/auth/session', 'application/json', 5_000],
    ['/account/delete', 'application/x-www-form-urlencoded', 5_000],
  ])('an oversized POST %s gets a 413', async (path, type, byteCount) => {
    const { token } = await server.signIn();
    expect(await postHeaders(path, token, type, byteCount)).toBe(413);
  });

  test('an upload without a session gets a 401', async () => {
    expect(await postHeaders('/media', 'unknown', 'image/jpeg', MAX_PHOTO_BYTES)).toBe(401);
  });
});

describe('the log', () => {
  test('of a sign-in has its routes and none of its values', async () => {
    const email = createEmail();
    const grant = await server.issueGrant(email);
    const { token } = await server.backend.createSession(grant);
    await server.backend.getMediaStatus(token);
    await fetch(`${server.url}/unknown?token=${token}`);

    const log = server.logLines.join('');
    expect(log).toContain('"url":"/auth/authorize/:codeId"');
    for (const value of [email, server.readCode(email), grant.code, grant.codeVerifier, token]) {
      expect(log).not.toContain(value);
    }
  });

  test("of a failed query has its cause and none of the user's text", async () => {
    const { token } = await server.signIn();
    await server.runSql('alter table records add constraint always_fails check (false) not valid');
    const body = buildSyncRequest([buildShaveChange({ notes: 'A private note' })]);
    await expect(server.backend.exchangeChanges(token, body)).rejects.toMatchObject({
      reason: 'unavailable',
      message: 'The server failed. Try again later.',
    });

    const log = server.logLines.join('');
    expect(log).toContain('always_fails');
    expect(log).not.toContain('A private note');
  });
});

describe('pages', () => {
  test.each(['/privacy', '/terms'])('%s names the operator as text', async (path) => {
    expect(await readPage(path)).toContain('Soap &#38; &#60;Steel&#62;');
  });

  test('the terms state the photo quota', async () => {
    expect(await readPage('/terms')).toContain('1,500 MB of photos');
  });

  test('an unknown address gives a browser a page', async () => {
    expect(await readPage('/unknown')).toContain('<h1>That did not work</h1>');
  });

  test('a form cannot be framed or cached, and may redirect only to the app', async () => {
    const { headers } = await fetchPage('/account/delete');
    expect(headers.get('x-frame-options')).toBe('DENY');
    expect(headers.get('cache-control')).toBe('no-store');
    expect(headers.get('content-security-policy')).toMatch(/form-action 'self' app\.thirdpass:$/);
  });

  test("the stylesheet has the app's colours", () => {
    const css = readFileSync(require.resolve('./pages/assets/pages.css'), 'utf8');
    const colors = [...css.matchAll(/--(\w+): (#\w+);/g)].map(([, name, color]) => [name, color]);
    expect(Object.fromEntries(colors)).toEqual(COLORS);
  });
});

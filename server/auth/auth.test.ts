import { APP_REDIRECT_URI } from '@third-pass/protocol';
import { createSignInRequest, submitForm } from '../../dev/server/sign-in-client';
import { DAY, MINUTE } from '../../test/support/test-clock';
import { createEmail, setUpTestServer, startTestServer } from '../../test/support/test-server';

const server = setUpTestServer();

const expectRefusedGrant = (grant) =>
  expect(server.backend.createSession(grant)).rejects.toMatchObject({ reason: 'refused' });

describe('the authorization request', () => {
  test('ends at the redirect URI with a grant and the same state', async () => {
    const email = createEmail();
    const { url } = createSignInRequest(server.url, { state: 'a&b=c' });
    const codePage = await submitForm(url, { email });
    const redirect = await submitForm(codePage.url, { code: server.readCode(email) });
    expect(redirect.url).toMatch(/^app\.thirdpass:\/sign-in\?code=[\w-]{43}&state=a%26b%3Dc$/);
  });

  test.each([
    { redirect_uri: `${APP_REDIRECT_URI}/` },
    { redirect_uri: `${APP_REDIRECT_URI}?next=1` },
    { redirect_uri: APP_REDIRECT_URI.toUpperCase() },
    { redirect_uri: 'https://example.com/sign-in' },
    { code_challenge_method: 'plain' },
    { code_challenge: '' },
    { response_type: 'token' },
    { client_id: 'other' },
    { state: '' },
  ])('is refused, without a redirect or a mail, with %j', async (overrides) => {
    const email = createEmail();
    const { url } = createSignInRequest(server.url, overrides);
    expect((await fetch(url)).status).toBe(400);
    expect(await submitForm(url, { email })).toMatchObject({ status: 400, url });
    expect(server.mailer.sent.filter(({ to }) => to === email)).toEqual([]);
  });
});

describe('a grant', () => {
  test('needs its PKCE verifier', async () => {
    await expectRefusedGrant({ ...(await server.issueGrant()), codeVerifier: 'a'.repeat(43) });
  });

  test('needs its redirect URI', async () => {
    await expectRefusedGrant({ ...(await server.issueGrant()), redirectUri: 'app.other:/' });
  });

  test('expires after 5 minutes', async () => {
    const grant = await server.issueGrant();
    server.clock.advanceBy(5 * MINUTE);
    await expectRefusedGrant(grant);
  });
});

describe('a session', () => {
  test('expires after a year without use', async () => {
    const { token } = await server.signIn();
    server.clock.advanceBy(365 * DAY);
    await expect(server.backend.getMediaStatus(token)).rejects.toMatchObject({
      reason: 'unauthorized',
    });
  });

  test('is extended by use', async () => {
    const { token } = await server.signIn();
    server.clock.advanceBy(300 * DAY);
    await server.backend.getMediaStatus(token);
    server.clock.advanceBy(300 * DAY);
    expect(await server.backend.getMediaStatus(token)).toMatchObject({ usedBytes: 0 });
  });

  test('is valid on another instance', async () => {
    const other = await startTestServer({ DATABASE_URL: server.databaseUrl }, server.clock);
    const { token } = await other.backend.createSession(await server.issueGrant());
    await other.close();
    expect(await server.backend.getMediaStatus(token)).toMatchObject({ usedBytes: 0 });
  });
});

test('the database holds no code, grant or token in clear text', async () => {
  const email = createEmail();
  const { token } = await server.signIn();
  const grant = await server.issueGrant();
  await submitForm(createSignInRequest(server.url).url, { email });

  const dump = await server.dumpDatabase();
  expect(dump).toContain(email);
  for (const secret of [token, grant.code, server.readCode(email)]) {
    expect(dump).not.toContain(secret);
  }
});

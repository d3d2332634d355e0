import { createSignInRequest, obtainGrant, submitForm } from '../../dev/server/sign-in-client';
import { HOUR, MINUTE } from '../../test/support/test-clock';
import { createEmail, setUpTestServer, startTestServer } from '../../test/support/test-server';

const CLIENT_LIMIT = 8;
const SETTINGS = { CODES_PER_CLIENT_PER_HOUR: String(CLIENT_LIMIT) };

const server = setUpTestServer(SETTINGS);

// Each test starts in a new rate-limit window.
beforeEach(() => server.clock.advanceBy(HOUR));

const submitEmail = (email, { serverUrl = server.url, forwardedFor } = {}) =>
  submitForm(
    createSignInRequest(serverUrl).url,
    { email },
    forwardedFor && { 'x-forwarded-for': forwardedFor },
  );

const requestCode = async () => {
  const email = createEmail();
  const { url } = await submitEmail(email);
  const code = server.readCode(email);
  const wrongCode = code === '00000000' ? '11111111' : '00000000';
  return { url, code, wrongCode, submitCode: (value) => submitForm(url, { code: value }) };
};

const repeatTask = (count, task) =>
  Promise.all(Array.from({ length: count }, (_, index) => task(index)));

describe('a code', () => {
  test('has 8 digits and differs each time', async () => {
    const codes = (await repeatTask(5, requestCode)).map(({ code }) => code);
    expect(new Set(codes).size).toBe(5);
    for (const code of codes) expect(code).toMatch(/^\d{8}$/);
  });

  test('may be typed with spaces', async () => {
    const { code, submitCode } = await requestCode();
    expect((await submitCode(` ${code.slice(0, 4)} ${code.slice(4)}`)).status).toBe(303);
  });

  test('works once, even when sent in parallel', async () => {
    const { code, submitCode } = await requestCode();
    const replies = await repeatTask(3, () => submitCode(code));
    expect(replies.map(({ status }) => status).sort()).toEqual([303, 410, 410]);
  });

  test.each([
    [10 * MINUTE - 1, 303],
    [10 * MINUTE, 410],
  ])('at an age of %i ms gets status %i', async (age, status) => {
    const { code, submitCode } = await requestCode();
    server.clock.advanceBy(age);
    expect((await submitCode(code)).status).toBe(status);
  });

  test.each([
    [4, 303],
    [5, 410],
  ])('after %i wrong tries gets status %i', async (wrongCount, status) => {
    const { code, wrongCode, submitCode } = await requestCode();
    await repeatTask(wrongCount, () => submitCode(wrongCode));
    expect((await submitCode(code)).status).toBe(status);
  });

  test('that is wrong says how many tries are left', async () => {
    const { wrongCode, submitCode } = await requestCode();
    expect((await submitCode(wrongCode)).text).toContain('You have 4 tries left.');
  });

  test('does not work with the PKCE challenge of another request', async () => {
    const { url, code } = await requestCode();
    const { search } = new URL(createSignInRequest(server.url).url);
    expect((await submitForm(new URL(search, url).href, { code })).status).toBe(400);
  });

  test('for signing in does not delete the account', async () => {
    const { url, code } = await requestCode();
    const deletionUrl = url.replace('/auth/authorize', '/account/delete');
    expect((await submitForm(deletionUrl, { code })).status).toBe(400);
  });
});

describe('the address', () => {
  test('is trimmed and lower-cased', async () => {
    const email = createEmail();
    const typed = ` ${email.toUpperCase()} `;
    const grant = await obtainGrant(server.url, typed, () => server.readCode(email));
    expect((await server.backend.createSession(grant)).email).toBe(email);
  });

  test.each(['', 'shaver', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    '%j is refused beside its field',
    async (email) => {
      const { status, text } = await submitEmail(email);
      expect(status).toBe(400);
      expect(text).toContain('Enter a valid email address.');
    },
  );

  test('stays text when the page shows it again', async () => {
    const { text } = await submitEmail('"><b>bold');
    expect(text).toContain('value="&#34;&#62;&#60;b&#62;bold"');
  });

  test('stays in the form when the mail cannot be sent', async () => {
    const email = createEmail();
    jest.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('Relay is down'));
    const { text } = await submitEmail(email);
    expect(text).toContain('The email could not be sent.');
    expect(text).toContain(`value="${email}"`);
  });
});

describe('rate limits', () => {
  const exhaustClientLimit = (getOptions) =>
    repeatTask(CLIENT_LIMIT, (index) => submitEmail(createEmail(), getOptions(index)));
  const getStatus = async (options) => (await submitEmail(createEmail(), options)).status;

  test('an address gets 5 codes an hour, from whichever clients', async () => {
    const email = createEmail();
    await repeatTask(7, (index) => submitEmail(email, { forwardedFor: `192.0.2.${index}` }));
    expect(server.mailer.sent.filter(({ to }) => to === email)).toHaveLength(5);
  });

  test('a limit says how long to wait, and ends then', async () => {
    await exhaustClientLimit(() => ({}));
    server.clock.advanceBy(45 * MINUTE);
    expect((await submitEmail(createEmail())).text).toContain('Try again in 15 minutes.');
    server.clock.advanceBy(15 * MINUTE);
    expect(await getStatus({})).toBe(303);
  });

  test('clients behind a trusted proxy have a limit each', async () => {
    await exhaustClientLimit(() => ({ forwardedFor: '192.0.2.1' }));
    expect(await getStatus({ forwardedFor: '192.0.2.1' })).toBe(429);
    expect(await getStatus({ forwardedFor: '192.0.2.2' })).toBe(303);
  });

  test('addresses that a client puts before its own are ignored', async () => {
    await exhaustClientLimit((index) => ({ forwardedFor: `198.51.100.${index}, 192.0.2.1` }));
    expect(await getStatus({ forwardedFor: '192.0.2.1' })).toBe(429);
  });

  test('an IPv6 /64 counts as one client', async () => {
    await exhaustClientLimit((index) => ({ forwardedFor: `2001:db8::${index}` }));
    expect(await getStatus({ forwardedFor: '2001:db8::ffff' })).toBe(429);
    expect(await getStatus({ forwardedFor: '2001:db8:0:1::1' })).toBe(303);
  });

  test('another instance shares the counts, and ignores the header of a proxy that it does not trust', async () => {
    await exhaustClientLimit(() => ({}));
    const other = await startTestServer(
      { ...SETTINGS, DATABASE_URL: server.databaseUrl, TRUSTED_PROXIES: '192.0.2.200' },
      server.clock,
    );
    const status = await getStatus({ serverUrl: other.url, forwardedFor: '192.0.2.1' });
    await other.close();
    expect(status).toBe(429);
  });

  test("a client's guesses are limited across codes", async () => {
    const spent = await requestCode();
    const fresh = await requestCode();
    await repeatTask(CLIENT_LIMIT * 5, () => spent.submitCode(spent.wrongCode));
    expect((await fresh.submitCode(fresh.code)).status).toBe(429);
  });
});

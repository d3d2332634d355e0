import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { DEV_ENVIRONMENT } from '../dev/server/dev-settings';
import { startProductionProcess } from '../dev/server/production-process';
import { obtainGrant } from '../dev/server/sign-in-client';
import { createHttpBackend } from '../src/services/backend/backend.adapter';

const runServerCommand = (settings) =>
  spawnSync('npm', ['run', 'server'], {
    env: { PATH: process.env.PATH, npm_config_update_notifier: 'false', ...settings },
    encoding: 'utf8',
  });

test('npm run server names every missing setting and stops', () => {
  const { status, stderr } = runServerCommand({});
  expect(status).toBe(1);
  expect(stderr.match(/^\w+(?= is not set$)/gm)).toEqual([
    'DATABASE_URL',
    'CODE_SECRET',
    'TRUSTED_PROXIES',
    'OPERATOR_NAME',
    'CONTACT_EMAIL',
    'SMTP_URL',
    'MAIL_FROM',
  ]);
});

test('an invalid setting is named without its value', () => {
  const { stderr } = runServerCommand({ ...DEV_ENVIRONMENT, CODE_SECRET: 'too-short-a-secret' });
  expect(stderr).toContain('CODE_SECRET is invalid');
  expect(stderr).not.toContain('too-short-a-secret');
});

describe('the production entry', () => {
  let server;
  beforeEach(async () => {
    server = await startProductionProcess();
  });
  afterEach(() => server?.stop());

  test('signs a user in with a code sent by SMTP', async () => {
    const grant = await obtainGrant(server.url, 'shaver@example.com', server.readCode);
    const session = await createHttpBackend(server.url).createSession(grant);
    expect(session.email).toBe('shaver@example.com');
    expect(server.messages[0].headers).toContain('From: Third Pass <codes@example.com>');
  });

  test('has no dev routes and no sample cards', async () => {
    expect((await fetch(`${server.url}/dev/mail`)).status).toBe(404);
    expect(await (await fetch(`${server.url}/feed`)).json()).toEqual([]);
  });

  test('answers an open request after SIGTERM, then exits with 0', async () => {
    const signOut = request(`${server.url}/auth/signout`, {
      method: 'POST',
      headers: {
        authorization: 'Bearer unknown',
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(signOut, 'continue');

    const exit = server.stop();
    const isServing = () =>
      fetch(`${server.url}/health`).then(
        ({ ok }) => ok,
        () => false,
      );
    while (await isServing());
    const [response] = await once(signOut.end('{}'), 'response');

    expect(response.statusCode).toBe(204);
    expect(await exit).toBe(0);
  });
});

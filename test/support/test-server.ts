import { randomUUID } from 'node:crypto';
import { createThrowawayDatabase, runStatement } from '../../dev/server/databases';
import { createDevSettings } from '../../dev/server/dev-settings';
import { obtainGrant } from '../../dev/server/sign-in-client';
import { createMailerStandIn, readMailedCode } from '../../dev/stand-ins/mailer';
import { createServer } from '../../server/server';
import { createHttpBackend } from '../../src/services/backend/backend.adapter';
import { createTestClock } from './test-clock';

export const createEmail = () => `${randomUUID()}@example.com`;

/** The real server on a free loopback port. Without `DATABASE_URL` in `overrides`, it gets a throwaway database. */
export const startTestServer = async (overrides = {}, clock = createTestClock()) => {
  const database = overrides.DATABASE_URL ? null : await createThrowawayDatabase();
  const settings = createDevSettings({
    DATABASE_URL: database?.url,
    LOG_LEVEL: 'info',
    ...overrides,
  });
  const mailer = createMailerStandIn();
  const logLines = [];
  const logStream = { write: (line) => logLines.push(line) };
  const server = await createServer({ settings, mailer, clock, logStream });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  const backend = createHttpBackend(url);
  const readCode = (email) => readMailedCode(mailer.sent.find(({ to }) => to === email).text);
  const issueGrant = (email = createEmail()) => obtainGrant(url, email, readCode);
  const runSql = (statement) => runStatement(settings.DATABASE_URL, statement);

  return {
    url,
    databaseUrl: settings.DATABASE_URL,
    backend,
    clock,
    mailer,
    logLines,
    readCode,
    issueGrant,
    runSql,
    signIn: async (email?) => backend.createSession(await issueGrant(email)),
    /** Every value in every table, as text. */
    dumpDatabase: async () =>
      (await runSql("select schema_to_xml('public', false, false, '') as xml"))[0].xml,
    close: async () => {
      await server.close();
      await database?.drop();
    },
  };
};

/** One server for all tests of a file. The returned object is filled before the first test. */
export const setUpTestServer = (overrides?) => {
  const server = {};
  beforeAll(async () => Object.assign(server, await startTestServer(overrides)));
  afterAll(() => server.close?.());
  return server;
};

import { randomBytes } from 'node:crypto';
import { Client, escapeIdentifier } from 'pg';
import { describeError } from '../../server/exit-with-error';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/third_pass_dev';

const CONNECTION_TIMEOUT_MS = 5_000;
const UNKNOWN_DATABASE_CODE = '3D000';

const getDatabaseUrl = (name: string) => {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;
  return url.href;
};

/** Runs `statement` on a connection of its own, and returns the rows. */
export const runStatement = async (url: string, statement: string) => {
  const client = new Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
};

const throwUnavailable = (error: Error): never => {
  throw new Error(
    `PostgreSQL is not available at ${new URL(DEV_DATABASE_URL).host} (${describeError(error)}). Start it or set DATABASE_URL.`,
  );
};

const runAsAdministrator = (statement: string) =>
  runStatement(getDatabaseUrl('postgres'), statement).catch(throwUnavailable);

export const createDevDatabaseIfMissing = () =>
  runStatement(DEV_DATABASE_URL, 'select 1').catch((error: Error & { code?: string }) => {
    if (error.code !== UNKNOWN_DATABASE_CODE) throwUnavailable(error);
    const name = decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1));
    return runAsAdministrator(`create database ${escapeIdentifier(name)}`);
  });

/** An empty database on DATABASE_URL's server. The database that the URL names is not touched. */
export const createThrowawayDatabase = async () => {
  const name = `third_pass_test_${randomBytes(8).toString('hex')}`;
  await runAsAdministrator(`create database ${name}`);
  return {
    url: getDatabaseUrl(name),
    drop: () => runAsAdministrator(`drop database ${name} with (force)`),
  };
};

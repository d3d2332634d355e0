import { createMemoryBackend } from '../../dev/stand-ins/memory-backend';
import { openDatabase } from '../../server/database/open-database';
import { replaceFeedCards } from '../../server/feed/feed-cards';
import { startTestServer } from './test-server';

// A host is a backend together with what its operator can do. `createBackup` resolves to a function
// that restores the backup. Both hosts have a photo quota of 1 MB.

const ACCOUNT_TABLES = ['users', 'sessions', 'records', 'commits', 'photos'];

export const startMemoryHost = async (options?) => {
  const backend = createMemoryBackend({ quotaBytes: 1_000_000, ...options });
  return {
    backend,
    issueGrant: backend.issueGrant,
    publishFeed: async (cards) => Object.assign(backend.state, { feedCards: cards }),
    createBackup: async () => {
      const backup = structuredClone(backend.state.accounts);
      return async () => Object.assign(backend.state, { accounts: structuredClone(backup) });
    },
    close: async () => {},
  };
};

export const startServerHost = async () => {
  const server = await startTestServer({ PHOTO_QUOTA_MB: '1' });
  const runForEachTable = (createStatement, prefix) =>
    server.runSql([prefix, ...ACCOUNT_TABLES.map(createStatement)].join(';'));
  let backupCount = 0;

  return {
    ...server,
    publishFeed: async (cards) => {
      const db = await openDatabase(server.databaseUrl, () => {});
      await replaceFeedCards(db, cards);
      await db.$client.end();
    },
    createBackup: async () => {
      backupCount += 1;
      const schema = `backup_${backupCount}`;
      await runForEachTable(
        (table) => `create table ${schema}.${table} as table ${table}`,
        `create schema ${schema}`,
      );
      return () =>
        runForEachTable(
          (table) => `insert into ${table} table ${schema}.${table}`,
          'delete from users',
        );
    },
  };
};

export const BACKEND_HOSTS = [
  ['the in-memory stand-in', startMemoryHost],
  ['the real server', startServerHost],
];

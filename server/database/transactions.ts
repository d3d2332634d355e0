import { drizzle } from 'drizzle-orm/node-postgres';
import type { PoolClient } from 'pg';
import type { Database, PooledDatabase } from './open-database';

const memoizeByObject = <Key extends object, Value>(createValue: (key: Key) => Value) => {
  const values = new WeakMap<Key, Value>();
  return (key: Key) => {
    const value = values.get(key) ?? createValue(key);
    values.set(key, value);
    return value;
  };
};

const getConnectionDatabase = memoizeByObject((client: PoolClient) => drizzle(client));

/** Like `db.transaction`, but `tx` lasts as long as its connection, so `definePrepared` can cache by it. */
export const runTransaction = async <Result>(
  db: PooledDatabase,
  task: (tx: Database) => Promise<Result>,
) => {
  const client = await db.$client.connect();
  try {
    const tx = getConnectionDatabase(client);
    return await tx.transaction(() => task(tx));
  } finally {
    client.release();
  }
};

/** Prepares a statement once per connection. Building and planning it anew would be most of a small sync's cost. */
export const definePrepared = <Statement>(prepareStatement: (db: Database) => Statement) =>
  memoizeByObject(prepareStatement);

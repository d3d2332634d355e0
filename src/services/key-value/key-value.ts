import type { z } from 'zod';

export type KeyValueStore = {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
};

/** A JSON value under `key`. `schema` also receives `undefined`, for a key that was never written. */
export const defineStoredValue = <Value>(key: string, schema: z.ZodType<Value>) => ({
  read: (store: KeyValueStore) => {
    const json = store.getString(key);
    return schema.parse(json === undefined ? undefined : JSON.parse(json));
  },
  write: (store: KeyValueStore, value: Value) => store.set(key, JSON.stringify(value)),
  remove: (store: KeyValueStore) => store.remove(key),
});

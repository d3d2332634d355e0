import type { Database } from '../connection';
import type { Transaction } from '../context';

/** Maps one kind of record to and from its tables. */
export type Repository<Stored> = {
  /** Returns the records among `ids` that exist, deleted ones included, in no particular order. */
  read(db: Database, ids: string[]): Promise<Stored[]>;
  write(db: Database, records: Stored[]): Promise<void>;
  /** Adds to `stale` whatever is derived from `record`. */
  markStale?(stale: Transaction['stale'], record: Stored): void;
};

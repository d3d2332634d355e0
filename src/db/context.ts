import type { RecordByKind, RecordKind } from '@third-pass/protocol';
import type { Tier } from '../domain/tier';
import type { Clock } from '../services/clock/clock';
import type { Database } from './connection';

/** What actions and queries need from outside the database. */
export type Environment = {
  clock: Clock;
  createId(): string;
  /** A uniform number in [0, 1). */
  getRandom(): number;
  getTier(): Tier;
  getDefaultThreshold(): number;
};

export type QueryContext = Environment & { db: Database };

/** One write of a record, with what Undo needs to reverse it. */
export type Revision<Kind extends RecordKind = RecordKind> = {
  kind: Kind;
  id: string;
  updatedAt: number;
  /** Null when the write created the record. */
  previous: RecordByKind[Kind] | null;
};

export type Transaction = QueryContext & {
  /** The instant at which the transaction began. */
  now: number;
  /** The records whose derived values must be recomputed before the commit. */
  stale: { itemIds: Set<string>; loadIds: Set<string>; pieceIds: Set<string> };
  revisions: Revision[];
};

export type Query<Input, Result> = (context: QueryContext, input: Input) => Promise<Result>;
export type Action<Input, Result> = (tx: Transaction, input: Input) => Promise<Result>;

import type { Connection } from './connection';
import type { Action, Environment, Query, Revision, Transaction } from './context';
import { rearmReminders } from './derived/rearm-reminders';
import { recomputeDerived } from './derived/recompute-derived';

/** An action's result, and the `revisions` that `undoRevisions` takes to reverse it. */
export type Outcome<Result> = { result: Result; revisions: Revision[] };

export type Core = ReturnType<typeof createCore>;

/** The UI-free entry to the user's data. */
export const createCore = (connection: Connection, environment: Environment) => ({
  runQuery: <Input, Result>(query: Query<Input, Result>, input: Input) =>
    connection.read((db) => query({ ...environment, db }, input)),

  /** Runs `action` and recomputes what it affected, in one transaction. */
  runAction: <Input, Result>(action: Action<Input, Result>, input: Input) =>
    connection.write(async (db): Promise<Outcome<Result>> => {
      const tx: Transaction = {
        ...environment,
        db,
        now: environment.clock.now(),
        stale: { itemIds: new Set(), loadIds: new Set(), pieceIds: new Set() },
        revisions: [],
      };
      const result = await action(tx, input);
      await recomputeDerived(tx);
      await rearmReminders(db);
      return { result, revisions: tx.revisions };
    }),

  close: connection.close,
});

import { and, eq, sql } from 'drizzle-orm';
import { commits, records, users } from '../database/schema';
import { definePrepared } from '../database/transactions';

const userId = sql.placeholder('userId');
const ids = sql.placeholder('ids');
const lastCommitId = sql.placeholder('lastCommitId');

export const getReadStatement = definePrepared((db) =>
  db
    .select({ kind: records.kind, json: records.json })
    .from(records)
    .where(and(eq(records.userId, userId), sql`${records.id} = any(${ids})`))
    .prepare('read_records'),
);

/** One array per column, in the order of the `records` table. */
const NEW_ROWS = sql`
  select ${userId}, * from unnest(
    ${ids}::text[],
    ${sql.placeholder('kinds')}::text[],
    ${sql.placeholder('sequences')}::bigint[],
    ${sql.placeholder('jsonTexts')}::text[],
    ${sql.placeholder('photoKeys')}::text[]
  )
`;

/** Writes the records, their commit and the user's new head in one round trip. */
export const getCommitStatement = definePrepared((db) => {
  const upsertRecords = db
    .insert(records)
    .select(NEW_ROWS)
    .onConflictDoUpdate({
      target: [records.userId, records.id, records.kind],
      set: {
        sequence: sql`excluded.sequence`,
        json: sql`excluded.json`,
        photoKey: sql`excluded.photo_key`,
      },
    });
  const insertCommit = db.insert(commits).values({ userId, id: lastCommitId });
  return db
    .with(db.$with('upsert_records').as(upsertRecords), db.$with('insert_commit').as(insertCommit))
    .update(users)
    .set({
      lastSequence: sql`${sql.placeholder('lastSequence')}`,
      lastCommitId: sql`${lastCommitId}`,
    })
    .where(eq(users.id, userId))
    .prepare('commit_records');
});

import { randomUUID } from 'node:crypto';
import { getLivePhotoKey, isNewerVersion, type Change } from '@third-pass/protocol';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { User } from '../account/lock-user';
import type { Database } from '../database/open-database';
import { commits, records, users } from '../database/schema';
import { deleteUnreferencedPhotos } from '../media/photos';
import { toChange } from './read-page';

type Head = Pick<User, 'lastSequence' | 'lastCommitId'>;

const getKey = ({ kind, record }: Change) => `${kind}:${record.id}`;

const readStoredVersions = async (tx: Database, userId: string, changes: Change[]) => {
  if (changes.length === 0) return [];
  const ids = changes.map(({ record }) => record.id);
  const rows = await tx
    .select({ kind: records.kind, json: records.json })
    .from(records)
    .where(and(eq(records.userId, userId), inArray(records.id, ids)));
  return rows.map(toChange);
};

/** The newest of `changes` for each record, where it is newer than the stored version. */
const selectWinners = (changes: Change[], storedVersions: Change[]) => {
  const latestVersions = new Map(storedVersions.map((stored) => [getKey(stored), stored]));
  for (const change of changes) {
    const latest = latestVersions.get(getKey(change));
    if (!latest || isNewerVersion(change.record, latest.record)) {
      latestVersions.set(getKey(change), change);
    }
  }
  return changes.filter((change) => latestVersions.get(getKey(change)) === change);
};

const commitChanges = async (tx: Database, user: User, changes: Change[]): Promise<Head> => {
  const head = { lastSequence: user.lastSequence + changes.length, lastCommitId: randomUUID() };
  const rows = changes.map((change, index) => ({
    userId: user.id,
    id: change.record.id,
    kind: change.kind,
    sequence: user.lastSequence + index + 1,
    json: JSON.stringify(change.record),
    photoKey: getLivePhotoKey(change),
  }));
  await tx
    .insert(records)
    .values(rows)
    .onConflictDoUpdate({
      target: [records.userId, records.id, records.kind],
      set: {
        sequence: sql`excluded.sequence`,
        json: sql`excluded.json`,
        photoKey: sql`excluded.photo_key`,
      },
    });
  await tx.insert(commits).values({ userId: user.id, id: head.lastCommitId });
  await tx.update(users).set(head).where(eq(users.id, user.id));
  return head;
};

/** Stores the `changes` that win, and returns the user's new head. `tx` must hold the user's lock. */
export const writeChanges = async (tx: Database, user: User, changes: Change[]): Promise<Head> => {
  const storedVersions = await readStoredVersions(tx, user.id, changes);
  const winners = selectWinners(changes, storedVersions);
  if (winners.length === 0) return user;

  const head = await commitChanges(tx, user, winners);
  const earlierPhotoKeys = storedVersions.flatMap((stored) => getLivePhotoKey(stored) ?? []);
  await deleteUnreferencedPhotos(tx, user.id, earlierPhotoKeys);
  return head;
};

import { randomUUID } from 'node:crypto';
import { getLivePhotoKey, isNewerVersion, type Change } from '@third-pass/protocol';
import type { User } from '../account/lock-user';
import type { Database } from '../database/open-database';
import { deleteUnreferencedPhotos } from '../media/photos';
import { toChange } from './read-page';
import { getCommitStatement, getReadStatement } from './write-statements';

type Head = Pick<User, 'lastSequence' | 'lastCommitId'>;

const getKey = ({ kind, record }: Change) => `${kind}:${record.id}`;

const readStoredVersions = async (tx: Database, userId: string, changes: Change[]) => {
  if (changes.length === 0) return [];
  const ids = changes.map(({ record }) => record.id);
  return (await getReadStatement(tx).execute({ userId, ids })).map(toChange);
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
  await getCommitStatement(tx).execute({
    ...head,
    userId: user.id,
    ids: changes.map(({ record }) => record.id),
    kinds: changes.map(({ kind }) => kind),
    sequences: changes.map((_, index) => user.lastSequence + index + 1),
    jsonTexts: changes.map(({ record }) => JSON.stringify(record)),
    photoKeys: changes.map(getLivePhotoKey),
  });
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

import {
  changeSchema,
  getLivePhotoKey,
  isNewerVersion,
  MAX_PAGE_BYTES,
  type Change,
  type Preferences,
  type SyncRequest,
  type SyncResponse,
} from '@third-pass/protocol';
import { BackendError } from '../../src/services/backend/backend';

export type MemoryAccount = {
  /** Every version that was ever accepted, in order. An entry's `id` is random. */
  log: { id: string; change: Change }[];
  /** The log index of each record's latest version. */
  latestIndexes: Record<string, number>;
  preferences: Preferences | null;
  photos: Record<string, Uint8Array<ArrayBuffer>>;
  tokens: string[];
};

export const createMemoryAccount = (): MemoryAccount => ({
  log: [],
  latestIndexes: {},
  preferences: null,
  photos: {},
  tokens: [],
});

const getKey = ({ kind, record }: Change) => `${kind}:${record.id}`;

const listLatestEntries = ({ log, latestIndexes }: MemoryAccount, startIndex = 0) =>
  log
    .map(({ change }, index) => ({ change, index }))
    .filter(({ change, index }) => index >= startIndex && latestIndexes[getKey(change)] === index);

export const listLivePhotoKeys = (account: MemoryAccount) =>
  new Set(listLatestEntries(account).flatMap(({ change }) => getLivePhotoKey(change) ?? []));

const resolveCursor = ({ log }: MemoryAccount, cursor: string | null) => {
  if (cursor === null) return 0;
  const [startIndex, entryId] = cursor.split(':');
  if (!log.some(({ id }) => id === entryId)) throw new BackendError('unknownCursor');
  return Number(startIndex);
};

const writeChanges = (account: MemoryAccount, inputs: unknown[]) => {
  const earlierPhotoKeys = listLivePhotoKeys(account);
  const refusals: SyncResponse['refusals'] = [];
  for (const [index, input] of inputs.entries()) {
    const { data: change, error } = changeSchema.safeParse(input);
    if (!change) {
      const [issue] = error.issues;
      refusals.push({ index, reason: `${String(issue?.path.at(-1))}: ${issue?.message}` });
      continue;
    }
    const stored = account.log[account.latestIndexes[getKey(change)] ?? -1];
    if (stored && !isNewerVersion(change.record, stored.change.record)) continue;
    account.latestIndexes[getKey(change)] = account.log.length;
    account.log.push({ id: crypto.randomUUID(), change });
  }

  const photoKeys = listLivePhotoKeys(account);
  for (const key of earlierPhotoKeys) if (!photoKeys.has(key)) delete account.photos[key];
  return refusals;
};

export const exchangeChanges = (
  account: MemoryAccount,
  request: SyncRequest,
  pageSize: number,
): SyncResponse => {
  const unread = listLatestEntries(account, resolveCursor(account, request.cursor));
  let byteCount = 0;
  const page = unread.slice(0, pageSize).filter(({ change }) => {
    byteCount += new TextEncoder().encode(JSON.stringify(change.record)).length;
    return byteCount <= MAX_PAGE_BYTES;
  });
  const firstOmitted = unread[page.length];

  const refusals = writeChanges(account, request.changes);
  if (!account.preferences || isNewerVersion(request.preferences, account.preferences)) {
    account.preferences = request.preferences;
  }
  const lastEntry = account.log.at(-1);
  return {
    cursor: lastEntry ? `${firstOmitted?.index ?? account.log.length}:${lastEntry.id}` : null,
    changes: page.map(({ change }) => change),
    hasMore: firstOmitted !== undefined,
    refusals,
    preferences: account.preferences,
  };
};

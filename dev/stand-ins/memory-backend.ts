import {
  MAX_CHANGES_PER_PAGE,
  MAX_PHOTO_BYTES,
  type FeedCard,
  type Grant,
} from '@third-pass/protocol';
import { BackendError, type Backend } from '../../src/services/backend/backend';
import { injectFaults, type BackendFaults } from './faulty-backend';
import {
  createMemoryAccount,
  exchangeChanges,
  listLivePhotoKeys,
  type MemoryAccount,
} from './memory-account';

const hasJpegSignature = (bytes: Uint8Array) => bytes[0] === 0xff && bytes[1] === 0xd8;

const getUsedBytes = ({ photos }: MemoryAccount) =>
  Object.values(photos).reduce((total, { length }) => total + length, 0);

/**
 * The API in memory. Set `faults` to make it delay, fail or refuse. `state` is plain data, so a
 * clone of `state.accounts` is a backup.
 */
export const createMemoryBackend = ({
  pageSize = MAX_CHANGES_PER_PAGE,
  quotaBytes = 100 * MAX_PHOTO_BYTES,
} = {}) => {
  const state = { accounts: {} as Record<string, MemoryAccount>, feedCards: [] as FeedCard[] };
  const faults: BackendFaults = {};
  const emailsByGrantCode = new Map<string, string>();

  const findEntry = (token: string) => {
    const entry = Object.entries(state.accounts).find(([, { tokens }]) => tokens.includes(token));
    if (!entry) throw new BackendError('unauthorized');
    return { email: entry[0], account: entry[1] };
  };

  const backend: Backend = {
    createSession: async ({ code }) => {
      const email = emailsByGrantCode.get(code);
      if (email === undefined) throw new BackendError('refused');
      emailsByGrantCode.delete(code);
      const token = crypto.randomUUID();
      (state.accounts[email] ??= createMemoryAccount()).tokens.push(token);
      return { token, email };
    },
    revokeSession: async (token) => {
      for (const account of Object.values(state.accounts)) {
        account.tokens = account.tokens.filter((other) => other !== token);
      }
    },
    deleteAccount: async (token) => {
      delete state.accounts[findEntry(token).email];
    },
    exchangeChanges: async (token, request) =>
      exchangeChanges(findEntry(token).account, request, pageSize),
    getMediaStatus: async (token) => {
      const { account } = findEntry(token);
      const missingKeys = [...listLivePhotoKeys(account)].filter((key) => !account.photos[key]);
      return { missingKeys, usedBytes: getUsedBytes(account), quotaBytes };
    },
    uploadPhoto: async (token, key, bytes) => {
      const { account } = findEntry(token);
      if (bytes.length > MAX_PHOTO_BYTES || !hasJpegSignature(bytes))
        throw new BackendError('refused');
      if (account.photos[key]) return;
      if (getUsedBytes(account) + bytes.length > quotaBytes)
        throw new BackendError('quotaExceeded');
      account.photos[key] = bytes;
    },
    downloadPhoto: async (token, key) => {
      const bytes = findEntry(token).account.photos[key];
      if (!bytes) throw new BackendError('notFound');
      return bytes;
    },
    getFeed: async (day) => state.feedCards.filter(({ publishedAt }) => publishedAt <= day),
  };

  return {
    ...injectFaults(backend, () => faults),
    faults,
    state,
    /** Stands in for the sign-in page. */
    issueGrant: async (email: string): Promise<Grant> => {
      const code = crypto.randomUUID();
      emailsByGrantCode.set(code, email);
      return { code, codeVerifier: '', redirectUri: '' };
    },
  };
};

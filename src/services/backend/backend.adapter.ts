import {
  errorResponseSchema,
  feedSchema,
  MAX_PHOTO_BYTES,
  mediaStatusSchema,
  sessionSchema,
  syncResponseSchema,
} from '@third-pass/protocol';
import { BackendError, type Backend, type BackendErrorReason } from './backend';

const TIMEOUT_MS = 15_000;
/** For a page of records or a photo, on a weak signal. */
const TRANSFER_TIMEOUT_MS = 120_000;

const REASONS_BY_STATUS: Record<number, BackendErrorReason> = {
  400: 'refused',
  401: 'unauthorized',
  403: 'quotaExceeded',
  404: 'notFound',
  409: 'unknownCursor',
  413: 'refused',
  415: 'refused',
};

type Call = {
  token?: string;
  content?: { type: string; body: string | Uint8Array<ArrayBuffer> };
  timeoutMs?: number;
};

const toJsonContent = (value: unknown) => ({
  type: 'application/json',
  body: JSON.stringify(value),
});

const throwUnavailable = (cause: unknown): never => {
  throw new BackendError('unavailable', String(cause));
};

const readJson = (response: Response) => response.json().catch(throwUnavailable);

const toBackendError = async (response: Response) => {
  // A proxy's own error page is not JSON.
  const { data } = errorResponseSchema.safeParse(await response.json().catch(() => null));
  return new BackendError(
    REASONS_BY_STATUS[response.status] ?? 'unavailable',
    data?.message ?? `HTTP status ${response.status}`,
  );
};

export const createHttpBackend = (serverUrl: string): Backend => {
  const sendRequest = async (method: string, path: string, call: Call = {}) => {
    const { token, content, timeoutMs = TIMEOUT_MS } = call;
    const response = await fetch(`${serverUrl}${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(content && { 'content-type': content.type }),
      },
      body: content?.body,
      signal: AbortSignal.timeout(timeoutMs),
    }).catch(throwUnavailable);
    if (!response.ok) throw await toBackendError(response);
    return response;
  };

  return {
    createSession: async (grant) => {
      const call = { content: toJsonContent(grant) };
      return sessionSchema.parse(await sendRequest('POST', '/auth/session', call).then(readJson));
    },
    revokeSession: async (token) => {
      await sendRequest('POST', '/auth/signout', { token });
    },
    deleteAccount: async (token) => {
      await sendRequest('DELETE', '/account', { token });
    },
    exchangeChanges: async (token, request) => {
      const call = { token, content: toJsonContent(request), timeoutMs: TRANSFER_TIMEOUT_MS };
      return syncResponseSchema.parse(await sendRequest('POST', '/sync', call).then(readJson));
    },
    getMediaStatus: async (token) =>
      mediaStatusSchema.parse(await sendRequest('GET', '/media', { token }).then(readJson)),
    uploadPhoto: async (token, key, body) => {
      // The server closes the connection with its 413, which mid-upload can read as a network failure.
      if (body.length > MAX_PHOTO_BYTES)
        throw new BackendError('refused', `Photo ${key} exceeds ${MAX_PHOTO_BYTES} bytes`);
      const call = { token, content: { type: 'image/jpeg', body }, timeoutMs: TRANSFER_TIMEOUT_MS };
      await sendRequest('POST', `/media?key=${key}`, call);
    },
    downloadPhoto: async (token, key) => {
      const call = { token, timeoutMs: TRANSFER_TIMEOUT_MS };
      const response = await sendRequest('GET', `/media/${key}`, call);
      return new Uint8Array(await response.arrayBuffer().catch(throwUnavailable));
    },
    getFeed: async (day) =>
      feedSchema.parse(await sendRequest('GET', `/feed?day=${day}`).then(readJson)),
  };
};

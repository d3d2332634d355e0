import type {
  FeedCard,
  Grant,
  MediaStatus,
  Session,
  SyncRequest,
  SyncResponse,
} from '@third-pass/protocol';

export type BackendErrorReason =
  /** No connection, a timeout, or a server that is failing or busy. A retry may succeed. */
  | 'unavailable'
  | 'unauthorized'
  | 'notFound'
  /** The server has lost writes that the cursor covers. */
  | 'unknownCursor'
  | 'quotaExceeded'
  | 'refused';

export class BackendError extends Error {
  override name = 'BackendError';

  constructor(
    readonly reason: BackendErrorReason,
    message: string = reason,
  ) {
    super(message);
  }
}

export const hasReason = (error: unknown, reason: BackendErrorReason): error is Error =>
  error instanceof BackendError && error.reason === reason;

/** The app's own API. A call that fails or is refused rejects with a `BackendError`. */
export type Backend = {
  createSession(grant: Grant): Promise<Session>;
  revokeSession(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
  exchangeChanges(token: string, request: SyncRequest): Promise<SyncResponse>;
  getMediaStatus(token: string): Promise<MediaStatus>;
  uploadPhoto(token: string, key: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  downloadPhoto(token: string, key: string): Promise<Uint8Array<ArrayBuffer>>;
  /** `day` is the phone's date as YYYY-MM-DD. */
  getFeed(day: string): Promise<FeedCard[]>;
};

import type { Preferences, Session } from '@third-pass/protocol';
import type { Core } from '../db/core';
import type { Backend } from '../services/backend/backend';
import type { PhotoFiles } from '../services/photo-files/photo-files';

export type SyncContext = {
  core: Core;
  backend: Backend;
  photoFiles: PhotoFiles;
  session: Session;
  /** Aborted when `session` ends. */
  signal: AbortSignal;
  getPreferences(): Preferences;
  setPreferences(preferences: Preferences): void;
  /** Called after each page of records is committed. */
  onPageApplied(hasChangedRecords: boolean): void;
  onPhotoDownloaded(): void;
};

/**
 * Makes one call for the session. After a sign-out the den may become another account's, so nothing
 * may then be sent, and a late reply may not be applied.
 */
export const callBackend = async <Result>(
  { backend, session, signal }: SyncContext,
  call: (backend: Backend, token: string) => Promise<Result>,
) => {
  // React Native's AbortSignal has no throwIfAborted.
  const throwIfAborted = () => {
    if (signal.aborted) throw new Error('The session ended during a sync');
  };
  throwIfAborted();
  const result = await call(backend, session.token);
  throwIfAborted();
  return result;
};

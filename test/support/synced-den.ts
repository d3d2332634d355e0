import { injectFaults } from '../../dev/stand-ins/faulty-backend';
import { readRecord } from '../../src/db/records';
import { getSyncSummary } from '../../src/db/sync';
import { syncAccount } from '../../src/sync';
import { createMemoryPhotoFiles } from './memory-storage';
import { UNSET_PREFERENCES } from './sync-builders';
import { createTestDen } from './test-den';

/**
 * A test den that is signed in to `host` as `email`, and syncs when the test says so. `sync` takes
 * the faults of its backend calls, in order.
 */
export const createSyncedDen = async (host, email, options?) => {
  const session = await host.backend.createSession(await host.issueGrant(email));
  const den = {
    ...(await createTestDen(options)),
    backend: { ...host.backend },
    photoFiles: createMemoryPhotoFiles(),
    preferences: UNSET_PREFERENCES,
    sync: (faults = [], overrides = {}) => {
      const remainingFaults = [...faults];
      return syncAccount({
        core: den,
        backend: injectFaults(den.backend, () => remainingFaults.shift() ?? {}),
        photoFiles: den.photoFiles,
        session,
        signal: new AbortController().signal,
        getPreferences: () => den.preferences,
        setPreferences: (preferences) => Object.assign(den, { preferences }),
        onPageApplied: () => {},
        onPhotoDownloaded: () => {},
        ...overrides,
      });
    },
    getSummary: () => den.runQuery(getSyncSummary, den.preferences.updatedAt),
    readRecord: (kind, { id }) => den.runQuery((context) => readRecord(context, kind, id)),
  };
  return den;
};

export const syncInOrder = async (...dens) => {
  for (const den of dens) await den.sync();
};

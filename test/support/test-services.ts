import { randomUUID } from 'node:crypto';
import { createSeededRandom } from '../../dev/sample-data/seeded-random';
import { openBetterSqliteDriver } from '../../dev/stand-ins/better-sqlite-driver';
import { createBillingStandIn } from '../../dev/stand-ins/billing';
import { createDevice } from '../../dev/stand-ins/device';
import { connectToDevice } from '../../dev/stand-ins/faulty-backend';
import { openFaultyDatabase } from '../../dev/stand-ins/faulty-database';
import { createMemoryBackend } from '../../dev/stand-ins/memory-backend';
import { createNotificationsStandIn } from '../../dev/stand-ins/notifications';
import { createPhotoLibraryStandIn } from '../../dev/stand-ins/photo-library';
import { createSystemStandIn } from '../../dev/stand-ins/system';
import {
  createMemoryKeyValue,
  createMemoryPhotoFiles,
  createMemorySecureStore,
} from './memory-storage';
import { createTestClock } from './test-clock';

/** A simulated phone. Its storage outlives a closed store, so opening another one is a restart. */
export const createTestServices = (deviceState = {}, overrides = {}) => {
  const device = createDevice(deviceState);
  const driver = openBetterSqliteDriver();
  return {
    device,
    driver,
    serverUrl: 'http://localhost:8787',
    clock: createTestClock(),
    createId: randomUUID,
    getRandom: createSeededRandom(1),
    openDatabase: () =>
      openFaultyDatabase(device, async () => ({ ...driver, close: async () => {} })),
    loadSkia: async () => {},
    backend: connectToDevice(createMemoryBackend(), device),
    billing: createBillingStandIn(device),
    clipboard: { copyText: jest.fn(async () => {}) },
    documents: { pickDocument: jest.fn(async () => null) },
    keyValue: createMemoryKeyValue(),
    notifications: createNotificationsStandIn(device),
    photoFiles: createMemoryPhotoFiles(),
    photoLibrary: createPhotoLibraryStandIn(device),
    photoPicker: {
      pickPhoto: jest.fn(async () => ({ status: 'cancelled' })),
      getInterruptedPick: jest.fn(async () => ({ status: 'cancelled' })),
    },
    secureStore: createMemorySecureStore(),
    sharing: { shareFile: jest.fn(async () => {}) },
    signIn: { requestGrant: jest.fn(async () => null), addGrantListener: jest.fn(() => () => {}) },
    system: createSystemStandIn(device, {
      openUrl: jest.fn(async () => {}),
      addForegroundListener: () => () => {},
      logError: jest.fn(),
    }),
    TimePicker: () => null,
    WebPage: () => null,
    ...overrides,
  };
};

import { createMemoryBackend } from '../../../dev/stand-ins/memory-backend';
import {
  listUploadedNames,
  openAccountPhone,
  waitForSync,
} from '../../../test/support/account-phone';
import { createPhotoKey } from '../../../test/support/sync-builders';
import { MINUTE } from '../../../test/support/test-clock';
import { buildShaveInput } from '../../../test/support/test-den';
import { FIRST_RETRY_DELAY_MS } from '../../sync/sync-scheduler';
import { selectAccount } from '../account';
import { bladeEndpoints } from '../blades';
import { denEndpoints } from '../den';
import { photoEndpoints } from '../photos';
import { selectDefaultThreshold, setDefaultThreshold } from '../settings';
import { shaveEndpoints } from '../shaves';
import { selectSync, syncNow } from '.';

const EMAIL = 'shaver@example.com';

let backend, phone;

const openSignedInPhone = async () => {
  const opened = await openAccountPhone(backend, {
    tier: 'premium',
    notificationPermission: 'granted',
  });
  await opened.signInAs(EMAIL);
  return opened;
};

const syncPhoneNow = async (syncedPhone) => {
  await syncedPhone.dispatch(syncNow());
  await jest.advanceTimersByTimeAsync(1);
};

beforeEach(async () => {
  jest.useFakeTimers();
  backend = createMemoryBackend();
  phone = await openSignedInPhone();
});
afterEach(() => jest.useRealTimers());

test('a change syncs by itself', async () => {
  await phone.addItem('Tabac');
  await waitForSync();
  expect(listUploadedNames(backend, EMAIL)).toEqual(['Tabac']);
});

test('returning to the app syncs at once', async () => {
  phone.setOffline(true);
  await phone.addItem('Tabac');
  await waitForSync();
  phone.setOffline(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(listUploadedNames(backend, EMAIL)).toEqual(['Tabac']);
});

test('a slow server shows as syncing, and the den still works', async () => {
  backend.faults.delayMs = MINUTE;
  await syncPhoneNow(phone);
  await phone.addItem('Tabac');
  expect(phone.select(selectSync).isSyncing).toBe(true);
  expect(await phone.listItemNames()).toEqual(['Tabac']);
});

describe('while the server fails', () => {
  beforeEach(async () => {
    backend.faults.failure = 'unavailable';
    await phone.addItem('Tabac');
    await waitForSync();
    backend.faults.failure = undefined;
  });

  test('the change counts as waiting, and no error is logged', async () => {
    expect(phone.select(selectSync)).toMatchObject({ isSyncing: false, failure: 'unavailable' });
    expect((await phone.getSummary()).waitingCount).toBe(1);
    expect(phone.services.system.logError).not.toHaveBeenCalled();
  });

  test('a retry sends it', async () => {
    await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);
    expect(listUploadedNames(backend, EMAIL)).toEqual(['Tabac']);
    expect(phone.select(selectSync).failure).toBeNull();
  });

  test('the queue survives a restart', async () => {
    await phone.restartApp();
    expect(listUploadedNames(backend, EMAIL)).toEqual(['Tabac']);
  });
});

describe('after a 401', () => {
  beforeEach(async () => {
    backend.state.accounts[EMAIL].tokens = [];
    await phone.addItem('Tabac');
    await waitForSync();
  });

  test('the user is asked to sign in again, after a restart too', async () => {
    phone.setOffline(true);
    await phone.restartApp();
    expect(phone.select(selectAccount)).toEqual({ email: EMAIL, isExpired: true });
  });

  test('signing in again sends what was waiting', async () => {
    await phone.signInAs(EMAIL);
    expect(listUploadedNames(backend, EMAIL)).toEqual(['Tabac']);
  });
});

test('a database failure is logged, reported and retried', async () => {
  await phone.addItem('Tabac');
  phone.services.device.setState({ databaseFault: 'write' });
  await waitForSync();
  expect(phone.select(selectSync).failure).toBe('unexpected');
  expect(phone.services.system.logError).toHaveBeenCalled();

  phone.services.device.setState({ databaseFault: 'none' });
  await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);
  expect(listUploadedNames(backend, EMAIL)).toEqual(['Tabac']);
});

describe('the default threshold', () => {
  test('reaches a second phone, whose own default does not replace it', async () => {
    phone.dispatch(setDefaultThreshold(3));
    await waitForSync();
    expect((await openSignedInPhone()).select(selectDefaultThreshold)).toBe(3);
  });

  test('counts as waiting until it is sent', async () => {
    phone.dispatch(setDefaultThreshold(3));
    expect((await phone.getSummary()).waitingCount).toBe(1);
    await waitForSync();
    expect((await phone.getSummary()).waitingCount).toBe(0);
  });

  test('keeps a change made during a sync', async () => {
    backend.faults.delayMs = 100;
    await syncPhoneNow(phone);
    phone.dispatch(setDefaultThreshold(3));
    await waitForSync();
    expect(backend.state.accounts[EMAIL].preferences.defaultBladeThreshold).toBe(3);
  });
});

test('pulled records refresh the queries on screen', async () => {
  const otherPhone = await openSignedInPhone();
  await otherPhone.dispatch(denEndpoints.countItemsByCategory.initiate());
  await phone.addItem('Tabac');
  await waitForSync();
  await syncPhoneNow(otherPhone);
  expect(otherPhone.select(denEndpoints.countItemsByCategory.select()).data).toEqual({ soap: 1 });
});

test('a downloaded photo replaces its placeholder', async () => {
  const imageKey = createPhotoKey();
  const otherPhone = await openSignedInPhone();
  await otherPhone.dispatch(photoEndpoints.getPhotoUri.initiate(imageKey));
  await phone.services.photoFiles.writePhoto(imageKey, new Uint8Array([0xff, 0xd8]));
  await phone.addItem('Tabac', 'soap', { imageKey });
  await waitForSync();
  await syncPhoneNow(otherPhone);
  expect(otherPhone.select(photoEndpoints.getPhotoUri.select(imageKey)).data).toContain(imageKey);
});

test('a sync that brings a blade to its threshold makes it due without a notification', async () => {
  const razor = await phone.addItem('R', 'razor');
  const blade = await phone.addItem('A', 'blade', { bladeThreshold: 1 });
  const loadInput = { razorId: razor.id, bladeId: blade.id };
  const { result } = await phone.callEndpoint(bladeEndpoints.loadBlade, loadInput);
  await waitForSync();
  const otherPhone = await openSignedInPhone();

  const shaveInput = buildShaveInput([razor], { blade: { kind: 'load', loadId: result.load.id } });
  await phone.callEndpoint(shaveEndpoints.logShave, shaveInput);
  await waitForSync();
  await syncPhoneNow(otherPhone);

  const { blades } = await otherPhone.callEndpoint(shaveEndpoints.getHome);
  expect(blades).toMatchObject({ due: [{ razor: { name: 'R' } }], recent: [{ uses: 1 }] });
  expect(phone.services.device.getState().notifications).toHaveLength(1);
  expect(otherPhone.services.device.getState().notifications).toEqual([]);
});

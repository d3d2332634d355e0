import { generateSampleRecords } from '../../../dev/sample-data/generate-records';
import { seedRecords } from '../../../dev/sample-data/seed-records';
import { createMemoryBackend } from '../../../dev/stand-ins/memory-backend';
import {
  listUploadedNames,
  openAccountPhone,
  waitForSync,
} from '../../../test/support/account-phone';
import {
  buildItemChange,
  buildSyncRequest,
  createPhotoKey,
} from '../../../test/support/sync-builders';
import { BackendError } from '../../services/backend/backend';
import { selectDefaultThreshold, setDefaultThreshold } from '../settings';
import { mergeDenIntoAccount, replaceDenWithAccount, syncNow } from '../sync';
import { deleteAccount, selectIsSignedIn, signOut } from '.';

const FIRST = 'first@example.com';
const SECOND = 'second@example.com';

let backend, phone;

const switchAccount = async (email) => {
  await phone.dispatch(signOut());
  await phone.signInAs(email);
};
const dispatchAndSync = async (action) => {
  await phone.dispatch(action);
  await waitForSync();
};

beforeEach(async () => {
  jest.useFakeTimers();
  backend = createMemoryBackend();
  const otherPhone = await openAccountPhone(backend);
  await otherPhone.addItem('Second soap');
  await otherPhone.signInAs(SECOND);

  phone = await openAccountPhone(backend);
  await phone.addItem('First soap');
  phone.dispatch(setDefaultThreshold(9));
  await phone.signInAs(FIRST);
});
afterEach(() => jest.useRealTimers());

test('nothing syncs either way until the user has chosen, whatever else they do', async () => {
  await switchAccount(SECOND);
  await phone.addItem('Later soap');
  await dispatchAndSync(syncNow());
  await phone.restartApp();

  expect(listUploadedNames(backend, SECOND)).toEqual(['Second soap']);
  expect(backend.state.accounts[SECOND].preferences.defaultBladeThreshold).toBe(5);
  expect(await phone.listItemNames()).toEqual(['First soap', 'Later soap']);
  expect((await phone.getSummary()).ownerEmail).toBe(FIRST);
});

test("a deleted account's den is not uploaded to the next account either", async () => {
  await phone.dispatch(deleteAccount());
  await phone.signInAs(SECOND);
  expect(listUploadedNames(backend, SECOND)).toEqual(['Second soap']);
});

test('going back to the first account resumes without a question', async () => {
  await switchAccount(SECOND);
  await phone.addItem('Later soap');
  await switchAccount(FIRST);
  expect(listUploadedNames(backend, FIRST)).toEqual(['First soap', 'Later soap']);
});

test('merging joins the two dens', async () => {
  await switchAccount(SECOND);
  await dispatchAndSync(mergeDenIntoAccount(SECOND));
  expect(listUploadedNames(backend, SECOND)).toEqual(['First soap', 'Second soap']);
  expect(await phone.listItemNames()).toEqual(['First soap', 'Second soap']);
});

describe('replacing', () => {
  test("shows only the second account's den and threshold", async () => {
    await switchAccount(SECOND);
    await dispatchAndSync(replaceDenWithAccount(SECOND));
    expect(await phone.listItemNames()).toEqual(['Second soap']);
    expect(phone.select(selectDefaultThreshold)).toBe(5);
  });

  test('changes neither account on the server', async () => {
    await switchAccount(SECOND);
    await dispatchAndSync(replaceDenWithAccount(SECOND));
    expect(listUploadedNames(backend, FIRST)).toEqual(['First soap']);
    expect(listUploadedNames(backend, SECOND)).toEqual(['Second soap']);
  });

  test('leaves no row or photo of the first den', async () => {
    const { driver, photoFiles } = phone.services;
    await switchAccount('new@example.com');
    await phone.dispatch((_dispatch, _getState, { core }) =>
      core.runAction(seedRecords, generateSampleRecords('small')),
    );
    await photoFiles.writePhoto(createPhotoKey(), new Uint8Array(1));
    await dispatchAndSync(replaceDenWithAccount('new@example.com'));

    const runSql = (statement) => driver.executeStatement(statement, []);
    const nonEmptyTables = [];
    for (const [table] of await runSql("select name from sqlite_schema where type = 'table'")) {
      if ((await runSql(`select 1 from ${table}`)).length > 0) nonEmptyTables.push(table);
    }
    expect(nonEmptyTables).toEqual(['sync_state']);
    expect(await photoFiles.listPhotoKeys()).toEqual([]);
  });
});

describe("the first account's late reply", () => {
  let reply;

  beforeEach(async () => {
    jest
      .spyOn(phone.services.backend, 'exchangeChanges')
      .mockImplementationOnce(
        () => new Promise((resolve, reject) => (reply = { resolve, reject })),
      );
    await dispatchAndSync(syncNow());
    await switchAccount(SECOND);
    await dispatchAndSync(replaceDenWithAccount(SECOND));
  });

  test('is not applied', async () => {
    reply.resolve({ ...buildSyncRequest([buildItemChange()]), hasMore: false, refusals: [] });
    await waitForSync();
    expect(await phone.listItemNames()).toEqual(['Second soap']);
  });

  test('does not sign the second account out when it is a 401', async () => {
    reply.reject(new BackendError('unauthorized'));
    await waitForSync();
    expect(phone.select(selectIsSignedIn)).toBe(true);
  });
});

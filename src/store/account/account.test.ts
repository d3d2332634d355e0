import { createMemoryBackend } from '../../../dev/stand-ins/memory-backend';
import {
  listUploadedNames,
  openAccountPhone,
  waitForSync,
} from '../../../test/support/account-phone';
import { selectToast } from '../toasts';
import { SESSION_KEY } from './session';
import { deleteAccount, selectAccount, selectIsSignedIn, signIn, signOut, storedAccount } from '.';

const EMAIL = 'shaver@example.com';

let backend, phone;

const readStoredSession = () => phone.services.secureStore.getItem(SESSION_KEY);

beforeEach(async () => {
  jest.useFakeTimers();
  backend = createMemoryBackend();
  phone = await openAccountPhone(backend);
  await phone.addItem('Tabac');
});
afterEach(() => jest.useRealTimers());

test('signed out, the app makes no sync call', async () => {
  const exchangeChanges = jest.spyOn(phone.services.backend, 'exchangeChanges');
  await waitForSync();
  await phone.restartApp();
  expect(exchangeChanges).not.toHaveBeenCalled();
});

describe('signing in', () => {
  test('uploads what was logged signed out', async () => {
    expect(await phone.signInAs(EMAIL)).toBe(true);
    expect(listUploadedNames(backend, EMAIL)).toEqual(['Tabac']);
  });

  test('keeps the token in the secure store alone', async () => {
    const setValue = jest.spyOn(phone.services.keyValue, 'set');
    await phone.signInAs(EMAIL);
    const [token] = backend.state.accounts[EMAIL].tokens;
    expect(await readStoredSession()).toContain(token);
    expect(JSON.stringify([setValue.mock.calls, phone.select((state) => state)])).not.toContain(
      token,
    );
  });

  test('changes nothing when the user leaves the page', async () => {
    expect(await phone.dispatch(signIn())).toBe(false);
    expect(phone.select(selectToast)).toBeNull();
  });

  test('says so when the server cannot be reached', async () => {
    phone.setOffline(true);
    expect(await phone.signInAs(EMAIL)).toBe(false);
    expect(phone.select(selectToast).message).toMatch('could not be reached');
  });

  test('completes when the redirect arrives as a link', async () => {
    const [onGrant] = phone.services.signIn.addGrantListener.mock.lastCall;
    await onGrant(await backend.issueGrant(EMAIL));
    expect(phone.select(selectIsSignedIn)).toBe(true);
  });
});

describe('signed in', () => {
  beforeEach(() => phone.signInAs(EMAIL));

  test("signing out revokes the token and keeps the phone's data", async () => {
    await phone.dispatch(signOut());
    expect(backend.state.accounts[EMAIL].tokens).toEqual([]);
    expect(await phone.listItemNames()).toEqual(['Tabac']);
  });

  test('signing out offline still removes the token', async () => {
    phone.setOffline(true);
    await phone.dispatch(signOut());
    expect([phone.select(selectAccount), await readStoredSession()]).toEqual([null, null]);
  });

  test('a reinstall does not take over the token in the keychain', async () => {
    storedAccount.remove(phone.services.keyValue);
    await phone.restartApp();
    expect([phone.select(selectAccount), await readStoredSession()]).toEqual([null, null]);
  });

  test('a phone restored without its token asks to sign in again', async () => {
    await phone.services.secureStore.removeItem(SESSION_KEY);
    await phone.restartApp();
    expect(phone.select(selectAccount).isExpired).toBe(true);
  });

  test("deleting the account signs out and keeps the phone's data", async () => {
    await phone.dispatch(deleteAccount());
    expect(backend.state.accounts).toEqual({});
    expect([phone.select(selectAccount), await readStoredSession()]).toEqual([null, null]);
    expect(await phone.listItemNames()).toEqual(['Tabac']);
  });

  test('deleting the account offline is refused, and the user stays signed in', async () => {
    phone.setOffline(true);
    await expect(phone.dispatch(deleteAccount())).rejects.toThrow('could not be reached');
    expect(phone.select(selectIsSignedIn)).toBe(true);
  });

  test('deleting the account with a revoked session asks to sign in again', async () => {
    backend.state.accounts[EMAIL].tokens = [];
    await expect(phone.dispatch(deleteAccount())).rejects.toThrow('Sign in again');
    expect(phone.select(selectAccount).isExpired).toBe(true);
  });
});

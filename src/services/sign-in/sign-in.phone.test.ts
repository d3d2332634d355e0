import { createHash } from 'node:crypto';
import { APP_REDIRECT_URI } from '@third-pass/protocol';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { createMemorySecureStore } from '../../../test/support/memory-storage';
import { createExpoSignIn } from './sign-in.adapter';

// expo-auth-session runs for real, over stand-ins for the browser and the native crypto module.
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.hash(algorithm, text, encoding),
  };
});

let secureStore, onGrant, onError;

const startApp = () => {
  const options = { serverUrl: 'https://api.example.com', redirectUri: APP_REDIRECT_URI };
  const signIn = createExpoSignIn({ ...options, secureStore });
  signIn.addGrantListener(onGrant, onError);
  return signIn;
};

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));
const getPageQuery = () =>
  Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);
const createRedirect = (state = getPageQuery().state) =>
  `${APP_REDIRECT_URI}?code=grant&state=${state}`;
const openLink = (url) => {
  Linking.addEventListener.mock.lastCall[1]({ url });
  return flushPromises();
};

beforeEach(() => {
  secureStore = createMemorySecureStore();
  onGrant = jest.fn();
  onError = jest.fn();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
  jest.spyOn(Linking, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  openAuthSessionAsync.mockImplementation(async () => ({ type: 'success', url: createRedirect() }));
});
afterEach(() => expect(onError).not.toHaveBeenCalled());

test("the page gets the S256 challenge of the grant's verifier", async () => {
  const grant = await startApp().requestGrant();
  expect(grant).toMatchObject({ code: 'grant', redirectUri: APP_REDIRECT_URI });
  expect(getPageQuery()).toEqual({
    client_id: 'third-pass',
    response_type: 'code',
    redirect_uri: APP_REDIRECT_URI,
    state: expect.any(String),
    code_challenge: createHash('sha256').update(grant.codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
});

test('a redirect with another state gives no grant', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url: createRedirect('other') });
  expect(await startApp().requestGrant()).toBeNull();
});

test('a redirect that arrives both as the result and as a link gives one grant', async () => {
  openAuthSessionAsync.mockImplementation(async () => {
    await openLink(createRedirect());
    return { type: 'success', url: createRedirect() };
  });
  expect(await startApp().requestGrant()).toMatchObject({ code: 'grant' });
  expect(onGrant).not.toHaveBeenCalled();
});

describe('after reopening the app has dismissed the prompt', () => {
  beforeEach(async () => {
    openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
    await startApp().requestGrant();
  });

  test('the redirect still signs in, once', async () => {
    await openLink(createRedirect());
    await openLink(createRedirect());
    expect(onGrant.mock.calls).toMatchObject([[{ code: 'grant' }]]);
  });

  test('the redirect signs in from a cold start', async () => {
    Linking.getInitialURL.mockResolvedValue(createRedirect());
    startApp();
    await flushPromises();
    expect(onGrant.mock.calls).toMatchObject([[{ code: 'grant' }]]);
  });

  test('a link with another state neither signs in nor cancels the request', async () => {
    await openLink(createRedirect('other'));
    expect(onGrant).not.toHaveBeenCalled();
    await openLink(createRedirect());
    expect(onGrant).toHaveBeenCalledTimes(1);
  });
});

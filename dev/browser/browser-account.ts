import { createHttpBackend } from '../../src/services/backend/backend.adapter';
import { resolveServerUrl } from '../../src/services/backend/server-url';
import type { SecureStore } from '../../src/services/secure-store/secure-store';
import { createExpoSignIn } from '../../src/services/sign-in/sign-in.adapter';
import { BROWSER_REDIRECT_PATH, getExportApiPort } from '../addresses';
import type { Device } from '../stand-ins/device';
import { connectToDevice } from '../stand-ins/faulty-backend';

const serverUrl = __DEV__
  ? resolveServerUrl(process.env.EXPO_PUBLIC_SERVER_URL, true)
  : `http://localhost:${getExportApiPort(Number(location.port))}`;

const secureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(`dev.secure.${key}`),
  setItem: async (key, value) => localStorage.setItem(`dev.secure.${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`dev.secure.${key}`),
};

/** The services that reach the API. Only the secure store is a stand-in. */
export const createAccountServices = (device: Device) => ({
  serverUrl,
  secureStore,
  backend: connectToDevice(createHttpBackend(serverUrl), device),
  signIn: createExpoSignIn({
    serverUrl,
    secureStore,
    redirectUri: `${location.origin}${BROWSER_REDIRECT_PATH}`,
  }),
});

import { createDevice } from '../stand-ins/device';

const STORAGE_KEY = 'dev.device';

/** The simulated phone, kept across reloads. */
export const browserDevice = createDevice(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'));

browserDevice.subscribe(() =>
  localStorage.setItem(STORAGE_KEY, JSON.stringify(browserDevice.getState())),
);

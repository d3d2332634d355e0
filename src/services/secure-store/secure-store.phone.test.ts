import nativeStore from 'expo-secure-store/build/ExpoSecureStore';
import { SESSION_KEY } from '../../store/account/session';
import { expoSecureStore } from './secure-store.adapter';

// Only the native module is replaced, so the library's own checks of keys and values run.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: async (key) => values.get(key) ?? null,
    setValueWithKeyAsync: jest.fn(async (value, key) => values.set(key, value)),
    deleteValueWithKeyAsync: async (key) => values.delete(key),
  };
});

test('a value is kept until it is removed', async () => {
  await expoSecureStore.setItem(SESSION_KEY, 'token');
  expect(await expoSecureStore.getItem(SESSION_KEY)).toBe('token');
  await expoSecureStore.removeItem(SESSION_KEY);
  expect(await expoSecureStore.getItem(SESSION_KEY)).toBeNull();
});

test('a value is stored for this device only', async () => {
  await expoSecureStore.setItem(SESSION_KEY, 'token');
  expect(nativeStore.setValueWithKeyAsync).toHaveBeenLastCalledWith('token', SESSION_KEY, {
    keychainAccessible: 1,
  });
});

import { AppState, Linking } from 'react-native';
import { nativeSystem } from './system.adapter';

test('only a change to the active state is a return to the app', () => {
  const listener = jest.fn();
  nativeSystem.addForegroundListener(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;
  for (const state of ['inactive', 'background', 'active']) emitChange(state);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('unsubscribing removes the AppState listener', () => {
  const unsubscribe = nativeSystem.addForegroundListener(jest.fn());
  unsubscribe();
  expect(AppState.addEventListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
});

test('a link that no app handles is an error', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));
  await expect(nativeSystem.openUrl('https://example.test')).rejects.toThrow('No activity found');
});

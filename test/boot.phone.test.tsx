import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { mmkvStore } from '../src/services/key-value/key-value.adapter';
import { nativeModules } from './support/native-modules';

jest.mock('../global.css', () => ({}));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
// Loaded after the spy, and outside the test so that a cold transform cannot exceed its timeout.
jest.requireActual('../index');

test('index.ts boots offline on the real adapters and reads the subscription', async () => {
  jest.useFakeTimers();
  const logError = jest.spyOn(console, 'error');
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  nativeModules.StoreBilling.listPurchases.mockResolvedValue([
    { token: '1', productIds: ['app.thirdpass.premium'], state: 'purchased', isAcknowledged: true },
  ]);
  mmkvStore.set('settings', JSON.stringify({ hasOnboarded: true }));

  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  render(<RootComponent />);

  fireEvent.press(await screen.findByRole('button', { name: 'Settings' }));
  expect(await screen.findByRole('button', { name: 'Subscription: Premium' })).toBeVisible();
  expect(logError).not.toHaveBeenCalled();
});

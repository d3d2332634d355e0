import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { App } from '../../src/app/App';
import { createTestServices } from './test-services';

/** Renders the whole app on a simulated phone, past onboarding, and returns its services. */
export const renderApp = async (deviceState = {}) => {
  // RTK Query's cache timers would otherwise outlive the test.
  jest.useFakeTimers();
  const services = createTestServices({ notificationPermission: 'granted', ...deviceState });
  services.keyValue.set('settings', JSON.stringify({ hasOnboarded: true }));
  render(<App services={services} />);
  await findButton('Settings');
  return services;
};

const findEnabledControl = (role, name) => screen.findByRole(role, { name, disabled: false });

export const findButton = (name) => findEnabledControl('button', name);

export const queryHeading = (name) => screen.queryByRole('heading', { name });

export const tapControl = async (role, name) => {
  const control = await findEnabledControl(role, name);
  // The handler's promise is not returned, because it can stay pending until a sheet closes.
  await act(async () => {
    fireEvent.press(control);
  });
};

export const tapButton = (name) => tapControl('button', name);

export const pressAndroidBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

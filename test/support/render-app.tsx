import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { App } from '../../src/app/App';
import { createTestServices } from './test-services';

/** Renders the whole app on a simulated phone, past onboarding, and returns its services. */
export const renderApp = async (deviceState = {}) => {
  const services = createTestServices({ notificationPermission: 'granted', ...deviceState });
  services.keyValue.set('settings', JSON.stringify({ hasOnboarded: true }));
  render(<App services={services} />);
  await findButton('Settings');
  return services;
};

export const findButton = (name) => screen.findByRole('button', { name });

export const queryHeading = (name) => screen.queryByRole('heading', { name });

export const tapControl = async (role, name) => {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
};

export const tapButton = (name) => tapControl('button', name);

export const pressAndroidBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

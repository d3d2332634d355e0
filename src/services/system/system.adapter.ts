import { AppState, Linking } from 'react-native';
import type { System } from './system';

export const nativeSystem: System = {
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  addForegroundListener: (listener) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
  logError: (error) => console.error(error),
};

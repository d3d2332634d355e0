import { Platform } from 'react-native';

/** The store that bills this phone, and its page for changing or cancelling a subscription. */
export const APP_STORE =
  Platform.OS === 'android'
    ? { name: 'Google Play', manageUrl: 'https://play.google.com/store/account/subscriptions' }
    : { name: 'the App Store', manageUrl: 'https://apps.apple.com/account/subscriptions' };

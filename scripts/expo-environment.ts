/** Keeps Expo's commands off the network: no account, telemetry or DevTools download. */
export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

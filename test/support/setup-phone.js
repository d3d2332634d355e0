jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// react-native-mmkv switches to its own in-memory mock under Jest, but still imports Nitro.
jest.mock('react-native-nitro-modules', () => ({}));

Object.assign(globalThis.expo.modules, require('./native-modules').nativeModules);

// Libraries look these up at import, and throw if one is missing.
Object.assign(require('react-native').NativeModules, {
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: { open: jest.fn() },
  RNCWebViewModule: {},
});

// jest-expo simulates Expo Go, in which this app cannot run.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

// In development builds, expo-sqlite connects to Metro's inspector.
jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener: () => {} }),
}));

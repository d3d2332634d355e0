import { execFileSync } from 'node:child_process';
import { EXPO_ENVIRONMENT } from '../scripts/expo-environment';

let ios;
let android;

// Introspection runs the config plugins of `expo prebuild` without writing the native projects.
beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: EXPO_ENVIRONMENT,
  });
  ({ ios, android } = JSON.parse(output)._internal.modResults);
});

test('iOS has our own text for the camera and the photo library, and no other permission', () => {
  const entries = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  const ownText = expect.stringMatching(/^Third Pass /);
  expect(Object.fromEntries(entries)).toEqual({
    NSCameraUsageDescription: ownText,
    NSPhotoLibraryAddUsageDescription: ownText,
    NSPhotoLibraryUsageDescription: ownText,
  });
});

test('iOS has no push entitlement', () => {
  expect(ios.entitlements).toEqual({});
});

test("Android's app manifest asks only for the network and for saving photos", () => {
  const names = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  expect(names.sort()).toEqual([
    'android.permission.INTERNET',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test("Android uses our backup rules, not the secure store's", () => {
  expect(android.manifest.manifest.application[0].$).toMatchObject({
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

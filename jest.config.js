const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_PACKAGES = 'immer|@reduxjs|react-redux|@shopify/flash-list';
const modulePathIgnorePatterns = ['<rootDir>/dist', '<rootDir>/dev/dist'];

const createPhoneProject = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  modulePathIgnorePatterns,
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setup-phone.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup-testing-library.js'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
  ),
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts', '!**/*.phone.test.ts'],
      modulePathIgnorePatterns,
      transform: {
        '\\.ts$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: ['@babel/plugin-transform-modules-commonjs'],
          },
        ],
      },
    },
    createPhoneProject('ios', ['**/*.test.tsx', '**/*.phone.test.ts', '!**/*.android.test.tsx']),
    createPhoneProject('android', ['**/*.phone.test.ts?(x)', '**/*.android.test.tsx']),
  ],
};

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**'];

const DEV_CODE = {
  regex: '^[./]+/(dev|test|e2e|bench)/|^@third-pass/dev',
  message: 'Shipped code must work with dev/ and test/ deleted.',
};
const REAL_ADAPTERS = {
  regex: '\\.adapter$',
  message: 'Only entries import real adapters. Take the service from `Services`.',
};
const UI_LIBRARIES = {
  regex: '^(react|expo|@react|@expo|@shopify|@reduxjs|nativewind)',
  message: 'This layer is UI-free.',
};
const SQL_LIBRARY = { regex: '^drizzle-orm', message: 'SQL belongs in src/db.' };

const forbidLayers = (layers, allowTypeImports = false) => ({
  regex: `^(\\.\\./)+(${layers.join('|')})(/|$)`,
  allowTypeImports,
  message: 'Imports run one way: screens -> store -> db -> domain.',
});

const restrictImports = (files, patterns) => ({
  files,
  ignores: TEST_FILES,
  rules: {
    '@typescript-eslint/no-restricted-imports': ['error', { patterns: [DEV_CODE, ...patterns] }],
  },
});

const UI_LAYERS = ['app', 'screens', 'components', 'hooks'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'playwright-report', 'test-results']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      // tsc reports these, and they parse every imported package a second time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'e2e/**'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['index.ts', 'modules/**/*.ts', 'src/services/**/*.{ts,tsx}'], []),
  restrictImports(['{server,protocol}/**/*.ts'], [forbidLayers(['src'])]),
  restrictImports(['src/app/**/*.{ts,tsx}'], [REAL_ADAPTERS, SQL_LIBRARY]),
  restrictImports(
    ['src/screens/**/*.{ts,tsx}'],
    [REAL_ADAPTERS, SQL_LIBRARY, forbidLayers(['app', 'db', 'sync'], true)],
  ),
  restrictImports(
    ['src/{components,hooks}/**/*.{ts,tsx}'],
    [REAL_ADAPTERS, SQL_LIBRARY, forbidLayers(['app', 'screens', 'db', 'sync'], true)],
  ),
  restrictImports(['src/store/**/*.ts'], [REAL_ADAPTERS, SQL_LIBRARY, forbidLayers(UI_LAYERS)]),
  restrictImports(
    ['src/{db,sync}/**/*.ts'],
    [REAL_ADAPTERS, UI_LIBRARIES, forbidLayers([...UI_LAYERS, 'store'])],
  ),
  restrictImports(
    ['src/{domain,utils,validation}/**/*.ts'],
    [UI_LIBRARIES, SQL_LIBRARY, forbidLayers([...UI_LAYERS, 'store', 'db', 'sync', 'services'])],
  ),
]);

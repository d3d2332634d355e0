import { assertShippable } from './assert-shippable';

const SOURCES = ['/index.ts', '/src/app/App.tsx', '/node_modules/library/dev/test/index.js'];

test('accepts the app and its libraries', () => {
  expect(() => assertShippable('ios', SOURCES)).not.toThrow();
});

test.each([
  '/dev/stand-ins/billing.ts',
  '/node_modules/@third-pass/dev/index.ts',
  '/test/support/builders.ts',
  '/src/sync/test/fake-server.ts',
  '/src/store/premium/premium.test.ts',
])('rejects %s', (source) => {
  expect(() => assertShippable('ios', [...SOURCES, source])).toThrow(source);
});

test('rejects paths in an unknown format', () => {
  expect(() => assertShippable('ios', ['index.ts', 'dev/index.ts'])).toThrow('does not list');
});

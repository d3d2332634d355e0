import { isNewerVersion } from './versions';

test('the later updatedAt wins whatever the content', () => {
  expect(isNewerVersion({ updatedAt: 2, name: 'A' }, { updatedAt: 1, name: 'B' })).toBe(true);
  expect(isNewerVersion({ updatedAt: 1, name: 'B' }, { updatedAt: 2, name: 'A' })).toBe(false);
});

test('a tie has exactly one winner', () => {
  expect(isNewerVersion({ updatedAt: 1, name: 'B' }, { updatedAt: 1, name: 'A' })).toBe(true);
  expect(isNewerVersion({ updatedAt: 1, name: 'A' }, { updatedAt: 1, name: 'B' })).toBe(false);
});

test('versions that differ only in key order are equal', () => {
  const first = { updatedAt: 1, items: [{ itemId: 'a', slot: 'razor' }] };
  const second = { items: [{ slot: 'razor', itemId: 'a' }], updatedAt: 1 };
  expect([isNewerVersion(first, second), isNewerVersion(second, first)]).toEqual([false, false]);
});

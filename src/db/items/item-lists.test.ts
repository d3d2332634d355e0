import { DAY, START_INSTANT } from '../../../test/support/test-clock';
import { createTestCore } from '../../../test/support/test-core';
import { listSuggestions } from './item-detail';
import { listItems, listRecentItems } from './item-lists';
import { saveItem } from './save-item';

let core;

beforeEach(async () => {
  core = await createTestCore();
  const razor = await core.seedItem('razor', 'R41', { brand: 'Mühle', rating: 3, createdAt: 0 });
  const soap = await core.seedItem('soap', 'Seville', {
    rating: 5,
    notes: '100% tallow',
    createdAt: 0,
  });
  await core.seedItem('soap', 'Arlington', { brand: 'D.R. Harris', createdAt: 0 });
  await core.runAction(saveItem, { ...soap, tags: ['Bergamot'] });
  await core.seedShave([soap], { performedAt: START_INSTANT - DAY });
  await core.seedShave([razor]);
});

const listNames = async (filter) =>
  (await core.runQuery(listItems, { search: '', sort: 'name', limit: 30, ...filter })).map(
    ({ name }) => name,
  );

test.each([
  ['muhle', ['R41']],
  ['r41 MÜHLE', ['R41']],
  ['bergam', ['Seville']],
  ['tallow', ['Seville']],
  ['%', ['Seville']],
  ['_', []],
  ["'", []],
])('a search for %s finds %j', async (search, expected) => {
  expect(await listNames({ search })).toEqual(expected);
});

test.each([
  ['name', ['Arlington', 'R41', 'Seville']],
  ['rating', ['Seville', 'R41', 'Arlington']],
  ['lastUsed', ['R41', 'Seville', 'Arlington']],
])('sorting by %s gives %j', async (sort, expected) => {
  expect(await listNames({ sort })).toEqual(expected);
});

test('blades of a preferred format come first, and the others follow', async () => {
  await core.seedItem('blade', 'Astra');
  await core.seedItem('blade', 'Personna', { format: 'singleEdge' });
  expect(await listNames({ category: 'blade', preferredFormats: ['singleEdge'] })).toEqual([
    'Personna',
    'Astra',
  ]);
});

test('two items of one name are both marked', async () => {
  await core.seedItem('soap', 'seville');
  const soaps = await core.runQuery(listItems, {
    category: 'soap',
    search: '',
    sort: 'name',
    limit: 30,
  });
  expect(soaps.map(({ isDuplicate }) => isDuplicate)).toEqual([false, true, true]);
});

test('recent items are limited per category', async () => {
  expect(await core.runQuery(listRecentItems, 1)).toMatchObject([
    { name: 'R41' },
    { name: 'Seville' },
  ]);
});

test("the brands of the edited item's category are suggested first", async () => {
  await core.seedItem('blade', 'Green', { brand: 'Astra' });
  expect((await core.runQuery(listSuggestions, 'razor')).brand).toEqual(['Mühle', 'Astra']);
});

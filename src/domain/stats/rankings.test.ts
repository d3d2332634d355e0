import { rankBestRated, rankLeastUsed, rankMostUsed } from './rankings';

const buildFigures = (name, fields) => ({
  name,
  status: 'active',
  lastUsedDay: null,
  shaveCount: 0,
  ratedCount: 0,
  averageRating: null,
  ...fields,
});
const listNames = (items) => items.map(({ name }) => name);

test('most used orders by uses and leaves out unused items', () => {
  const items = [
    buildFigures('unused'),
    buildFigures('once', { shaveCount: 1 }),
    buildFigures('twice', { shaveCount: 2 }),
  ];
  expect(listNames(rankMostUsed(items))).toEqual(['twice', 'once']);
});

test('best rated orders by average, then by the number of rated shaves', () => {
  const items = [
    buildFigures('4 from 3', { averageRating: 4, ratedCount: 3 }),
    buildFigures('4 from 9', { averageRating: 4, ratedCount: 9 }),
    buildFigures('5 from 3', { averageRating: 5, ratedCount: 3 }),
  ];
  expect(listNames(rankBestRated(items))).toEqual(['5 from 3', '4 from 9', '4 from 3']);
});

test('best rated puts an average of 0 before an item without enough data', () => {
  const items = [
    buildFigures('no average', { ratedCount: 2 }),
    buildFigures('zero', { averageRating: 0, ratedCount: 3 }),
  ];
  expect(listNames(rankBestRated(items))).toEqual(['zero', 'no average']);
});

test('least used starts with never-used items, then those unused for longest', () => {
  const items = [
    buildFigures('in the period', { shaveCount: 1, lastUsedDay: '2027-01-01' }),
    buildFigures('2025', { lastUsedDay: '2025-06-01' }),
    buildFigures('2019', { lastUsedDay: '2019-06-01' }),
    buildFigures('never'),
  ];
  expect(listNames(rankLeastUsed(items))).toEqual(['never', '2019', '2025', 'in the period']);
});

test('least used leaves out archived items', () => {
  expect(rankLeastUsed([buildFigures('sold', { status: 'archived' })])).toEqual([]);
});

import { createSeededRandom } from '../../dev/sample-data/seeded-random';
import { groupBy } from '../utils/collections';
import { rollCombination } from './randomize';

const buildDrawable = (category, id, format = null) => ({ category, id, format });

const safetyRazor = buildDrawable('razor', 'safety', 'doubleEdge');
const gemRazor = buildDrawable('razor', 'gem', 'singleEdge');
const doubleEdge = buildDrawable('blade', 'de', 'doubleEdge');
const singleEdge = buildDrawable('blade', 'se', 'singleEdge');
const artistClub = buildDrawable('blade', 'ac', 'artistClub');
const blades = [doubleEdge, singleEdge, artistClub];
const soaps = ['a', 'b', 'c', 'd'].map((id) => buildDrawable('soap', id));

const buildRules = (items, overrides = {}) => ({
  candidates: groupBy(items, ({ category }) => category),
  locks: {},
  keptBlades: new Map(),
  getRandom: createSeededRandom(3),
  isLogged: async () => false,
  ...overrides,
});

/** How often each combination comes up in `rollCount` rolls. */
const tallyRolls = async (rules, rollCount = 200) => {
  const tally = {};
  for (let index = 0; index < rollCount; index += 1) {
    const key = (await rollCombination(rules)).items.map(({ id }) => id).join('+');
    tally[key] = (tally[key] ?? 0) + 1;
  }
  return tally;
};

const listOutcomes = async (items, overrides?) =>
  Object.keys(await tallyRolls(buildRules(items, overrides))).sort();

test('draws each combination about equally often', async () => {
  const counts = Object.values(
    await tallyRolls(buildRules([safetyRazor, gemRazor, ...soaps]), 8_000),
  );
  const chiSquare = counts.reduce((sum, count) => sum + (count - 1_000) ** 2 / 1_000, 0);
  expect(counts).toHaveLength(8);
  // The 99.9th percentile for 7 degrees of freedom.
  expect(chiSquare).toBeLessThan(24.3);
});

test('keeps a locked item', async () => {
  expect(await listOutcomes(soaps, { locks: { soap: soaps[2] } })).toEqual(['c']);
});

test('leaves a slot that is locked empty', async () => {
  expect(await listOutcomes([safetyRazor, ...soaps], { locks: { soap: null } })).toEqual([
    'safety',
  ]);
});

test('draws only razors that fit a locked blade', async () => {
  expect(await listOutcomes([safetyRazor, gemRazor], { locks: { blade: singleEdge } })).toEqual([
    'gem+se',
  ]);
});

test.each([
  ['doubleEdge', ['r+de']],
  ['shavette', ['r+ac', 'r+de']],
  ['straight', ['r']],
  ['injector', ['r']],
])('draws only the blades that fit a %s razor', async (format, expected) => {
  expect(await listOutcomes([buildDrawable('razor', 'r', format), ...blades])).toEqual(expected);
});

test('prefers combinations that were never logged', async () => {
  expect(await listOutcomes(soaps, { isLogged: async ([soap]) => soap.id < 'c' })).toEqual([
    'c',
    'd',
  ]);
});

test('accepts a repeat after 20 attempts', async () => {
  const isLogged = jest.fn(async () => true);
  expect((await rollCombination(buildRules(soaps, { isLogged }))).isRepeat).toBe(true);
  expect(isLogged).toHaveBeenCalledTimes(20);
});

import { createSeededRandom } from '../../../dev/sample-data/seeded-random';
import { buildUsePoints } from '../../../test/support/use-points';
import { findLastGoodUse } from './rating-drop';

const findInRatings = (ratingsByUse) => findLastGoodUse(buildUsePoints(ratingsByUse));
const repeatEach = (ratings, count = 3) => ratings.map((rating) => Array(count).fill(rating));

/** The results for 1,000 logs whose ratings scatter evenly within `spread` of `trueRatings`. */
const simulateLogs = (trueRatings, shavesPerUse, spread) => {
  const getRandom = createSeededRandom(1);
  const addNoise = (rating) => Math.round((rating + (getRandom() * 2 - 1) * spread) * 2) / 2;
  return Array.from({ length: 1_000 }, () =>
    findInRatings(repeatEach(trueRatings, shavesPerUse).map((ratings) => ratings.map(addNoise))),
  );
};

test('finds the use after which ratings fall and stay low', () => {
  expect(findInRatings(repeatEach([4, 4.5, 4.5, 4, 3.5, 3]))).toBe(4);
});

test('finds the start of a steepening decline', () => {
  expect(findInRatings(repeatEach([4.5, 4.5, 4.5, 3.5, 2], 10))).toBe(3);
});

test('finds the drop of a blade whose first use is rough', () => {
  expect(findInRatings(repeatEach([3.5, 5, 5, 3, 3]))).toBe(3);
});

test('accepts a full star with three shaves on each side', () => {
  expect(findInRatings(repeatEach([5, 4]))).toBe(1);
});

test('rejects half a star with three shaves on each side', () => {
  expect(findInRatings(repeatEach([5, 4.5]))).toBeNull();
});

test('accepts half a star once many shaves agree', () => {
  expect(findInRatings(repeatEach([5, 4.5], 12))).toBe(1);
});

test('rejects less than half a star, however many shaves agree', () => {
  const averageOf4point75 = repeatEach([5, 4.5], 500).flat();
  expect(findInRatings([Array(1_000).fill(5), averageOf4point75])).toBeNull();
});

test('rejects a difference that is small beside the scatter', () => {
  expect(
    findInRatings([
      [5, 2, 5],
      [1, 5, 2],
    ]),
  ).toBeNull();
});

test('rejects a dip that recovers', () => {
  expect(findInRatings(repeatEach([4.5, 4.5, 2, 4.5], 20))).toBeNull();
});

test('ignores a low use with only two rated shaves', () => {
  expect(findInRatings([...repeatEach([5, 5]), [0, 0]])).toBeNull();
});

test('ignores a recovery with only two rated shaves', () => {
  expect(findInRatings([...repeatEach([5, 5, 3]), [5, 5]])).toBe(2);
});

test('does not locate a drop that happens within a gap in the data', () => {
  expect(findInRatings([...repeatEach([5, 5, 5], 20), [], ...repeatEach([2, 2], 20)])).toBeNull();
});

test.each([
  ['no ratings', []],
  ['one use', [5]],
  ['level ratings', [4, 4, 4, 4]],
  ['rising ratings', [2, 3, 4, 5]],
])('finds nothing in %s', (_name, ratings) => {
  expect(findInRatings(repeatEach(ratings))).toBeNull();
});

describe.each([0.5, 1, 1.5])('with ratings that scatter by %s stars and never drop', (spread) => {
  test.each([
    [3, 3],
    [5, 3],
    [8, 5],
    [8, 30],
    [30, 3],
  ])('fires on under 3%% of logs of %i uses with %i shaves each', (useCount, shavesPerUse) => {
    const results = simulateLogs(Array(useCount).fill(3.5), shavesPerUse, spread);
    expect(results.filter((result) => result !== null).length).toBeLessThan(30);
  });
});

test('locates a one-star drop in over 95% of noisy logs of ten blades', () => {
  const results = simulateLogs([4, 4, 4, 4, 3, 2.5], 10, 0.75);
  expect(results.filter((result) => result === 4).length).toBeGreaterThan(950);
});

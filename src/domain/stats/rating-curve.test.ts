import fc from 'fast-check';
import { buildUsePoints } from '../../../test/support/use-points';
import { buildRatingCurve, MAX_RANGE_COUNT } from './rating-curve';
import { getAverageRating, poolRatings } from './ratings';

const listRanges = (ratingsByUse) => buildRatingCurve(buildUsePoints(ratingsByUse)).ranges;
const formatBounds = (ranges) =>
  ranges.map(({ firstUse, lastUse }) => `${firstUse}-${lastUse}`).join(' ');

test('keeps a range for each use of a short-lived blade', () => {
  expect(formatBounds(listRanges([[5, 4], [4], [], [3]]))).toBe('1-1 2-2 4-4');
});

test('merges 540 uses into ranges of equal size', () => {
  expect(formatBounds(listRanges(Array(540).fill([4])))).toBe(
    '1-68 69-136 137-204 205-272 273-340 341-408 409-476 477-540',
  );
});

test('keeps the common uses apart when one blade went far beyond them', () => {
  const ratingsByUse = [...Array(4).fill(Array(20).fill(4)), ...Array(11).fill([4])];
  expect(formatBounds(listRanges(ratingsByUse))).toBe('1-1 2-2 3-3 4-4 5-15');
});

test('weights the average of a merged range by shaves', () => {
  const [range] = listRanges([[1], [5, 5, 5], ...Array(10).fill([4])]);
  expect(getAverageRating(range)).toBe((1 + 5 + 5 + 5) / 4);
});

test('ends a range at the last good use', () => {
  const ratingsByUse = [...Array(7).fill([5, 5, 5]), ...Array(33).fill([3, 3, 3])];
  expect(formatBounds(listRanges(ratingsByUse).slice(0, 3))).toBe('1-5 6-7 8-12');
});

test('accounts for every rating within the maximum number of ranges', () => {
  const rating = fc.nat(10).map((halfStars) => halfStars / 2);
  fc.assert(
    fc.property(fc.array(fc.array(rating), { maxLength: 60, size: 'max' }), (ratingsByUse) => {
      const ranges = listRanges(ratingsByUse);
      expect(poolRatings(ranges)).toEqual(poolRatings(buildUsePoints(ratingsByUse)));
      expect(ranges.length).toBeLessThanOrEqual(MAX_RANGE_COUNT);
    }),
  );
});

test.each([
  [[4, 4], false],
  [[4, 4, 4], true],
])('with the ratings %j at each use, hasComparableUses is %s', (ratings, expected) => {
  expect(buildRatingCurve(buildUsePoints([ratings, ratings])).hasComparableUses).toBe(expected);
});

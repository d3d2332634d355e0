import { sumBy } from './sum-by';

/** An average of fewer rated shaves is "not enough data". */
export const MIN_RATED_SHAVES = 3;

/** Sums, unlike averages, can be pooled, and they yield both the mean and the variance. */
export type RatingTotals = { ratedCount: number; ratingSum: number; squaredRatingSum: number };

/** The rated shaves that one blade item gave at one use number. */
export type UsePoint = RatingTotals & { useNumber: number };

export const hasEnoughRatings = ({ ratedCount }: { ratedCount: number }) =>
  ratedCount >= MIN_RATED_SHAVES;

export const getAverageRating = ({ ratingSum, ratedCount }: RatingTotals) => ratingSum / ratedCount;

export const poolRatings = (totals: readonly RatingTotals[]): RatingTotals => ({
  ratedCount: sumBy(totals, 'ratedCount'),
  ratingSum: sumBy(totals, 'ratingSum'),
  squaredRatingSum: sumBy(totals, 'squaredRatingSum'),
});

import {
  getAverageRating,
  hasEnoughRatings,
  poolRatings,
  type RatingTotals,
  type UsePoint,
} from './ratings';

/** Half a star, the smallest step of a rating, less a margin for floating-point error. */
const MIN_DROP = 0.5 - 1e-9;
/** Stricter than the customary 2, because every use number is a candidate. */
const MIN_T_STATISTIC = 3;
/** A few identical ratings have no variance, which would make any difference significant. */
const MIN_STANDARD_DEVIATION = 0.4;

const getDrop = (before: RatingTotals, after: RatingTotals) =>
  getAverageRating(before) - getAverageRating(after);

const sumSquaredDeviations = ({ ratedCount, ratingSum, squaredRatingSum }: RatingTotals) =>
  squaredRatingSum - ratingSum ** 2 / ratedCount;

/** Student's two-sample t statistic, with pooled variance. */
const getTStatistic = (before: RatingTotals, after: RatingTotals) => {
  const degreesOfFreedom = before.ratedCount + after.ratedCount - 2;
  const variance = Math.max(
    (sumSquaredDeviations(before) + sumSquaredDeviations(after)) / degreesOfFreedom,
    MIN_STANDARD_DEVIATION ** 2,
  );
  const standardError = Math.sqrt(variance / before.ratedCount + variance / after.ratedCount);
  return getDrop(before, after) / standardError;
};

const isClearDropAfter = (candidate: UsePoint, points: readonly UsePoint[]) => {
  const laterPoints = points.filter(({ useNumber }) => useNumber > candidate.useNumber);
  // Across a gap in the data, the drop could be at any of the missing uses.
  if (laterPoints[0]?.useNumber !== candidate.useNumber + 1) return false;

  const before = poolRatings(points.filter(({ useNumber }) => useNumber <= candidate.useNumber));
  const after = poolRatings(laterPoints);
  const staysLower = laterPoints.every((point) => getDrop(before, point) >= MIN_DROP);
  const isCandidateHigher = getDrop(candidate, after) >= MIN_DROP;
  return staysLower && isCandidateHigher && getTStatistic(before, after) >= MIN_T_STATISTIC;
};

/**
 * The first use number after which ratings clearly drop, or null if there is none. `points` is in
 * order of use number; those without enough ratings are ignored.
 */
export const findLastGoodUse = (points: readonly UsePoint[]) => {
  const reliablePoints = points.filter(hasEnoughRatings);
  return reliablePoints.find((point) => isClearDropAfter(point, reliablePoints))?.useNumber ?? null;
};

import { findLastGoodUse } from './rating-drop';
import {
  hasEnoughRatings,
  MIN_RATED_SHAVES,
  poolRatings,
  type RatingTotals,
  type UsePoint,
} from './ratings';
import { sumBy } from './sum-by';

export const MAX_RANGE_COUNT = 10;
/** The drop and the last use can each cut one range short. */
const MAX_FULL_RANGE_COUNT = MAX_RANGE_COUNT - 2;

export type UseRange = RatingTotals & { firstUse: number; lastUse: number };

export type RatingCurve = {
  ratedCount: number;
  /** The use after which ratings clearly drop, if they do. No range spans it. */
  lastGoodUse: number | null;
  /** Whether at least two use numbers have enough ratings to be compared. */
  hasComparableUses: boolean;
  ranges: UseRange[];
};

/**
 * One range per use number. Past `MAX_RANGE_COUNT`, neighbours merge into ranges with about equal
 * numbers of rated shaves, which keeps the detail where the data is. `points` is in order of use.
 */
export const buildRatingCurve = (points: readonly UsePoint[]): RatingCurve => {
  const ratedCount = sumBy(points, 'ratedCount');
  const lastGoodUse = findLastGoodUse(points);
  const ratingsPerRange =
    points.length > MAX_RANGE_COUNT
      ? Math.max(ratedCount / MAX_FULL_RANGE_COUNT, MIN_RATED_SHAVES)
      : 1;

  const ranges: UseRange[] = [];
  for (const { useNumber, ...totals } of points) {
    const range = ranges.at(-1);
    if (range && range.ratedCount < ratingsPerRange && range.lastUse !== lastGoodUse)
      Object.assign(range, poolRatings([range, totals]), { lastUse: useNumber });
    else ranges.push({ ...totals, firstUse: useNumber, lastUse: useNumber });
  }
  const hasComparableUses = points.filter(hasEnoughRatings).length >= 2;
  return { ratedCount, lastGoodUse, hasComparableUses, ranges };
};

const sum = (values) => values.reduce((total, value) => total + value, 0);

/** `ratingsByUse[0]` holds the ratings of use 1. A use without ratings has no point. */
export const buildUsePoints = (ratingsByUse) =>
  ratingsByUse
    .map((ratings, index) => ({
      useNumber: index + 1,
      ratedCount: ratings.length,
      ratingSum: sum(ratings),
      squaredRatingSum: sum(ratings.map((rating) => rating ** 2)),
    }))
    .filter(({ ratedCount }) => ratedCount > 0);

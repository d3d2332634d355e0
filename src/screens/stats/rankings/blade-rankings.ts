import type { BladeLife, Pairing } from '../../../db/stats';
import { formatItemName } from '../../../domain/items';
import { MIN_RATED_SHAVES } from '../../../domain/stats/ratings';
import { formatCount, formatNumber, joinDetails, roundToTenth } from '../../../utils/format';
import { describeAverageRating, type Ranking } from './ranking';

export const BLADE_LIFE: Ranking<BladeLife> = {
  title: 'Blade life',
  emptyMessage: 'A blade counts here once you have used it and changed it for a fresh one.',
  describeEntry: ({ blade, averageUses, pieceCount, maxUses }, { first }) => ({
    itemId: blade.id,
    title: formatItemName(blade),
    detail: joinDetails(
      formatCount(pieceCount, 'blade'),
      pieceCount > 1 && `longest ${formatNumber(maxUses)}`,
    ),
    value: formatCount(roundToTenth(averageUses), 'use'),
    // A count can be corrected to 0.
    fraction: averageUses / Math.max(1, first.averageUses),
  }),
};

export const PAIRINGS: Ranking<Pairing> = {
  title: 'Pairings',
  emptyMessage: `Not enough data. Rate ${MIN_RATED_SHAVES} shaves with the same razor and blade.`,
  describeEntry: ({ razor, blade, ratedCount, averageRating }) => ({
    itemId: razor.id,
    title: formatItemName(razor),
    secondTitle: `with ${formatItemName(blade)}`,
    detail: formatCount(ratedCount, 'rated shave'),
    ...describeAverageRating(averageRating),
  }),
};

import type { ItemStatus } from '@third-pass/protocol';
import { compareStrings } from '../../utils/collections';
import type { LocalDay } from '../local-time';
import type { ScopedFilter, StatsFilter } from './filter';

export const ITEM_RANKING_NAMES = ['mostUsed', 'bestRated', 'leastUsed'] as const;

export type ItemRankingName = (typeof ITEM_RANKING_NAMES)[number];
export type ItemRankingRequest = ScopedFilter & { name: ItemRankingName };
export type BladeRankingRequest = { name: 'bladeLife' | 'pairings'; filter: StatsFilter };
export type RankingRequest = ItemRankingRequest | BladeRankingRequest;

export type ItemFigures = {
  status: ItemStatus;
  /** Over the whole log, whatever the filter, so null means never used. */
  lastUsedDay: LocalDay | null;
  shaveCount: number;
  ratedCount: number;
  /** Null under `MIN_RATED_SHAVES` rated shaves. */
  averageRating: number | null;
};

/** Sorts after an average of 0, which is a real rating. */
const NO_AVERAGE = -1;

// The sorts are stable, so tied items keep the order in which they were given.

export const rankMostUsed = <Item extends ItemFigures>(items: readonly Item[]) =>
  items.filter(({ shaveCount }) => shaveCount > 0).sort((a, b) => b.shaveCount - a.shaveCount);

export const rankBestRated = <Item extends ItemFigures>(items: readonly Item[]) =>
  [...items].sort(
    (a, b) =>
      (b.averageRating ?? NO_AVERAGE) - (a.averageRating ?? NO_AVERAGE) ||
      b.ratedCount - a.ratedCount ||
      b.shaveCount - a.shaveCount,
  );

/** Archived items are left out, since the user cannot shave with them. */
export const rankLeastUsed = <Item extends ItemFigures>(items: readonly Item[]) =>
  items
    .filter(({ status }) => status === 'active')
    .sort(
      (a, b) =>
        a.shaveCount - b.shaveCount || compareStrings(a.lastUsedDay ?? '', b.lastUsedDay ?? ''),
    );

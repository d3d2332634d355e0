import type { ItemStats } from '../../../db/stats';
import { CATEGORY_LABELS } from '../../../domain/categories';
import { formatItemName } from '../../../domain/items';
import {
  rankBestRated,
  rankLeastUsed,
  rankMostUsed,
  type ItemRankingName,
} from '../../../domain/stats/rankings';
import { formatCount, formatShortDay, joinDetails } from '../../../utils/format';
import { describeAverageRating, type Ranking } from './ranking';

type ItemRanking = Ranking<ItemStats> & { rankItems(items: readonly ItemStats[]): ItemStats[] };

const NO_ITEMS_MESSAGE = 'Nothing of this kind is in your den. Add it there to see it here.';

/** The category tells apart a soap and a splash of the same name. */
const describeItem = (item: ItemStats, detail?: string) => ({
  itemId: item.id,
  title: formatItemName(item),
  detail: joinDetails(
    CATEGORY_LABELS[item.category].singular,
    item.status === 'archived' && 'Archived',
    detail,
  ),
});

export const ITEM_RANKINGS: Record<ItemRankingName, ItemRanking> = {
  mostUsed: {
    title: 'Most used',
    emptyMessage: 'Nothing of this kind was used. Try a longer period or another area.',
    rankItems: rankMostUsed,
    describeEntry: (item, { first }) => ({
      ...describeItem(item),
      value: formatCount(item.shaveCount, 'use'),
      fraction: item.shaveCount / first.shaveCount,
    }),
  },
  bestRated: {
    title: 'Best rated',
    emptyMessage: NO_ITEMS_MESSAGE,
    rankItems: rankBestRated,
    describeEntry: (item) => ({
      ...describeItem(item, formatCount(item.ratedCount, 'rated shave')),
      ...describeAverageRating(item.averageRating),
    }),
  },
  leastUsed: {
    title: 'Least used',
    emptyMessage: NO_ITEMS_MESSAGE,
    rankItems: rankLeastUsed,
    describeEntry: (item, { today }) => ({
      ...describeItem(
        item,
        item.lastUsedDay ? `Last used ${formatShortDay(item.lastUsedDay, today)}` : 'Never used',
      ),
      value: formatCount(item.shaveCount, 'use'),
    }),
  },
};

import type { Category } from '@third-pass/protocol';
import { getCategoryNoun } from '../../domain/categories';
import { FREE_ITEMS_PER_CATEGORY, FREE_SHAVES, type Capability } from '../../domain/tier';
import { formatNumber } from '../../utils/format';

type LimitDescription = { art: Category; headline: string; explanation: string };

/** An import can overshoot a limit by more than one, and then the user needs the total. */
const describeTotal = (total: number, limit: number) =>
  total > limit + 1 ? ` This would make ${formatNumber(total)}.` : '';

/** What the upgrade sheet says about the limit that was met. `capability` is null from Settings. */
export const describeLimit = (capability: Capability | null): LimitDescription => {
  switch (capability?.name) {
    case 'addItems': {
      const items = getCategoryNoun(capability.category, 'plural');
      return {
        art: capability.category,
        headline: `Make room for more ${items}`,
        explanation: `The free plan holds ${FREE_ITEMS_PER_CATEGORY} ${items}, archived ones included.${describeTotal(capability.total, FREE_ITEMS_PER_CATEGORY)}`,
      };
    }
    case 'addShaves':
      return {
        art: 'razor',
        headline: 'Keep your log going',
        explanation: `The free plan holds ${FREE_SHAVES} shaves.${describeTotal(capability.total, FREE_SHAVES)}`,
      };
    case 'randomize':
      return {
        art: 'soap',
        headline: 'Roll an untried shave',
        explanation: 'Randomize is part of Premium.',
      };
    case 'stats':
      return {
        art: 'blade',
        headline: 'See what shaves you best',
        explanation: 'Stats are part of Premium.',
      };
    case 'itemImages':
      return {
        art: 'brush',
        headline: 'Show off your own gear',
        explanation: 'Photos of your gear are part of Premium.',
      };
    case 'groupSharing':
      return {
        art: 'splash',
        headline: 'Post your shave of the day',
        explanation: 'Sharing to groups is part of Premium.',
      };
    case undefined:
      return {
        art: 'razor',
        headline: 'Lift every limit',
        explanation: 'Your whole den, and every shave.',
      };
  }
};

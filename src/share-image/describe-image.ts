import { MAX_RATING } from '@third-pass/protocol';
import { formatItemName } from '../domain/items';
import type { SharedShave } from '../domain/post';
import { formatDate } from '../utils/format';

/** The image's text alternative. */
export const describeImage = ({ localDay, items, bladeUseNumber, rating }: SharedShave) =>
  [
    `Shave of the day, ${formatDate(localDay, 'MMMM d, yyyy')}`,
    items.map(formatItemName).join(', '),
    bladeUseNumber !== null && `Blade use ${bladeUseNumber}`,
    rating !== null && `Rated ${rating} of ${MAX_RATING}`,
  ]
    .filter(Boolean)
    .join('. ');

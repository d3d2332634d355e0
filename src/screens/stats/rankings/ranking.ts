import type { LocalDay } from '../../../domain/local-time';
import { formatAverage } from '../../../utils/format';

export type RowContent = {
  /** The item that the row opens. */
  itemId: string;
  title: string;
  secondTitle?: string;
  detail: string;
  /** Null reads "Not enough data". */
  value: string | null;
  /** For screen readers, where `value` alone lacks its unit. */
  spokenValue?: string;
  /** Drawn as stars. */
  rating?: number;
  /** Drawn as a meter, from 0 to 1. */
  fraction?: number;
};

export type Ranking<Entry> = {
  title: string;
  emptyMessage: string;
  /** `first` is the entry at the top of the ranking. */
  describeEntry(entry: Entry, context: { first: Entry; today: LocalDay }): RowContent;
};

export const describeAverageRating = (rating: number | null) => {
  if (rating === null) return { value: null };
  const value = formatAverage(rating);
  return { rating, value, spokenValue: `average rating ${value}` };
};

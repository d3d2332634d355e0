import type { UseRange } from '../../../domain/stats/rating-curve';
import { getAverageRating, hasEnoughRatings } from '../../../domain/stats/ratings';
import type { MonthCount, WeekCount, YearCount } from '../../../domain/stats/timeline';
import type { Color } from '../../../theme/tokens';
import { formatAverage, formatCount, formatDate } from '../../../utils/format';

export type Bar = {
  value: number;
  /** Above the bar. */
  valueLabel: string;
  /** Below the bar. */
  label: string;
  /** Replaces `label` where the chart is too narrow for it. It may have several lines. */
  narrowLabel: string;
  color: Color;
  /** This bar's part of the chart's text alternative. */
  description: string;
};

const toCountBar = (shaveCount: number, periodName: string) => ({
  value: shaveCount,
  valueLabel: String(shaveCount),
  color: 'mint' as const,
  description: `${periodName}: ${formatCount(shaveCount, 'shave')}`,
});

export const toWeekBar = ({ firstDay, lastDay, shaveCount }: WeekCount): Bar => {
  const days = [...new Set([firstDay, lastDay])].map((day) => formatDate(day, 'MMM d'));
  return {
    ...toCountBar(shaveCount, days.join(' to ')),
    label: formatDate(firstDay, 'MMM d'),
    narrowLabel: formatDate(firstDay, 'MMM d').replace(' ', '\n'),
  };
};

export const toMonthBar = ({ month, shaveCount }: MonthCount): Bar => ({
  ...toCountBar(shaveCount, formatDate(month, 'MMMM yyyy')),
  label: formatDate(month, 'MMM'),
  narrowLabel: formatDate(month, 'MMMMM'),
});

export const toYearBar = ({ year, shaveCount }: YearCount): Bar => ({
  ...toCountBar(shaveCount, String(year)),
  label: String(year),
  narrowLabel: `'${String(year).slice(-2)}`,
});

export const toUseBar = (range: UseRange, lastGoodUse: number | null): Bar => {
  const uses = [...new Set([range.firstUse, range.lastUse])];
  const value = getAverageRating(range);
  const useName = `${uses.length > 1 ? 'Uses' : 'Use'} ${uses.join(' to ')}`;
  const bar: Bar = {
    value,
    valueLabel: formatAverage(value),
    label: `#${uses.join('-')}`,
    narrowLabel: `#${uses.join('\n-')}`,
    color: lastGoodUse !== null && range.firstUse > lastGoodUse ? 'amber' : 'mint',
    description: `${useName}: ${formatAverage(value)} from ${formatCount(range.ratedCount, 'shave')}`,
  };
  if (hasEnoughRatings(range)) return bar;
  return {
    ...bar,
    valueLabel: `${bar.valueLabel}*`,
    color: 'edge',
    description: `${bar.description}, not enough data`,
  };
};

export const formatMonthRange = (months: readonly MonthCount[]) =>
  [...months.slice(0, 1), ...months.slice(-1)]
    .map(({ month }) => formatDate(month, 'MMM yyyy'))
    .join(' to ');

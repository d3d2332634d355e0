import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

export const formatNumber = (value: number) => NUMBER_FORMAT.format(value);

/** "1 use", "2,000 uses". */
export const formatCount = (count: number, singular: string, plural = `${singular}s`) =>
  `${formatNumber(count)} ${count === 1 ? singular : plural}`;

/** Formats a YYYY-MM-DD `day`, or a YYYY-MM month, with a date-fns `pattern`. */
export const formatDate = (day: string, pattern: string) => format(parseISO(day), pattern);

/** Within this many days, a month can only mean its latest occurrence. */
const MAX_DAYS_WITHOUT_YEAR = 300;

const countDaysAgo = (day: string, today: string) =>
  differenceInCalendarDays(parseISO(today), parseISO(day));

/** "Dec 28" for a recent day, else "Dec 28, 2024". */
export const formatShortDay = (day: string, today: string) =>
  formatDate(day, countDaysAgo(day, today) <= MAX_DAYS_WITHOUT_YEAR ? 'MMM d' : 'MMM d, yyyy');

/** "Today", "Yesterday", or the short day. */
export const formatRelativeDay = (day: string, today: string) =>
  ['Today', 'Yesterday'][countDaysAgo(day, today)] ?? formatShortDay(day, today);

/** Joins the parts that are present with a bullet. */
export const joinDetails = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' • ');

export const roundToTenth = (value: number) => Math.round(value * 10) / 10;

/** One decimal place. `toFixed` alone rounds 4.35 down, since its binary value is slightly less. */
export const formatAverage = (average: number) => roundToTenth(average).toFixed(1);

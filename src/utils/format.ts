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

/** "Jan 3" in the year of `today`, else "Jan 3, 2024". */
export const formatShortDay = (day: string, today: string) =>
  formatDate(day, day.slice(0, 4) === today.slice(0, 4) ? 'MMM d' : 'MMM d, yyyy');

/** "Today", "Yesterday", or the short day. */
export const formatRelativeDay = (day: string, today: string) => {
  const daysAgo = differenceInCalendarDays(parseISO(today), parseISO(day));
  return ['Today', 'Yesterday'][daysAgo] ?? formatShortDay(day, today);
};

/** Joins the parts that are present with a bullet. */
export const joinDetails = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' • ');

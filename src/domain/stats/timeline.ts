import { monthsInYear } from 'date-fns/constants';
import { createRange } from '../../utils/collections';
import {
  getLastDayOfWeek,
  shiftDay,
  shiftMonth,
  toMonth,
  toYear,
  type LocalMonth,
  type LocalDay,
} from '../local-time';
import { getFirstDay, type StatsFilter } from './filter';
import { sumBy } from './sum-by';

/** A younger log is padded with earlier months, so that its chart is not a single bar. */
const MIN_MONTH_COUNT = 6;
const MAX_MONTH_COUNT = 12;

/** `date` is a day or a month. */
export type DateCount = { date: string; shaveCount: number };
export type WeekCount = { firstDay: LocalDay; lastDay: LocalDay; shaveCount: number };
export type MonthCount = { month: LocalMonth; shaveCount: number };
export type YearCount = { year: number; shaveCount: number; months: MonthCount[] };

export type Timeline =
  | { unit: 'week'; weeks: WeekCount[] }
  | { unit: 'month'; months: MonthCount[] }
  | { unit: 'year'; years: YearCount[] };

const getEarlier = (a: string, b = a) => (a < b ? a : b);
const getLater = (a: string, b = a) => (a > b ? a : b);

/** Monday-to-Sunday weeks, the first and last cut to the period. `dayCounts` is in date order. */
export const buildWeeklyTimeline = (
  dayCounts: readonly DateCount[],
  { period, today }: StatsFilter,
): Timeline => {
  const finalDay = getLater(today, dayCounts.at(-1)?.date);
  const weeks: WeekCount[] = [];
  let firstDay = getFirstDay(period, today) ?? getEarlier(today, dayCounts[0]?.date);
  while (firstDay <= finalDay) {
    const lastDay = getEarlier(getLastDayOfWeek(firstDay), finalDay);
    const days = dayCounts.filter(({ date }) => date >= firstDay && date <= lastDay);
    weeks.push({ firstDay, lastDay, shaveCount: sumBy(days, 'shaveCount') });
    firstDay = shiftDay(lastDay, 1);
  }
  return { unit: 'week', weeks };
};

/** Every month of the period, grouped by year past `MAX_MONTH_COUNT`. `monthCounts` is in date order. */
export const buildMonthlyTimeline = (
  monthCounts: readonly DateCount[],
  { period, today }: StatsFilter,
): Timeline => {
  const countByMonth = new Map(monthCounts.map(({ date, shaveCount }) => [date, shaveCount]));
  const firstDay = getFirstDay(period, today);
  const lastMonth = getLater(toMonth(today), monthCounts.at(-1)?.date);
  const firstMonth = firstDay
    ? toMonth(firstDay)
    : getEarlier(shiftMonth(lastMonth, 1 - MIN_MONTH_COUNT), monthCounts[0]?.date);

  const years = createRange(toYear(firstMonth), toYear(lastMonth)).map((year) => {
    const months = createRange(1, monthsInYear)
      .map((monthNumber) => `${year}-${String(monthNumber).padStart(2, '0')}`)
      .filter((month) => month <= lastMonth)
      .map((month) => ({ month, shaveCount: countByMonth.get(month) ?? 0 }));
    return { year, months, shaveCount: sumBy(months, 'shaveCount') };
  });
  if (period === 'allTime' && shiftMonth(firstMonth, MAX_MONTH_COUNT) <= lastMonth)
    return { unit: 'year', years };

  const months = years.flatMap((year) => year.months).filter(({ month }) => month >= firstMonth);
  return { unit: 'month', months };
};

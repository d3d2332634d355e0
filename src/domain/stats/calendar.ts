import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { LocalDay } from '../local-time';

/** A calendar month as YYYY-MM. */
export type LocalMonth = string;

const toDay = (date: Date): LocalDay => lightFormat(date, 'yyyy-MM-dd');

export const toMonth = (day: LocalDay): LocalMonth => day.slice(0, 7);

export const toYear = (month: LocalMonth) => Number(month.slice(0, 4));

export const shiftDay = (day: LocalDay, dayCount: number) =>
  toDay(addDays(parseISO(day), dayCount));

export const shiftMonth = (month: LocalMonth, monthCount: number) =>
  toMonth(toDay(addMonths(parseISO(month), monthCount)));

/** The Sunday on or after `day`. */
export const getLastDayOfWeek = (day: LocalDay) => toDay(endOfISOWeek(parseISO(day)));

import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { addMonths } from 'date-fns/addMonths';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day as YYYY-MM-DD. It has no time zone, so it reads the same everywhere. */
export type LocalDay = string;
/** A calendar month as YYYY-MM. */
export type LocalMonth = string;

export const toWallClockIso = (instant: number, utcOffsetMinutes: number) =>
  new Date(instant + utcOffsetMinutes * millisecondsInMinute).toISOString();

export const toLocalDay = (instant: number, utcOffsetMinutes: number): LocalDay =>
  toWallClockIso(instant, utcOffsetMinutes).slice(0, 10);

/** The wall-clock time as HH:mm. */
export const toLocalTime = (instant: number, utcOffsetMinutes: number) =>
  toWallClockIso(instant, utcOffsetMinutes).slice(11, 16);

export const toInstant = (day: LocalDay, time: string, utcOffsetMinutes: number) =>
  Date.parse(`${day}T${time}:00Z`) - utcOffsetMinutes * millisecondsInMinute;

export const shiftDay = (day: LocalDay, dayCount: number) =>
  toLocalDay(toInstant(day, '00:00', 0) + dayCount * millisecondsInDay, 0);

export const toMonth = (day: LocalDay): LocalMonth => day.slice(0, 7);

export const toYear = (month: LocalMonth) => Number(month.slice(0, 4));

export const shiftMonth = (month: LocalMonth, monthCount: number): LocalMonth =>
  lightFormat(addMonths(parseISO(month), monthCount), 'yyyy-MM');

/** The Sunday on or after `day`. */
export const getLastDayOfWeek = (day: LocalDay): LocalDay =>
  lightFormat(endOfISOWeek(parseISO(day)), 'yyyy-MM-dd');

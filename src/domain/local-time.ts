import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/** A calendar day as YYYY-MM-DD. It has no time zone, so it reads the same everywhere. */
export type LocalDay = string;

const toWallClockIso = (instant: number, utcOffsetMinutes: number) =>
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

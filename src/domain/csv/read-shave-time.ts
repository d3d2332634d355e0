import { instantSchema } from '@third-pass/protocol';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { RefusalError } from '../errors';
import { parseDate, type DateOrder } from './dates';
import type { TableRow } from './parse-rows';
import type { TableReader } from './table-reader';
import { parseTime, type TimeOfDay } from './times';

/** The phone's present time and time zone. */
export type TimeContext = { now: number; getUtcOffsetMinutes(instant: number): number };

const NOON: TimeOfDay = { sinceMidnightMs: 12 * millisecondsInHour, utcOffsetMinutes: null };
const MIDNIGHT: TimeOfDay = { sinceMidnightMs: 0, utcOffsetMinutes: null };

const toShaveTime = (
  utcMidnight: number,
  time: TimeOfDay,
  { getUtcOffsetMinutes }: TimeContext,
) => {
  const toInstant = (offset: number) =>
    utcMidnight + time.sinceMidnightMs - offset * millisecondsInMinute;
  // The offset depends on the instant, so the first lookup only approximates that instant.
  const utcOffsetMinutes =
    time.utcOffsetMinutes ?? getUtcOffsetMinutes(toInstant(getUtcOffsetMinutes(toInstant(0))));
  return { performedAt: toInstant(utcOffsetMinutes), utcOffsetMinutes };
};

/** A date without a time is read as noon, or as midnight while that noon is still to come. */
export const readShaveTime = (
  reader: TableReader,
  row: TableRow,
  order: DateOrder,
  context: TimeContext,
) => {
  const date = reader.readParsed(
    row,
    'date',
    (cell) => parseDate(cell, order),
    'Write a real date, such as 2024-03-31',
  );
  if (!date) throw new RefusalError('No date.');
  const time = reader.readParsed(row, 'time', parseTime, 'Write a time such as 07:30') ?? date.time;

  let shaveTime = toShaveTime(date.utcMidnight, time ?? NOON, context);
  if (!time && shaveTime.performedAt > context.now) {
    shaveTime = toShaveTime(date.utcMidnight, MIDNIGHT, context);
  }
  if (shaveTime.performedAt > context.now)
    throw reader.createCellError(row, 'date', 'That is in the future');
  reader.validateValue(row, 'date', instantSchema, shaveTime.performedAt);
  return { ...shaveTime, hasTime: time !== null };
};

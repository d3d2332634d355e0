import { millisecondsInDay, millisecondsInSecond, secondsInDay } from 'date-fns/constants';
import { foldText } from '../fold-text';
import { parseTime, type TimeOfDay } from './times';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];
/** `utcMidnight` is the instant at which the calendar day starts in UTC. */
export type ParsedDate = { utcMidnight: number; time: TimeOfDay | null };

type DateParts = [year: string, month: string, day: string];

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const MAX_DATE_LENGTH = 64;
/** Spreadsheets store a date as the number of days since this one. */
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);
const FIRST_TWO_DIGIT_YEAR = 1970;

const SERIAL_DATE = /^(\d{5})(?:[.,](\d+))?$/;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)$/;
const DATE_AND_TIME = /^(.*?\d\.?)(?:t|,? (?:at )?)(\d\d?(?::| ?[ap]\.?m).*)$/;
const FILLER = /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|\bof\b|(\d)(?:st|nd|rd|th)\b/g;
const SHORT_ISO_DATE = /\b\d\d-\d\d-\d\d\b/;

const toMonthNumber = (word: string) =>
  String(MONTH_NAMES.findIndex((name) => word.length >= 3 && name.startsWith(word)) + 1);

const splitDate = (text: string, order: DateOrder): DateParts | null => {
  const [first, second, third, ...rest] = text
    .replace(COMPACT_DATE, '$1-$2-$3')
    .replace(FILLER, '$1')
    .split(/[ ,./'()–-]+/)
    .filter(Boolean);
  if (!first || !second || !third || rest.length > 0) return null;

  if (/\D/.test(first)) return [third, toMonthNumber(first), second];
  const hasMonthName = /\D/.test(second);
  const middle = hasMonthName ? toMonthNumber(second) : second;
  if (first.length === 4) return [first, middle, third];
  if (hasMonthName || order === 'dayFirst') return [third, middle, first];
  if (order === 'monthFirst') return [third, first, middle];
  return SHORT_ISO_DATE.test(text) ? [first, middle, third] : null;
};

const toFullYear = (year: string) => {
  if (year.length === 4) return Number(year);
  const lastCenturyYear = 1900 + Number(year);
  return lastCenturyYear >= FIRST_TWO_DIGIT_YEAR ? lastCenturyYear : lastCenturyYear + 100;
};

const toUtcMidnight = ([year, month, day]: DateParts) => {
  if (!/^(?:[1-9]\d)?\d\d$/.test(year)) return null;
  const monthIndex = Number(month) - 1;
  const date = new Date(Date.UTC(toFullYear(year), monthIndex, Number(day)));
  const exists = date.getUTCMonth() === monthIndex && date.getUTCDate() === Number(day);
  return exists ? date.getTime() : null;
};

const parseSerialDate = (days: string, fraction = '0'): ParsedDate => {
  const sinceMidnightMs = Math.round(Number(`0.${fraction}`) * secondsInDay) * millisecondsInSecond;
  return {
    utcMidnight: SERIAL_EPOCH + Number(days) * millisecondsInDay,
    time: sinceMidnightMs > 0 ? { sinceMidnightMs, utcOffsetMinutes: null } : null,
  };
};

/** Parses a date with an optional time. `order` applies only where `cell` leaves it open. */
export const parseDate = (cell: string, order: DateOrder): ParsedDate | null => {
  if (cell.length > MAX_DATE_LENGTH) return null;
  const text = foldText(cell);
  const [, serialDays, serialFraction] = SERIAL_DATE.exec(text) ?? [];
  if (serialDays) return parseSerialDate(serialDays, serialFraction);

  const [, dateText = text, timeText] = DATE_AND_TIME.exec(text) ?? [];
  const parts = splitDate(dateText, order);
  const utcMidnight = parts && toUtcMidnight(parts);
  const time = timeText ? parseTime(timeText) : null;
  return utcMidnight === null || (timeText && !time) ? null : { utcMidnight, time };
};

export const isDate = (cell: string) => DATE_ORDERS.some((order) => parseDate(cell, order));

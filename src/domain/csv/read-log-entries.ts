import { notesSchema, passesSchema, shortTextSchema } from '@third-pass/protocol';
import type { DateOrder } from './dates';
import type { ItemResolver } from './item-resolver';
import { inferMissingGear, orderEntries, type LogEntry } from './log-entries';
import { parseDecimal } from './numbers';
import type { ProgressListener } from './progress';
import { readRating } from './ratings';
import { createGearReader } from './read-gear';
import { readShaveTime, type TimeContext } from './read-shave-time';
import type { TableRow } from './parse-rows';
import { findArea } from './spellings';
import type { TableReader } from './table-reader';

type LogSource = {
  reader: TableReader;
  rows: TableRow[];
  resolver: ItemResolver;
  dateOrder: DateOrder;
  ratingScale: number;
  timeContext: TimeContext;
};

/** The valid rows of a log, oldest first, and the refused ones. */
export const readLogEntries = async (
  { reader, rows, resolver, dateOrder, ratingScale, timeContext }: LogSource,
  onProgress: ProgressListener,
) => {
  const readGear = createGearReader(reader, rows, resolver);
  const readEntry = (row: TableRow): LogEntry => ({
    rowNumber: row.rowNumber,
    // First, so that a "same" in the next row refers to this one even if its date is refused.
    ...readGear(row),
    ...readShaveTime(reader, row, dateOrder, timeContext),
    ...readRating(reader, row, ratingScale),
    area: reader.readParsed(row, 'area', findArea, 'Write head, face or body'),
    setting: reader.readText(row, 'setting', shortTextSchema),
    passes: reader.readNumber(row, 'passes', passesSchema, parseDecimal),
    notes: reader.readLines(row, 'notes', notesSchema),
  });
  const { entries, refusedRows } = await reader.readRows(readEntry, onProgress);
  return { entries: inferMissingGear(orderEntries(entries), resolver), refusedRows };
};

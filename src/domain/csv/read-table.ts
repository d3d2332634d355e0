import { formatNumber } from '../../utils/format';
import { RefusalError } from '../errors';
import { normalizeLineEndings } from './cell-text';
import { isDate } from './dates';
import { findHeader } from './find-header';
import { parseRows, type TableRow } from './parse-rows';
import type { ProgressListener } from './progress';

export const MAX_FILE_MEGABYTES = 20;
export const MAX_ROW_COUNT = 100_000;

const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
const MAX_COLUMN_COUNT = 200;

export type Table = {
  /** The column names, which are empty in a file without a header. */
  header: string[];
  rows: TableRow[];
  /** The number of non-empty rows above the header. */
  titleRowCount: number;
};

type SourceFile = { size: number; readBytes(): Promise<Uint8Array> };

const createLimitError = (limit: string) =>
  new RefusalError(`This file has more than ${limit}. Split it and import each part.`);

const decodeText = (bytes: Uint8Array) => {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new RefusalError(
      'This file is not UTF-8 text. In Excel, choose Save As, then "CSV UTF-8". In Google Sheets or Numbers, download or export it as CSV.',
    );
  }
};

/** Reads `file` into trimmed cells, or throws a `RefusalError` that says how to repair it. */
export const readTable = async (file: SourceFile, onProgress: ProgressListener): Promise<Table> => {
  if (file.size > MAX_FILE_BYTES) throw createLimitError(`${MAX_FILE_MEGABYTES} MB`);
  const text = normalizeLineEndings(decodeText(await file.readBytes()));
  const position = findHeader(text);
  if (!position) throw new RefusalError('This file is empty.');
  if (position.cellCount > MAX_COLUMN_COUNT) throw createLimitError(`${MAX_COLUMN_COUNT} columns`);

  const { delimiter, titleRowCount } = position;
  const rows = await parseRows(
    text,
    { delimiter, maxRowCount: titleRowCount + 1 + MAX_ROW_COUNT },
    onProgress,
  );
  if (!rows) throw createLimitError(`${formatNumber(MAX_ROW_COUNT)} rows`);

  const header = rows[titleRowCount]?.cells.slice(0, MAX_COLUMN_COUNT) ?? [];
  if (position.matchCount === 0 && header.some(isDate)) {
    return { header: header.map(() => ''), rows, titleRowCount: 0 };
  }

  // Sheets that were pasted together repeat their header.
  const isData = ({ cells }: TableRow) => cells.some((cell, index) => cell !== header[index]);
  return { header, rows: rows.slice(titleRowCount + 1).filter(isData), titleRowCount };
};

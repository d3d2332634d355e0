import { guardFormulas, normalizeText } from './cell-text';

export type CsvValue = string | number | null;

/** Without it, Excel reads a file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const NEEDS_QUOTES = /^'|[",;\t\n]/;

const formatCell = (value: CsvValue) => {
  if (typeof value === 'number') return String(value);
  if (!value) return '';
  const text = guardFormulas(normalizeText(value));
  return NEEDS_QUOTES.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
};

/** RFC 4180 text in which no cell can run as a formula. */
export const writeCsv = (rows: (readonly CsvValue[])[]) => {
  // Most cells of a log repeat the name of an item.
  const cache = new Map<CsvValue, string>();
  const formatCachedCell = (value: CsvValue) => {
    if (!cache.has(value)) cache.set(value, formatCell(value));
    return cache.get(value);
  };
  return BYTE_ORDER_MARK + rows.map((row) => `${row.map(formatCachedCell).join(',')}\r\n`).join('');
};

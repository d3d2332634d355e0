import Papa from 'papaparse';
import { formatNumber } from '../../utils/format';
import { RefusalError } from '../errors';
import { normalizeText, unguardFormulas } from './cell-text';
import type { ProgressListener } from './progress';

/** `rowNumber` is the number that a spreadsheet shows beside the row. */
export type TableRow = { rowNumber: number; cells: string[] };

type ParseOptions = { delimiter: string; maxRowCount: number };

const CHARACTERS_PER_BATCH = 128 * 1024;
/** No spreadsheet holds a longer cell, and reading one would block the screen. */
const MAX_CELL_LENGTH = 50_000;

/** Papa Parse treats a quote as text when a space precedes it, as in `a, "b, c"`. */
export const trimQuotedCells = (text: string, delimiter: string) => {
  if (!text.includes(' "')) return text;
  const boundary = `[${delimiter}\n]`;
  const quotedCell = `(^|${boundary}) *("[^"]*(?:""[^"]*){0,${MAX_CELL_LENGTH}}") *(?=${boundary}|$)`;
  return text.replace(new RegExp(quotedCell, 'g'), '$1$2');
};

/** A problem that refuses the whole file, because it is not confined to the row where it shows. */
const findFileProblem = ({ data, errors }: Papa.ParseStepResult<string[]>) => {
  if (data.some((cell) => cell.length > MAX_CELL_LENGTH)) {
    return `has a cell of more than ${formatNumber(MAX_CELL_LENGTH)} characters. Shorten it, or look there for a stray quotation mark (").`;
  }
  if (data.some((cell) => cell.includes('\0'))) {
    return 'has a character that is not text. Save the file again as "CSV UTF-8".';
  }
  return errors.length > 0
    ? 'has a stray quotation mark ("). Remove it, or save the file again from a spreadsheet.'
    : null;
};

/** The non-empty rows of `text`, whose lines end in "\n". Null once they exceed `maxRowCount`. */
export const parseRows = (
  text: string,
  { delimiter, maxRowCount }: ParseOptions,
  onProgress: ProgressListener,
) =>
  new Promise<TableRow[] | null>((resolve, reject) => {
    const rows: TableRow[] = [];
    let rowNumber = 0;
    let parsedLength = 0;
    let reportedLength = 0;

    Papa.parse<string[]>(trimQuotedCells(text, delimiter), {
      delimiter,
      newline: '\n',
      // Fast mode would split the remaining text again after each pause.
      fastMode: false,
      step: (result, parser) => {
        const { data } = result;
        rowNumber += 1;
        parsedLength += data.reduce((length, cell) => length + cell.length + 1, 0);
        const cells = data.map((cell) => cell && unguardFormulas(normalizeText(cell)));
        if (cells.some(Boolean)) rows.push({ rowNumber, cells });

        const problem = findFileProblem(result);
        if (problem) reject(new RefusalError(`Row ${formatNumber(rowNumber)} ${problem}`));
        if (problem || rows.length > maxRowCount) {
          parser.abort();
        } else if (parsedLength - reportedLength >= CHARACTERS_PER_BATCH) {
          reportedLength = parsedLength;
          parser.pause();
          onProgress(Math.min(1, parsedLength / text.length))
            .then(() => parser.resume())
            .catch(reject);
        }
      },
      complete: () => resolve(rows.length > maxRowCount ? null : rows),
    });
  });

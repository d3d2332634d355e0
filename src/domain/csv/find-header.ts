import Papa from 'papaparse';
import { normalizeText } from './cell-text';
import { FILE_KINDS } from './fields';
import { countMatchedColumns } from './match-columns';
import { trimQuotedCells } from './parse-rows';

const DELIMITERS = [',', ';', '\t', '|'];
const SEARCHED_ROW_COUNT = 30;
const SEARCHED_CHARACTER_COUNT = 64_000;
/** One known word is no evidence: a title or a data row can be "Razors". */
const MIN_MATCH_COUNT = 2;

const countMatches = (cells: string[]) => {
  const matchCount = Math.max(...FILE_KINDS.map((kind) => countMatchedColumns(cells, kind)));
  return matchCount >= MIN_MATCH_COUNT ? matchCount : 0;
};

const listCandidates = (text: string, delimiter: string) =>
  Papa.parse<string[]>(trimQuotedCells(text, delimiter), { delimiter, newline: '\n' })
    .data.map((row) => row.filter(normalizeText))
    .filter((cells) => cells.length > 0)
    .slice(0, SEARCHED_ROW_COUNT)
    .map((cells, index) => ({
      delimiter,
      titleRowCount: index,
      matchCount: countMatches(cells),
      cellCount: cells.length,
    }));

/**
 * Finds the delimiter and row that give the most known column names, or else the most cells.
 * Papa Parse's own guess compares row widths, which a title or a list of tags misleads.
 */
export const findHeader = (text: string) => {
  const sample = text.slice(0, SEARCHED_CHARACTER_COUNT);
  const candidates = DELIMITERS.flatMap((delimiter) => listCandidates(sample, delimiter));
  const score = candidates.some(({ matchCount }) => matchCount > 0) ? 'matchCount' : 'cellCount';
  return candidates.sort((a, b) => b[score] - a[score] || a.titleRowCount - b.titleRowCount)[0];
};

import type { TableRow } from './parse-rows';

const TOTALS_LABEL = /^(?:(?:grand )?totals?|sum|average|avg):?$/i;

/** Returns a function that says why a row does not fit under `header`, or returns null if it does. */
export const createLayoutCheck = (header: string[], rows: TableRow[]) => {
  const hasTrailingSeparators = rows.every(({ cells }) => cells.length > header.length);

  return ({ cells }: TableRow) => {
    // An unquoted "4,5" shifts the later cells, also when only an empty one passes the last column.
    const firstSuspectIndex = hasTrailingSeparators ? header.length : header.length - 1;
    if (cells.length > header.length && cells.slice(firstSuspectIndex).some(Boolean)) {
      return 'More cells than columns. Put quotes around any text that holds the separator.';
    }
    return TOTALS_LABEL.test(cells.find(Boolean) ?? '') ? 'A row of totals.' : null;
  };
};

import { formatCount } from '../../utils/format';
import { toKeyword } from './cell-text';
import type { ImportOptions } from './import-options';
import type { Table } from './read-table';

export type Column = { index: number; name: string; example: string };

const DERIVED_COLUMNS = ['usecount', 'lastusedat'];

/** The columns of `table` that hold a value, each with its first one as `example`. */
export const listColumns = ({ header, rows }: Table): Column[] =>
  header.flatMap((name, index) => {
    const example = rows.find(({ cells }) => cells[index])?.cells[index];
    return example ? [{ index, name: name || `Column ${index + 1}`, example }] : [];
  });

/** Remarks on the parts of `table` that the import leaves out. */
export const remarkOnOmissions = (table: Table, { columnFields }: ImportOptions) => {
  const names = listColumns(table)
    .filter(({ index }) => !columnFields[index])
    .map(({ name }) => name);
  const ignoredNames = names.filter((name) => !DERIVED_COLUMNS.includes(toKeyword(name)));
  return [
    ignoredNames.length > 0 && `Columns not imported: ${ignoredNames.join(', ')}.`,
    names.length > ignoredNames.length &&
      'Use counts and last-used dates come from your shaves. Import the log to bring them back.',
    table.titleRowCount > 0 &&
      `Skipped ${formatCount(table.titleRowCount, 'row')} above the column names.`,
  ].filter((remark) => remark !== false);
};

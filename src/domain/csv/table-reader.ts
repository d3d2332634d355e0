import type { z } from 'zod';
import { groupBy } from '../../utils/collections';
import { RefusalError } from '../errors';
import { collapseSpaces, isEmptyMarker, splitList, splitTypedList } from './cell-text';
import { getFieldLabel, type Field } from './fields';
import type { ImportOptions } from './import-options';
import type { RowSummary } from './import-plan';
import { isExportHeader } from './match-columns';
import type { TableRow } from './parse-rows';
import { forEachWithProgress, type ProgressListener } from './progress';
import type { Table } from './read-table';
import { createLayoutCheck } from './row-layout';

const MAX_EXCERPT_LENGTH = 40;

export type TableReader = ReturnType<typeof createTableReader>;

/** Reads the cells of `table` by field. A method that meets a bad cell throws a `RefusalError`. */
export const createTableReader = (
  { header, rows }: Table,
  { kind, columnFields }: ImportOptions,
) => {
  const columnIndexes = groupBy(columnFields.keys(), (index) => columnFields[index]);
  // In our own export, "None" is a name and a comma is part of a tag.
  const isLiteral = isExportHeader(header, kind);

  const findLayoutProblem = createLayoutCheck(header, rows);
  const readableRows = rows.filter((row) => !findLayoutProblem(row));

  const readCells = ({ cells }: TableRow, field: Field) =>
    (columnIndexes.get(field) ?? []).map((index) => cells[index] ?? '').filter(Boolean);

  const readCell = ({ cells }: TableRow, field: Field) => {
    const index = columnIndexes.get(field)?.[0];
    return index === undefined ? '' : collapseSpaces(cells[index] ?? '');
  };

  const readValue = (row: TableRow, field: Field) => {
    const cell = readCell(row, field);
    return isEmptyMarker(cell) ? '' : cell;
  };

  const createCellError = (row: TableRow, field: Field, problem: string) => {
    const cell = readCell(row, field);
    const excerpt =
      cell.length > MAX_EXCERPT_LENGTH ? `${cell.slice(0, MAX_EXCERPT_LENGTH)}...` : cell;
    return new RefusalError(`${getFieldLabel(kind, field)} "${excerpt}": ${problem}.`);
  };

  const validateValue = <Value>(
    row: TableRow,
    field: Field,
    schema: z.ZodType<Value>,
    value: unknown,
  ) => {
    const parsed = schema.safeParse(value);
    if (parsed.success) return parsed.data;
    throw createCellError(row, field, parsed.error.issues[0]?.message ?? parsed.error.message);
  };

  return {
    /** The cell on one line, or "" if no column has `field`. */
    readCell,
    /** Like `readCell`, with "" for a marker such as "n/a". */
    readValue,
    createCellError,
    validateValue,
    hasField: (field: Field) => columnIndexes.has(field),
    getColumnName: (field: Field) => header[columnFields.indexOf(field)] ?? '',
    listDistinctCells: (field: Field) => [
      ...new Set(readableRows.map((row) => readCell(row, field))),
    ],
    hasEmptyCell: (field: Field) => readableRows.some((row) => !readValue(row, field)),

    /** Null for an empty cell. `problem` is the reason given when `parse` returns no value. */
    readParsed: <Value>(
      row: TableRow,
      field: Field,
      parse: (cell: string) => Value | null | undefined,
      problem: string,
    ) => {
      const cell = readValue(row, field);
      if (!cell) return null;
      const value = parse(cell);
      if (!value) throw createCellError(row, field, problem);
      return value;
    },

    readNumber: (
      row: TableRow,
      field: Field,
      schema: z.ZodType<number>,
      parse: (cell: string) => number,
    ) => {
      const cell = readValue(row, field);
      return cell ? validateValue(row, field, schema, parse(cell)) : null;
    },

    readText: (row: TableRow, field: Field, schema: z.ZodType<string>) => {
      const text = isLiteral ? readCell(row, field) : readValue(row, field);
      return text ? validateValue(row, field, schema, text) : null;
    },

    readLines: (row: TableRow, field: Field, schema: z.ZodType<string>) => {
      const text = readCells(row, field).join('\n');
      return text ? validateValue(row, field, schema, text) : null;
    },

    /** `isSingleValue` names the cells that must not be split at their commas. */
    readList: (row: TableRow, field: Field, isSingleValue?: (cell: string) => boolean) =>
      readCells(row, field).flatMap((cell) =>
        isLiteral || isSingleValue?.(cell)
          ? splitList(cell)
          : splitTypedList(cell).filter((value) => !isEmptyMarker(value)),
      ),

    /** Reads every row with `readRow`. A row for which it throws a `RefusalError` is refused. */
    readRows: async <Entry>(readRow: (row: TableRow) => Entry, onProgress: ProgressListener) => {
      const entries: Entry[] = [];
      const refusedRows: RowSummary[] = [];
      await forEachWithProgress(rows, onProgress, (row) => {
        try {
          const problem = findLayoutProblem(row);
          if (problem) throw new RefusalError(problem);
          entries.push(readRow(row));
        } catch (error) {
          if (!(error instanceof RefusalError)) throw error;
          refusedRows.push({ rowNumber: row.rowNumber, text: error.message });
        }
      });
      return { entries, refusedRows };
    },
  };
};

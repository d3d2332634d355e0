import { toKeyword } from './cell-text';
import {
  EXPORT_COLUMNS,
  FIELD_DEFINITIONS,
  MULTI_COLUMN_FIELDS,
  type Field,
  type FileKind,
} from './fields';

/** The field of each column, by column index. A null column is not imported. */
export type ColumnFields = (Field | null)[];

/** A remark, scale or number after a column's name: "(optional)", "/10", "out of 10", "2". */
const NAME_SUFFIX = /(?:[([\d]|out of).*/i;

export const matchColumns = (header: string[], kind: FileKind): ColumnFields => {
  const fullNames = header.map(toKeyword);
  const baseNames = header.map((name) => toKeyword(name.replace(NAME_SUFFIX, '')));
  const columnFields: ColumnFields = header.map(() => null);

  const findFreeColumns = (names: string[], spelling: string) =>
    names.flatMap((name, index) => (name === spelling && !columnFields[index] ? [index] : []));

  const presentNames = new Set([...fullNames, ...baseNames]);
  for (const { field, spellings } of FIELD_DEFINITIONS[kind]) {
    const indexes =
      spellings
        .filter((spelling) => presentNames.has(spelling))
        .map((spelling) => [
          ...findFreeColumns(fullNames, spelling),
          ...findFreeColumns(baseNames, spelling),
        ])
        .find((matches) => matches.length > 0) ?? [];
    for (const index of MULTI_COLUMN_FIELDS.includes(field) ? indexes : indexes.slice(0, 1)) {
      columnFields[index] = field;
    }
  }
  return columnFields;
};

export const countMatchedColumns = (header: string[], kind: FileKind) =>
  matchColumns(header, kind).filter(Boolean).length;

export const detectFileKind = (header: string[]): FileKind => {
  const difference = countMatchedColumns(header, 'log') - countMatchedColumns(header, 'den');
  if (difference !== 0) return difference > 0 ? 'log' : 'den';
  const hasDate = matchColumns(header, 'log').includes('date');
  return !hasDate && matchColumns(header, 'den').includes('name') ? 'den' : 'log';
};

/** Gives `field` to the column at `columnIndex`, taking it from the column that had it. */
export const assignColumn = (
  columnFields: ColumnFields,
  columnIndex: number,
  field: Field | null,
): ColumnFields => {
  const isExclusive = field !== null && !MULTI_COLUMN_FIELDS.includes(field);
  return columnFields.map((current, index) => {
    if (index === columnIndex) return field;
    return isExclusive && current === field ? null : current;
  });
};

/** Whether `header` has every column that Third Pass exports. */
export const isExportHeader = (header: string[], kind: FileKind) => {
  const names = header.map(toKeyword);
  return EXPORT_COLUMNS[kind].every((column) => names.includes(toKeyword(column)));
};

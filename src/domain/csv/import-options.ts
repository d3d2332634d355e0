import type { Area, Category } from '@third-pass/protocol';
import type { DateOrder } from './dates';
import type { FileKind } from './fields';
import { detectFileKind, matchColumns, type ColumnFields } from './match-columns';
import type { Table } from './read-table';

/** How to read a table. A null `dateOrder` or `ratingScale` is inferred from the table. */
export type ImportOptions = {
  kind: FileKind;
  columnFields: ColumnFields;
  dateOrder: DateOrder | null;
  ratingScale: number | null;
  /** The default for rows without one, like `area` and `passes`. */
  category: Category | null;
  area: Area;
  passes: number;
};

type ChoiceOption = Exclude<keyof ImportOptions, 'kind' | 'columnFields'>;

/** An option that affects this table. While `value` is null, the import waits for an answer. */
export type Choice<Option extends ChoiceOption = ChoiceOption> = {
  option: Option;
  label: string;
  question?: string;
  answers: { value: NonNullable<ImportOptions[Option]>; label: string }[];
  value: ImportOptions[Option];
};

export const suggestOptions = (
  { header }: Table,
  kind = detectFileKind(header),
): ImportOptions => ({
  kind,
  columnFields: matchColumns(header, kind),
  dateOrder: null,
  ratingScale: null,
  category: null,
  area: 'face',
  passes: 3,
});

export const isUnanswered = (choice: Choice) => choice.value === null;

import type { Category, ItemRecord } from '@third-pass/protocol';
import { groupBy } from '../../utils/collections';
import { formatCount } from '../../utils/format';
import type { ItemFields } from '../items';
import type { LocalDay } from '../local-time';
import type { Capability } from '../tier';
import { isUnanswered, type Choice, type ImportOptions } from './import-options';
import type { ProgressListener } from './progress';
import type { Table } from './read-table';

export type ImportRequest = { table: Table; options: ImportOptions; onProgress: ProgressListener };

/** `text` describes the row, or says why it is refused. */
export type RowSummary = { rowNumber: number; day?: LocalDay; text: string };

/** What an import would do. Unless `needsInput`, each row of the table is in exactly one list. */
export type ImportPreview = {
  /** Says which column the user must match before any row can be read. */
  columnProblem: string | null;
  choices: Choice[];
  newRows: RowSummary[];
  existingRows: RowSummary[];
  refusedRows: RowSummary[];
  newItemCount: number;
  /** The number of existing items that gain details. */
  updatedItemCount: number;
  /** What the import assumes or adjusts, in the user's words. */
  remarks: string[];
  /** What the user's tier must allow. */
  capabilities: Capability[];
};

export type NewItem = ItemFields & { id: string };

/** `isEdited` is whether the user has changed the item since it was created. */
export type StoredItem = Omit<ItemRecord, 'tagIds'> & { hasTags: boolean; isEdited: boolean };

export const EMPTY_PREVIEW: ImportPreview = {
  columnProblem: null,
  choices: [],
  newRows: [],
  existingRows: [],
  refusedRows: [],
  newItemCount: 0,
  updatedItemCount: 0,
  remarks: [],
  capabilities: [],
};

export const needsInput = ({ columnProblem, choices }: ImportPreview) =>
  columnProblem !== null || choices.some(isUnanswered);

export const listItemCapabilities = (
  storedItems: { category: Category }[],
  newItems: { category: Category }[],
) =>
  [...groupBy(newItems, ({ category }) => category)].map(([category, additions]): Capability => ({
    name: 'addItems',
    category,
    total: additions.length + storedItems.filter((item) => item.category === category).length,
  }));

/** A list with the remark "3 rows: `text`", which is empty if no entry satisfies `predicate`. */
export const remarkOnRows = <Entry>(
  entries: Entry[],
  predicate: (entry: Entry) => boolean,
  text: string,
) => {
  const rowCount = entries.filter(predicate).length;
  return rowCount > 0 ? [`${formatCount(rowCount, 'row')}: ${text}`] : [];
};

export const remarkOnRounding = (entries: { isRatingRounded: boolean }[]) =>
  remarkOnRows(
    entries,
    (entry) => entry.isRatingRounded,
    'the rating is rounded to the nearest half star.',
  );

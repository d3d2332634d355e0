import {
  aggressionSchema,
  createTagListSchema,
  nameSchema,
  notesSchema,
  shortTextSchema,
  tagLabelSchema,
  type Category,
} from '@third-pass/protocol';
import { groupBy } from '../../utils/collections';
import { RefusalError } from '../errors';
import { foldText } from '../fold-text';
import type { ItemFields } from '../items';
import { createNamedItem, splitItemName } from './item-names';
import { parseDecimal } from './numbers';
import { readRating } from './ratings';
import type { TableRow } from './parse-rows';
import { findCategory, findScentCategory, findStatus } from './spellings';
import type { TableReader } from './table-reader';

export type DenEntry = {
  rowNumber: number;
  item: ItemFields;
  tags: string[];
  isRatingRounded: boolean;
};

type Defaults = { category: Category | null; ratingScale: number };

const tagListSchema = createTagListSchema(tagLabelSchema);

const readItemName = (reader: TableReader, row: TableRow) => {
  const cell = reader.readCell(row, 'name');
  if (!cell) throw new RefusalError('No name.');
  const { brand, name } = reader.hasField('brand')
    ? { brand: reader.readText(row, 'brand', shortTextSchema) ?? '', name: cell }
    : splitItemName(cell);
  return {
    brand: reader.validateValue(row, 'name', shortTextSchema, brand),
    name: reader.validateValue(row, 'name', nameSchema, name),
  };
};

/** A scent category that the app lacks, such as "barbershop", is kept as a tag under "other". */
const readScent = (reader: TableReader, row: TableRow) => {
  const cell = reader.readValue(row, 'scentCategory');
  const knownCategory = findScentCategory(cell);
  const labels = reader.readList(row, 'tags');
  if (cell && !knownCategory)
    labels.push(reader.validateValue(row, 'scentCategory', tagLabelSchema, cell));
  const distinctLabels = [...groupBy(labels, foldText).values()].map(([label]) => label);
  return {
    scentCategory: cell ? (knownCategory ?? 'other') : null,
    tags: reader.validateValue(row, 'tags', tagListSchema, distinctLabels),
  };
};

const readStatus = (
  reader: TableReader,
  row: TableRow,
): Pick<ItemFields, 'status' | 'archiveReason'> => {
  const status =
    reader.readParsed(row, 'status', findStatus, 'Write active, archived, sold or on loan') ??
    'active';
  return status === 'active' || status === 'archived'
    ? { status, archiveReason: null }
    : { status: 'archived', archiveReason: status };
};

export const readDenRow = (reader: TableReader, row: TableRow, defaults: Defaults): DenEntry => {
  const category =
    reader.readParsed(
      row,
      'category',
      findCategory,
      'Write a category of the den, such as razor or soap',
    ) ?? defaults.category;
  const itemName = readItemName(reader, row);
  if (!category) throw new RefusalError('No category.');

  const aggression = reader.readNumber(row, 'aggression', aggressionSchema, parseDecimal);
  if (aggression !== null && category !== 'razor') {
    throw reader.createCellError(row, 'aggression', 'Only razors have one');
  }
  const { rating, isRatingRounded } = readRating(reader, row, defaults.ratingScale);
  const { scentCategory, tags } = readScent(reader, row);
  const item = {
    ...createNamedItem(category, itemName),
    ...readStatus(reader, row),
    material: reader.readText(row, 'material', shortTextSchema),
    notes: reader.readLines(row, 'notes', notesSchema),
    aggression,
    rating,
    scentCategory,
  };
  return { rowNumber: row.rowNumber, item, tags, isRatingRounded };
};

import { CATEGORIES, MAX_RATING } from '@third-pass/protocol';
import { formatCount, formatNumber, joinDetails } from '../../utils/format';
import { CATEGORY_LABELS } from '../categories';
import { RefusalError } from '../errors';
import { formatItemName, type ItemFields } from '../items';
import { remarkOnOmissions } from './columns';
import { isUnanswered, type Choice, type ImportOptions } from './import-options';
import {
  EMPTY_PREVIEW,
  listItemCapabilities,
  remarkOnRounding,
  type ImportPreview,
  type ImportRequest,
  type StoredItem,
} from './import-plan';
import { createItemIndex } from './item-names';
import { createRatingScaleChoice } from './ratings';
import { readDenRow, type DenEntry } from './read-den-row';
import { createTableReader, type TableReader } from './table-reader';

export type DenPlan = {
  preview: ImportPreview;
  additions: DenEntry[];
  updates: (DenEntry & { itemId: string })[];
};

const createEmptyPlan = (preview: Partial<ImportPreview>): DenPlan => ({
  preview: { ...EMPTY_PREVIEW, ...preview },
  additions: [],
  updates: [],
});

const createCategoryChoice = (
  reader: TableReader,
  options: ImportOptions,
): Choice<'category'> | null =>
  reader.hasField('category')
    ? null
    : {
        option: 'category',
        label: 'Category',
        question: 'No column gives the category. What are these items?',
        answers: CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value].plural })),
        value: options.category,
      };

const listDetails = (item: Omit<ItemFields, 'tagIds'>) => [
  item.material,
  item.aggression,
  item.rating,
  item.scentCategory,
  item.notes,
  item.status === 'active' ? null : item.status,
];

const hasDetails = (item: Omit<ItemFields, 'tagIds'>) =>
  listDetails(item).some((detail) => detail !== null);

const serializeDetails = ({ item, tags }: DenEntry) => JSON.stringify([listDetails(item), tags]);

/** An item that is only a name, as a log creates it, takes its details from a den imported later. */
const shouldUpdate = (stored: StoredItem, { item, tags }: DenEntry) => {
  if (stored.isEdited || stored.hasTags || hasDetails(stored)) return false;
  return hasDetails(item) || tags.length > 0 || (item.brand !== '' && stored.brand === '');
};

const toUpdate = (stored: StoredItem, entry: DenEntry) => {
  const { brand, name } = stored.brand ? stored : entry.item;
  return { ...entry, item: { ...entry.item, brand, name }, itemId: stored.id };
};

const summarizeEntry = ({ rowNumber, item }: DenEntry) => ({
  rowNumber,
  text: joinDetails(formatItemName(item), CATEGORY_LABELS[item.category].singular),
});

export const planDenImport = async (
  { table, options, onProgress }: ImportRequest,
  storedItems: StoredItem[],
): Promise<DenPlan> => {
  const reader = createTableReader(table, options);
  if (!reader.hasField('name'))
    return createEmptyPlan({ columnProblem: 'Match a column to Name.' });

  const categoryChoice = createCategoryChoice(reader, options);
  const scaleChoice = createRatingScaleChoice(reader, options.ratingScale);
  const choices = [categoryChoice, scaleChoice].filter((choice) => choice !== null);
  if (choices.some(isUnanswered)) return createEmptyPlan({ choices });
  const defaults = {
    category: categoryChoice?.value ?? null,
    ratingScale: scaleChoice?.value ?? MAX_RATING,
  };

  const storedIndex = createItemIndex(storedItems);
  const fileIndex = createItemIndex<ItemFields & { entry: DenEntry }>([]);
  const additions: DenPlan['additions'] = [];
  const updates: DenPlan['updates'] = [];
  const existingEntries: DenEntry[] = [];

  const { refusedRows } = await reader.readRows((row) => {
    const entry = readDenRow(reader, row, defaults);
    const stored = storedIndex.getItem(entry.item);
    const earlier = fileIndex.getItem(entry.item)?.entry;
    if (earlier && !stored && serializeDetails(earlier) !== serializeDetails(entry)) {
      throw new RefusalError(`Row ${formatNumber(earlier.rowNumber)} has the same brand and name.`);
    }
    fileIndex.addItem({ ...entry.item, entry });
    (stored || earlier ? existingEntries : additions).push(entry);
    if (stored && !earlier && shouldUpdate(stored, entry)) updates.push(toUpdate(stored, entry));
  }, onProgress);

  const remarks = [
    ...remarkOnOmissions(table, options),
    ...remarkOnRounding([...additions, ...updates]),
  ];
  if (updates.length > 0) {
    remarks.unshift(
      `Fills in ${formatCount(updates.length, 'item')} that your den has by name only.`,
    );
  }
  return {
    additions,
    updates,
    preview: {
      columnProblem: null,
      choices,
      newRows: additions.map(summarizeEntry),
      existingRows: existingEntries.map(summarizeEntry),
      refusedRows,
      newItemCount: additions.length,
      updatedItemCount: updates.length,
      remarks,
      capabilities: listItemCapabilities(
        storedItems,
        additions.map(({ item }) => item),
      ),
    },
  };
};

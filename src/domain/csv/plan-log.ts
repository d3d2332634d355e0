import { MAX_RATING } from '@third-pass/protocol';
import { joinDetails } from '../../utils/format';
import { formatItemName } from '../items';
import { toLocalDay } from '../local-time';
import { remarkOnOmissions } from './columns';
import { createDateOrderChoice } from './date-order';
import { listDefaultChoices } from './default-choices';
import { isUnanswered } from './import-options';
import {
  EMPTY_PREVIEW,
  listItemCapabilities,
  remarkOnRounding,
  remarkOnRows,
  type ImportPreview,
  type ImportRequest,
  type NewItem,
  type RowSummary,
  type StoredItem,
} from './import-plan';
import { createItemResolver } from './item-resolver';
import { getSlotItem, UNKNOWN_BLADE_NAME, UNKNOWN_RAZOR_NAME, type LogEntry } from './log-entries';
import { findExistingEntries, type StoredShave } from './match-shaves';
import { forEachWithProgress, scaleProgress } from './progress';
import { createRatingScaleChoice } from './ratings';
import { listMatchedSlots } from './read-gear';
import { readLogEntries } from './read-log-entries';
import type { TimeContext } from './read-shave-time';
import { createTableReader, type TableReader } from './table-reader';

/** `additions` are in ascending order of `performedAt`, without ties. */
export type LogPlan = { preview: ImportPreview; additions: LogEntry[]; newItems: NewItem[] };

type LogContext = TimeContext & {
  storedItems: StoredItem[];
  storedShaves: StoredShave[];
  createId(): string;
};

const createEmptyPlan = (preview: Partial<ImportPreview>): LogPlan => ({
  preview: { ...EMPTY_PREVIEW, ...preview },
  additions: [],
  newItems: [],
});

const findColumnProblem = (reader: TableReader) => {
  if (!reader.hasField('date')) return 'Match a column to Date.';
  return listMatchedSlots(reader).length > 0
    ? null
    : 'Match a column to Razor, Soap or another item.';
};

const summarizeEntry = (entry: LogEntry): RowSummary => ({
  rowNumber: entry.rowNumber,
  day: toLocalDay(entry.performedAt, entry.utcOffsetMinutes),
  text: joinDetails(
    ...entry.items.map(({ slot, item }) =>
      slot === 'blade' && entry.bladeUse
        ? `${formatItemName(item)} (${entry.bladeUse})`
        : formatItemName(item),
    ),
  ),
});

const listNewItems = (additions: LogEntry[]) => {
  const newItems = new Set<NewItem>();
  const bladedRazorIds = new Set<string | undefined>();
  for (const entry of additions) {
    for (const { item } of entry.items) if (item.isNew) newItems.add(item);
    if (getSlotItem(entry, 'blade') && !entry.isGearInferred)
      bladedRazorIds.add(getSlotItem(entry, 'razor')?.id);
  }
  // A "straight" that is used with blades is a shavette.
  return [...newItems].map((item): NewItem =>
    item.format === 'straight' && bladedRazorIds.has(item.id)
      ? { ...item, format: 'shavette' }
      : item,
  );
};

const listRemarks = (additions: LogEntry[]) => [
  ...remarkOnRounding(additions),
  ...remarkOnRows(
    additions,
    (entry) => entry.isGearInferred === true,
    `a count without its razor or blade. It goes on from the earlier count, or under "${UNKNOWN_RAZOR_NAME}" or "${UNKNOWN_BLADE_NAME}".`,
  ),
];

export const planLogImport = async (
  { table, options, onProgress }: ImportRequest,
  context: LogContext,
): Promise<LogPlan> => {
  const reader = createTableReader(table, options);
  const columnProblem = findColumnProblem(reader);
  if (columnProblem) return createEmptyPlan({ columnProblem });

  const orderChoice = await createDateOrderChoice(
    reader.listDistinctCells('date'),
    options.dateOrder,
    scaleProgress(onProgress, 0, 0.1),
  );
  const scaleChoice = createRatingScaleChoice(reader, options.ratingScale);
  const choices = [orderChoice, scaleChoice, ...listDefaultChoices(reader, options)].filter(
    (choice) => choice !== null,
  );
  if (choices.some(isUnanswered)) return createEmptyPlan({ choices });

  const { storedItems, storedShaves } = context;
  const { entries, refusedRows } = await readLogEntries(
    {
      reader,
      rows: table.rows,
      resolver: createItemResolver(storedItems, context.createId),
      dateOrder: orderChoice?.value ?? 'dayFirst',
      ratingScale: scaleChoice?.value ?? MAX_RATING,
      timeContext: context,
    },
    scaleProgress(onProgress, 0.1, 0.7),
  );
  const editedItemIds = new Set(storedItems.filter((item) => item.isEdited).map(({ id }) => id));
  const existingEntries = await findExistingEntries(
    { entries, storedShaves, editedItemIds, defaults: options },
    scaleProgress(onProgress, 0.7, 0.9),
  );

  const newRows: RowSummary[] = [];
  const existingRows: RowSummary[] = [];
  await forEachWithProgress(entries, scaleProgress(onProgress, 0.9, 1), (entry) => {
    (existingEntries.has(entry) ? existingRows : newRows).push(summarizeEntry(entry));
  });

  const additions = entries.filter((entry) => !existingEntries.has(entry));
  const newItems = listNewItems(additions);
  const capabilities = listItemCapabilities(storedItems, newItems);
  if (additions.length > 0)
    capabilities.unshift({ name: 'addShaves', total: storedShaves.length + additions.length });
  const remarks = [...listRemarks(additions), ...remarkOnOmissions(table, options)];
  return {
    additions,
    newItems,
    preview: {
      ...EMPTY_PREVIEW,
      choices,
      newRows,
      existingRows,
      refusedRows,
      newItemCount: newItems.length,
      remarks,
      capabilities,
    },
  };
};

import type { ShaveRecord } from '@third-pass/protocol';
import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { groupBy } from '../../utils/collections';
import type { ShaveTime } from '../shaves';
import type { ImportOptions } from './import-options';
import type { LogEntry } from './log-entries';
import { forEachWithProgress, scaleProgress, type ProgressListener } from './progress';

/** `isEdited` is whether the user has changed the shave since it was created. */
export type StoredShave = Pick<
  ShaveRecord,
  'performedAt' | 'utcOffsetMinutes' | 'area' | 'items' | 'setting' | 'passes' | 'rating' | 'notes'
> & { bladeUse: number | null; isEdited: boolean };

type MatchInput = {
  entries: LogEntry[];
  storedShaves: StoredShave[];
  editedItemIds: ReadonlySet<string>;
  defaults: Pick<ImportOptions, 'area' | 'passes'>;
};

const DETAILS = ['area', 'setting', 'passes', 'rating', 'notes'] as const;
/** Bounds the pairwise comparison when thousands of shaves share a day. */
const MAX_CANDIDATES_PER_DAY = 50;

// Wall-clock time, so that a file without offsets still matches after the phone has travelled.
const getLocalMinute = ({ performedAt, utcOffsetMinutes }: ShaveTime) =>
  Math.floor(performedAt / millisecondsInMinute) + utcOffsetMinutes;

const getDayNumber = (time: ShaveTime) => Math.floor(getLocalMinute(time) / minutesInDay);

const toExactKey = (shave: Omit<StoredShave, 'items' | 'isEdited'>, itemIds: string[]) =>
  JSON.stringify([
    getLocalMinute(shave),
    itemIds.sort(),
    shave.bladeUse,
    DETAILS.map((detail) => shave[detail]),
  ]);

const isSameShave = (entry: LogEntry, stored: StoredShave, editedItemIds: ReadonlySet<string>) => {
  const isSameMinute = getLocalMinute(entry) === getLocalMinute(stored);
  if (entry.hasTime && !isSameMinute) return false;

  const storedBySlot = groupBy(stored.items, ({ slot }) => slot);
  const comparableLinks = entry.items.filter(({ slot }) => storedBySlot.has(slot));
  const matchingLinks = comparableLinks.filter(({ slot, item }) =>
    // A name that the den lacks may be the former name of an item that was edited.
    storedBySlot
      .get(slot)
      ?.some(({ itemId }) =>
        item.isNew ? isSameMinute && editedItemIds.has(itemId) : itemId === item.id,
      ),
  );
  if (matchingLinks.length === 0) return false;
  if (stored.isEdited && isSameMinute) return true;

  return (
    matchingLinks.length === comparableLinks.length &&
    DETAILS.every(
      (detail) =>
        entry[detail] === null || stored[detail] === null || entry[detail] === stored[detail],
    )
  );
};

/**
 * The entries that are already in the log. Each stored shave accounts for one entry at most, so two
 * identical rows are two shaves. Exact copies are paired first, then shaves that nothing tells apart.
 */
export const findExistingEntries = async (
  { entries, storedShaves, editedItemIds, defaults }: MatchInput,
  onProgress: ProgressListener,
) => {
  const existingEntries = new Set<LogEntry>();
  if (storedShaves.length === 0) return existingEntries;

  const keyedShaves: { key: string; shave: StoredShave }[] = [];
  await forEachWithProgress(storedShaves, scaleProgress(onProgress, 0, 0.4), (shave) => {
    keyedShaves.push({
      key: toExactKey(
        shave,
        shave.items.map(({ itemId }) => itemId),
      ),
      shave,
    });
  });
  const unmatchedByKey = groupBy(keyedShaves, ({ key }) => key);
  await forEachWithProgress(entries, scaleProgress(onProgress, 0.4, 0.8), (entry) => {
    const shave = {
      ...entry,
      area: entry.area ?? defaults.area,
      passes: entry.passes ?? defaults.passes,
    };
    const key = toExactKey(
      shave,
      entry.items.map(({ item }) => item.id),
    );
    if (unmatchedByKey.get(key)?.pop()) existingEntries.add(entry);
  });

  const unmatchedByDay = groupBy([...unmatchedByKey.values()].flat(), ({ shave }) =>
    getDayNumber(shave),
  );
  await forEachWithProgress(entries, scaleProgress(onProgress, 0.8, 1), (entry) => {
    const candidates = unmatchedByDay.get(getDayNumber(entry));
    if (!candidates || existingEntries.has(entry)) return;
    const index = candidates
      .slice(0, MAX_CANDIDATES_PER_DAY)
      .findIndex(({ shave }) => isSameShave(entry, shave, editedItemIds));
    if (index < 0) return;
    candidates.splice(index, 1);
    existingEntries.add(entry);
  });
  return existingEntries;
};

import { CATEGORIES, type Category, type ItemRecord } from '@third-pass/protocol';
import { compareStrings } from '../../utils/collections';
import { SLOT_ORDER, SOFTWARE } from '../categories';
import { formatItemName } from '../items';
import { toLocalTime, toWallClockIso } from '../local-time';
import { joinList, normalizeName } from './cell-text';
import { EXPORT_COLUMNS } from './fields';
import { createItemIndex } from './item-names';
import type { StoredShave } from './match-shaves';
import { writeCsv } from './write-csv';

type NamedItem = Pick<ItemRecord, 'id' | 'category' | 'brand' | 'name' | 'deletedAt'>;

type DenItem = Omit<ItemRecord, 'tagIds'> & {
  nameKey: string;
  tags: string[];
  useCount: number;
  lastUsedAt: number | null;
  lastUsedOffsetMinutes: number | null;
};

/** ISO 8601 to the second, at the offset where the shave happened: 2027-01-08T07:12:00-08:00. */
const formatInstant = (instant: number, utcOffsetMinutes: number) => {
  const wallClock = toWallClockIso(instant, utcOffsetMinutes);
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  return `${wallClock.slice(0, 19)}${sign}${toLocalTime(0, Math.abs(utcOffsetMinutes))}`;
};

const compareItems = (a: DenItem, b: DenItem) =>
  CATEGORIES.indexOf(a.category) - CATEGORIES.indexOf(b.category) ||
  compareStrings(a.nameKey, b.nameKey);

export const formatDenCsv = (items: DenItem[]) =>
  writeCsv([
    EXPORT_COLUMNS.den,
    ...[...items]
      .sort(compareItems)
      .map((item) => [
        item.category,
        normalizeName(item.brand),
        normalizeName(item.name),
        normalizeName(item.material ?? ''),
        item.category === 'razor' ? item.aggression : null,
        item.rating,
        item.scentCategory,
        joinList(item.tags.map(normalizeName)),
        item.status,
        item.useCount,
        item.lastUsedAt === null
          ? null
          : formatInstant(item.lastUsedAt, item.lastUsedOffsetMinutes ?? 0),
      ]),
  ]);

/** How the log names each of `items`, by item id, such that an import finds the same item. */
const createItemCells = (items: NamedItem[]) => {
  const index = createItemIndex(items.filter(({ deletedAt }) => deletedAt === null));
  return new Map(
    items.map((item) => {
      const dashedName = normalizeName(`${item.brand} - ${item.name}`);
      const isDashed =
        SOFTWARE.includes(item.category) &&
        index.findInCategory(item.category, dashedName) === item;
      const text = isDashed ? dashedName : normalizeName(formatItemName(item));
      // A moved fragrance leaves its column once another fragrance has taken its name.
      const fitsFragranceColumn = index.findForSlot('fragrance', text) === item;
      const getColumn = (slot: Category) =>
        slot === 'fragrance' && fitsFragranceColumn ? slot : item.category;
      return [item.id, { text, getColumn }];
    }),
  );
};

export const formatLogCsv = (shaves: StoredShave[], items: NamedItem[]) => {
  const itemCells = createItemCells(items);

  const formatSlots = (shave: StoredShave) => {
    const cells = SLOT_ORDER.map(() => '');
    for (const { itemId, slot } of shave.items) {
      const itemCell = itemCells.get(itemId);
      // Sync can deliver a shave before its items.
      if (!itemCell) continue;
      const column = itemCell.getColumn(slot);
      const index = SLOT_ORDER.indexOf(column);
      const text = column === 'additionalCare' ? joinList([itemCell.text]) : itemCell.text;
      cells[index] = cells[index] ? `${cells[index]};${text}` : text;
    }
    return cells;
  };

  return writeCsv([
    EXPORT_COLUMNS.log,
    ...shaves.map((shave) => [
      formatInstant(shave.performedAt, shave.utcOffsetMinutes),
      shave.area,
      ...formatSlots(shave),
      shave.bladeUse,
      normalizeName(shave.setting ?? ''),
      shave.passes,
      shave.rating,
      shave.notes,
    ]),
  ]);
};

import {
  countSchema,
  MAX_ITEMS_PER_SHAVE,
  shortTextSchema,
  type Category,
} from '@third-pass/protocol';
import { SLOT_ORDER } from '../categories';
import { RefusalError } from '../errors';
import { foldText } from '../fold-text';
import { isEmptyMarker } from './cell-text';
import type { ItemResolver, LogItem } from './item-resolver';
import { parseUseNumber } from './numbers';
import type { TableRow } from './parse-rows';
import type { TableReader } from './table-reader';

export type Gear = { items: { slot: Category; item: LogItem }[]; bladeUse: number | null };

const BLADE_WITH_USE =
  /^(.*?\S) ?(?:[([{] ?(?:use |#|x)?(\d{1,3})(?:st|nd|rd|th|x)?(?: use|\/\d+)? ?[)\]}])$/i;
const DITTO = /^(?:same|same as above|ditto|["〃”^]|'')$/i;
const SPREADSHEET_ERROR = /^#(?:REF!|VALUE!|NAME\?|DIV\/0!|ERROR!)$/;

const splitBladeCell = (cell: string) => {
  const [, name, use] = BLADE_WITH_USE.exec(cell) ?? [];
  return name && Number(use) > 0 ? { name, use: Number(use) } : null;
};

/** Returns a function that reads the items and the blade count of each of `rows`, in file order. */
export const createGearReader = (reader: TableReader, rows: TableRow[], resolver: ItemResolver) => {
  const previousNames = new Map<Category, string[]>();

  // The number in "Personna (74)" is part of the name if the count column ever disagrees with it.
  const numberedBladeKeys = new Set<string>();
  for (const row of rows) {
    const count = reader.readValue(row, 'bladeUse');
    const cell = reader.readCell(row, 'blade');
    const use = count && splitBladeCell(cell)?.use;
    if (use && use !== parseUseNumber(count)) numberedBladeKeys.add(foldText(cell));
  }

  const readNames = (row: TableRow, slot: Category) => {
    const cells =
      slot === 'additionalCare'
        ? reader.readList(row, slot, (cell) => resolver.isInDen(slot, cell))
        : [reader.readCell(row, slot)].filter(Boolean);
    const names = cells.flatMap((cell) => {
      const isMarker = isEmptyMarker(cell) || DITTO.test(cell) || SPREADSHEET_ERROR.test(cell);
      if (!isMarker || resolver.isInDen(slot, cell)) return [cell];
      if (isEmptyMarker(cell)) return [];
      const repeatedNames = DITTO.test(cell) && previousNames.get(slot);
      if (!repeatedNames) throw reader.createCellError(row, slot, "Write the item's name");
      return repeatedNames;
    });
    if (names.length > 0) previousNames.set(slot, names);

    const brand = reader.readValue(row, `${slot}Brand`);
    if (!brand) return names;
    return names.length > 0 ? names.map((name) => `${brand} - ${name}`) : [brand];
  };

  const readBlade = (row: TableRow) => {
    const names = readNames(row, 'blade');
    const [cell = ''] = names;
    const count = reader.readNumber(row, 'bladeUse', countSchema, parseUseNumber);
    if (count === 0 && cell)
      throw reader.createCellError(row, 'bladeUse', "A blade's first use is 1");

    const split = splitBladeCell(cell);
    const hasInlineUse =
      split &&
      !numberedBladeKeys.has(foldText(reader.readCell(row, 'blade'))) &&
      !resolver.isInDen('blade', cell);
    return hasInlineUse ? { names: [split.name], use: split.use } : { names, use: count || null };
  };

  const resolveItem = (row: TableRow, slot: Category, name: string) => {
    const item = resolver.resolveItem(slot, name);
    reader.validateValue(row, slot, shortTextSchema, item.brand);
    reader.validateValue(row, slot, shortTextSchema, item.name);
    return item;
  };

  return (row: TableRow): Gear => {
    const blade = readBlade(row);
    const items = SLOT_ORDER.flatMap((slot) => {
      const names = slot === 'blade' ? blade.names : readNames(row, slot);
      const slotItems = new Set(names.map((name) => resolveItem(row, slot, name)));
      return [...slotItems].map((item) => ({ slot, item }));
    });
    if (items.length === 0) throw new RefusalError('No razor, soap or other item.');
    if (items.length > MAX_ITEMS_PER_SHAVE)
      throw new RefusalError(`More than ${MAX_ITEMS_PER_SHAVE} items.`);
    return { items, bladeUse: blade.use };
  };
};

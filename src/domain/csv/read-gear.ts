import {
  countSchema,
  MAX_ITEMS_PER_SHAVE,
  MAX_THRESHOLD,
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

const BLADE_WITH_USE = /^(.*?\S)(?: ?[([{]([^([{]{1,12})[)\]}]| ([#x]\d+))$/;
const DITTO = /^(?:same|same as above|ditto|["〃”^]|'')$/i;
const SPREADSHEET_ERROR = /^#(?:REF!|VALUE!|NAME\?|DIV\/0!|ERROR!)$/;

/** Splits "Astra (3)". The bound keeps the year in "Gillette Blue (1962)" from being a count. */
const splitBladeCell = (cell: string) => {
  const [, name, bracketedUse, bareUse] = BLADE_WITH_USE.exec(cell) ?? [];
  const use = parseUseNumber(bracketedUse?.trim() ?? bareUse ?? '');
  return name && Number.isInteger(use) && use > 0 && use <= MAX_THRESHOLD ? { name, use } : null;
};

export const listMatchedSlots = ({ hasField }: TableReader) =>
  SLOT_ORDER.filter((slot) => hasField(slot) || hasField(`${slot}Brand`));

/** Returns a function that reads the items and the blade count of each of `rows`, in file order. */
export const createGearReader = (reader: TableReader, rows: TableRow[], resolver: ItemResolver) => {
  const slots = listMatchedSlots(reader);
  const brandedSlots = slots.filter((slot) => reader.hasField(`${slot}Brand`));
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

    const brand = brandedSlots.includes(slot) && reader.readValue(row, `${slot}Brand`);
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
    if (item.isNew) {
      reader.validateValue(row, slot, shortTextSchema, item.brand);
      reader.validateValue(row, slot, shortTextSchema, item.name);
    }
    return item;
  };

  return (row: TableRow): Gear => {
    const blade = readBlade(row);
    const items: Gear['items'] = [];
    for (const slot of slots) {
      for (const name of slot === 'blade' ? blade.names : readNames(row, slot)) {
        const item = resolveItem(row, slot, name);
        if (!items.some((link) => link.slot === slot && link.item === item))
          items.push({ slot, item });
        if (items.length > MAX_ITEMS_PER_SHAVE) {
          throw new RefusalError(`More than ${MAX_ITEMS_PER_SHAVE} items.`);
        }
      }
    }
    if (items.length === 0) throw new RefusalError('No razor, soap or other item.');
    return { items, bladeUse: blade.use };
  };
};

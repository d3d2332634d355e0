import type { Category, Format } from '@third-pass/protocol';
import { foldText } from '../fold-text';
import { createBlankItem, formatItemName, type ItemFields } from '../items';
import { normalizeName } from './cell-text';

type ItemName = { brand: string; name: string };
type NamedItem = ItemName & { category: Category };

const BRAND_AND_NAME = /^(.+?) [-–—] (.+)$/;

const FORMAT_PATTERNS: [Format, RegExp][] = [
  ['shavette', /\b(?:shavette|hair shaper|sextoblade)\b/],
  ['artistClub', /\bartist club\b/],
  ['injector', /\binjector\b/],
  ['singleEdge', /\b(?:gem|ever-ready|single edge)\b/],
  ['cartridge', /\b(?:cartridge|mach ?3)\b/],
];
const STRAIGHT_RAZOR = /\b(?:straight(?! (?:bar|cut))|kamisori)\b/;

/** Splits "Maker - Scent". Any other `text` is all name. */
export const splitItemName = (text: string): ItemName => {
  const [, brand = '', name = text] = BRAND_AND_NAME.exec(text) ?? [];
  return { brand, name };
};

/** A new item. CSV files have no format column, so a razor or blade takes the one its name states. */
export const createNamedItem = (category: Category, itemName: ItemName): ItemFields => {
  const item = { ...createBlankItem(category), ...itemName };
  if (item.format === null) return item;
  const text = foldText(formatItemName(itemName));
  const statedFormat = FORMAT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
  const isStraight = category === 'razor' && STRAIGHT_RAZOR.test(text);
  return { ...item, format: statedFormat ?? (isStraight ? 'straight' : item.format) };
};

/** Finds `items` by the text that names them in a cell. */
export const createItemIndex = <Item extends NamedItem>(items: Item[]) => {
  const itemsByKey = new Map<string, Item>();
  const toKey = (category: Category, text: string) =>
    `${category} ${foldText(normalizeName(text))}`;

  const getItem = (item: NamedItem) => itemsByKey.get(toKey(item.category, formatItemName(item)));
  const addItem = (item: Item) => {
    if (!getItem(item)) itemsByKey.set(toKey(item.category, formatItemName(item)), item);
  };
  const findInCategory = (category: Category, text: string) =>
    itemsByKey.get(toKey(category, text)) ?? getItem({ category, ...splitItemName(text) });

  items.forEach(addItem);
  return {
    /** The item with the category, brand and name of `item`. */
    getItem,
    addItem,
    findInCategory,
    /** A fragrance that was moved to additional care keeps its slot in past shaves. */
    findForSlot: (slot: Category, text: string) =>
      findInCategory(slot, text) ??
      (slot === 'fragrance' ? findInCategory('additionalCare', text) : undefined),
  };
};

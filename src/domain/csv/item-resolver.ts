import type { Category } from '@third-pass/protocol';
import { foldText } from '../fold-text';
import type { NewItem, StoredItem } from './import-plan';
import { createItemIndex, createNamedItem, splitItemName } from './item-names';

export type LogItem = (StoredItem & { isNew: false }) | (NewItem & { isNew: true });
export type ItemResolver = ReturnType<typeof createItemResolver>;

const MAX_BRAND_WORDS = 6;

/** Turns the cells of a log into items of the den, or into new items. */
export const createItemResolver = (storedItems: StoredItem[], createId: () => string) => {
  const storedIndex = createItemIndex(
    storedItems.map((item): LogItem => ({ ...item, isNew: false })),
  );
  const newIndex = createItemIndex<LogItem>([]);
  const brandsByKey = new Map(storedItems.map(({ brand }) => [foldText(brand), brand]));
  // A log repeats a few hundred names, and folding them is the slow part of reading it.
  const cache = new Map<string, LogItem>();

  /** "Merkur 37C" has a brand if the den already holds a Merkur. */
  const splitAtKnownBrand = (text: string) => {
    const words = text.split(' ');
    for (
      let wordCount = Math.min(words.length - 1, MAX_BRAND_WORDS);
      wordCount > 0;
      wordCount -= 1
    ) {
      const brand = brandsByKey.get(foldText(words.slice(0, wordCount).join(' ')));
      if (brand) return { brand, name: words.slice(wordCount).join(' ') };
    }
    return { brand: '', name: text };
  };

  const createItem = (slot: Category, text: string) => {
    const itemName = splitItemName(text);
    const fields = createNamedItem(slot, itemName.brand ? itemName : splitAtKnownBrand(text));
    const item: LogItem = { ...fields, id: createId(), isNew: true };
    newIndex.addItem(item);
    return item;
  };

  return {
    isInDen: (slot: Category, text: string) => storedIndex.findForSlot(slot, text) !== undefined,

    resolveItem: (slot: Category, text: string) => {
      const cacheKey = `${slot} ${text}`;
      const item =
        cache.get(cacheKey) ??
        storedIndex.findForSlot(slot, text) ??
        newIndex.findInCategory(slot, text) ??
        createItem(slot, text);
      cache.set(cacheKey, item);
      return item;
    },
  };
};

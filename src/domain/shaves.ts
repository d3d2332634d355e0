import type { Category, ShaveItem } from '@third-pass/protocol';

/** When a shave happened, and the UTC offset of the place where it did. */
export type ShaveTime = { performedAt: number; utcOffsetMinutes: number };

export const isMultiSelect = (slot: Category) => slot === 'additionalCare';

export const findSlotItem = <Entry extends { slot: Category }>(
  entries: readonly Entry[],
  slot: Category,
) => entries.find((entry) => entry.slot === slot);

export const findSlotItemId = (items: readonly ShaveItem[], slot: Category) =>
  findSlotItem(items, slot)?.itemId ?? null;

type Pickable = { id: string; category: Category };

/** Puts each item in the slot of its present category, which a moved fragrance has changed. */
export const assignSlots = <Item extends Pickable>(items: readonly Item[]) =>
  items.map((item) => ({ ...item, slot: item.category }));

/** `picks` without `item` if they have it. Otherwise with it, in place of the slot's earlier pick. */
export const togglePick = <Item extends Pickable & { slot: Category }>(
  picks: readonly Item[],
  item: Item,
) => {
  if (picks.some(({ id }) => id === item.id)) return picks.filter(({ id }) => id !== item.id);
  return [...picks.filter(({ slot }) => slot !== item.slot || isMultiSelect(slot)), item];
};

/** Adds the first of `matches` for each slot that `picks` leave empty. */
export const fillEmptySlots = <Item extends { slot: Category }>(
  picks: readonly Item[],
  matches: readonly Item[],
) => {
  const filled = [...picks];
  for (const match of matches) {
    if (!findSlotItem(filled, match.slot)) filled.push(match);
  }
  return filled;
};

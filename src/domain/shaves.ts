import type { Category, ShaveItem } from '@third-pass/protocol';
import type { PickedItem } from '../validation/picked-item';

/** When a shave happened, and the UTC offset of the place where it did. */
export type ShaveTime = { performedAt: number; utcOffsetMinutes: number };

export const isMultiSelect = (slot: Category) => slot === 'additionalCare';

export const findSlotItem = <Entry extends { slot: Category }>(
  entries: readonly Entry[],
  slot: Category,
) => entries.find((entry) => entry.slot === slot);

export const findSlotItemId = (items: readonly ShaveItem[], slot: Category) =>
  findSlotItem(items, slot)?.itemId ?? null;

/** Puts each item in the slot of its present category, which a moved fragrance has changed. */
export const assignSlots = <Item extends { category: Category }>(items: readonly Item[]) =>
  items.map((item) => ({ ...item, slot: item.category }));

/** `picks` without `item` if they have it. Otherwise with it, in place of the slot's earlier pick. */
export const togglePick = (picks: readonly PickedItem[], item: PickedItem) => {
  if (picks.some(({ id }) => id === item.id)) return picks.filter(({ id }) => id !== item.id);
  return [...picks.filter(({ slot }) => slot !== item.slot || isMultiSelect(slot)), item];
};

/** Fills each slot that `picks` leave empty with the first active item of `matches`. */
export const addMatches = (
  picks: readonly PickedItem[],
  matches: readonly Omit<PickedItem, 'slot'>[],
) => {
  const filled = [...picks];
  for (const match of assignSlots(matches)) {
    if (match.status === 'active' && !findSlotItem(filled, match.slot))
      filled.push({ ...match, isMatched: true });
  }
  return filled;
};

export const describeSavedShave = ({ useNumber }: { useNumber: number | null }) =>
  useNumber === null ? 'Shave saved' : `Shave saved, blade use ${useNumber}`;

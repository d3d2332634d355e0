import { SLOT_ORDER, sortBySlot } from '../../src/domain/categories';

export const buildSharedItem = (slot, name, brand = '') => ({ slot, name, brand, format: null });

/** One item for each slot in turn, then further additional cares. */
export const buildSharedItems = (itemCount, name = 'Item') =>
  sortBySlot(
    Array.from({ length: itemCount }, (_, index) =>
      buildSharedItem(SLOT_ORDER[index] ?? 'additionalCare', name),
    ),
  );

export const buildSharedShave = (items, fields = {}) => ({
  localDay: '2027-01-08',
  area: 'face',
  items,
  bladeUseNumber: null,
  setting: null,
  passes: 3,
  rating: null,
  notes: null,
  ...fields,
});

import {
  buildSharedItem,
  buildSharedItems,
  buildSharedShave,
} from '../../../test/support/shared-shave';
import { SLOT_ORDER } from '../../domain/categories';
import { limitRows, listItemRows } from './item-rows';

const buildRows = (itemCount) => listItemRows(buildSharedShave(buildSharedItems(itemCount)));

test('the razor shows its setting, and the blade its use number', () => {
  const items = [buildSharedItem('razor', 'CB', 'Karve'), buildSharedItem('blade', 'Nacet')];
  const shave = buildSharedShave(items, { setting: 'Plate C', bladeUseNumber: 3 });
  expect(listItemRows(shave)).toMatchObject([
    { label: 'RAZOR', name: 'Karve CB (Plate C)', badge: null },
    { label: 'BLADE', name: 'Nacet', badge: 'USE 3' },
  ]);
});

test('a blade without a use number has no badge', () => {
  const shave = buildSharedShave([buildSharedItem('blade', 'Nacet')]);
  expect(listItemRows(shave)).toMatchObject([{ badge: null }]);
});

describe('limitRows', () => {
  test('keeps every row up to the limit', () => {
    expect(limitRows(buildRows(16), 16)).toEqual(buildRows(16));
  });

  test.each([
    [17, '+ 2 more'],
    [50, '+ 35 more'],
  ])('ends %i rows with "%s"', (itemCount, expected) => {
    const rows = limitRows(buildRows(itemCount), 16);
    expect(rows).toHaveLength(16);
    expect(rows.at(-1).name).toBe(expected);
  });

  test('keeps an item of every slot', () => {
    const slots = limitRows(buildRows(50), 16).map(({ slot }) => slot);
    expect([...new Set(slots)]).toEqual([...SLOT_ORDER, null]);
  });
});

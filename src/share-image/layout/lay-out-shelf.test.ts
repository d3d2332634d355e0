import { buildSharedItem, buildSharedItems } from '../../../test/support/shared-shave';
import { getDrawing } from '../../components/line-art/drawings';
import { SLOT_ORDER } from '../../domain/categories';
import { layOutShelf } from './lay-out-shelf';

const frame = { x: 0, y: 100, width: 1080, height: 600 };
const bounds = { x: 10, y: 6, width: 40, height: 50 };

const layOutItems = (items) => layOutShelf(items, frame, () => bounds);
const listDrawings = (items) => layOutItems(items).drawings.map(({ drawing }) => drawing);

test('a full shave shows its four most prominent items, with the razor in the middle', () => {
  const expectedSlots = ['splash', 'brush', 'razor', 'soap'];
  expect(listDrawings(buildSharedItems(14))).toEqual(expectedSlots.map((slot) => getDrawing(slot)));
});

test.each(SLOT_ORDER)('a shave with only a %s shows it', (slot) => {
  expect(listDrawings([buildSharedItem(slot, 'Item')])).toEqual([getDrawing(slot)]);
});

test('a straight razor is not drawn as a safety razor', () => {
  const straight = { ...buildSharedItem('razor', 'Bismarck'), format: 'straight' };
  expect(listDrawings([straight])[0].outline).not.toBe(getDrawing('razor').outline);
});

test('every drawing stands on the shelf', () => {
  const { drawings, shelfY } = layOutItems(buildSharedItems(14));
  const bottoms = drawings.map(
    ({ origin, scale }) => origin.y + (bounds.y + bounds.height) * scale,
  );
  expect(bottoms.map(Math.round)).toEqual([shelfY, shelfY, shelfY, shelfY]);
});

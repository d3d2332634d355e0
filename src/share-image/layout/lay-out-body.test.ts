import { MAX_COUNT, MAX_ITEMS_PER_SHAVE, MAX_NAME_LENGTH } from '@third-pass/protocol';
import fc from 'fast-check';
import { buildSharedItems, buildSharedShave } from '../../../test/support/shared-shave';
import { BODY } from './geometry';
import { listItemRows } from './item-rows';
import { layOutBody } from './lay-out-body';

const WIDE_PHOTO = { width: 2048, height: 1536 };
const TALL_PHOTO = { width: 1536, height: 2048 };
/** The width of every VT323 glyph, in ems. */
const ADVANCE = 0.4;

const countLines = ({ text, fontSize, maxWidth = Infinity }) =>
  Math.max(1, Math.ceil((text.length * fontSize * ADVANCE) / maxWidth));

const measureText = (block) => ({
  width: Math.min(block.text.length * block.fontSize * ADVANCE, block.maxWidth ?? Infinity),
  height: Math.min(countLines(block), block.maxLines ?? 1) * block.fontSize,
});

const layOutItems = (items, photo = null) =>
  layOutBody(
    listItemRows(buildSharedShave(items, { bladeUseNumber: MAX_COUNT })),
    photo,
    measureText,
  );

const listNames = ({ columns }) => columns.flatMap(({ rows }) => rows.map(({ name }) => name));

/** The picture and each icon, label, name and badge, in the image's coordinates. */
const listRects = ({ pictureFrame, columns }) => [
  pictureFrame,
  ...columns.flatMap(({ origin, rows }) =>
    rows
      .flatMap(({ icon, label, name, badge }) => [
        icon,
        { ...label, ...measureText(label) },
        { ...name, ...measureText(name) },
        ...(badge ? [badge.frame] : []),
      ])
      .map((rect) => ({ ...rect, x: origin.x + rect.x, y: origin.y + rect.y })),
  ),
];

const isOverlapping = (a, b) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

const isInsideBody = ({ x, y, width, height }) =>
  x >= 0 && y >= BODY.y && x + width <= BODY.width && y + height <= BODY.y + BODY.height;

const arbitraryEdge = fc.integer({ min: 1, max: 2048 });
const arbitraryLayout = fc
  .record({
    nameLengths: fc.constantFrom(20, 45, 3 * MAX_NAME_LENGTH).chain((max) =>
      fc.array(fc.integer({ min: 1, max }), {
        minLength: 1,
        maxLength: MAX_ITEMS_PER_SHAVE,
        size: 'max',
      }),
    ),
    photo: fc.option(fc.record({ width: arbitraryEdge, height: arbitraryEdge })),
  })
  .map(({ nameLengths, photo }) => {
    const items = buildSharedItems(nameLengths.length).map((item, index) => ({
      ...item,
      name: 'x'.repeat(nameLengths[index]),
    }));
    return layOutItems(items, photo);
  });

const assertForAnyLayout = (predicate) =>
  fc.assert(fc.property(arbitraryLayout, predicate), { numRuns: 500 });

test('everything stays between the header and the footer', () => {
  assertForAnyLayout((layout) => listRects(layout).every(isInsideBody));
});

test('nothing overlaps', () => {
  assertForAnyLayout((layout) =>
    listRects(layout).every((rect, index, rects) =>
      rects.slice(index + 1).every((other) => !isOverlapping(rect, other)),
    ),
  );
});

test('the picture keeps at least a quarter of the body', () => {
  assertForAnyLayout(({ pictureFrame }) => pictureFrame.height >= BODY.height / 4);
});

test('fewer items get larger type', () => {
  const getFontSize = (itemCount) =>
    listNames(layOutItems(buildSharedItems(itemCount)))[0].fontSize;
  expect(getFontSize(1)).toBeGreaterThan(getFontSize(6));
  expect(getFontSize(6)).toBeGreaterThan(getFontSize(14));
});

test('14 short names fill two columns', () => {
  const { columns } = layOutItems(buildSharedItems(14));
  expect(columns.map(({ rows }) => rows.length)).toEqual([7, 7]);
});

test('long names wrap whole while there is room', () => {
  const names = listNames(layOutItems(buildSharedItems(5, 'x'.repeat(MAX_NAME_LENGTH))));
  expect(names.filter((name) => countLines(name) <= name.maxLines)).toHaveLength(5);
});

test('a wide photo goes above the list', () => {
  expect(layOutItems(buildSharedItems(6), WIDE_PHOTO).pictureFrame.width).toBe(BODY.width);
});

test('a tall photo goes beside the list', () => {
  expect(layOutItems(buildSharedItems(6), TALL_PHOTO).pictureFrame.height).toBe(BODY.height);
});

test('a tall photo goes above a list that does not fit beside it', () => {
  const items = buildSharedItems(14, 'x'.repeat(MAX_NAME_LENGTH));
  expect(layOutItems(items, TALL_PHOTO).pictureFrame.width).toBe(BODY.width);
});

import type { Category } from '@third-pass/protocol';
import { getDrawing, type Drawing } from '../../components/line-art/drawings';
import type { SharedItem } from '../../domain/post';
import { getCenter, MARGIN, type Point, type Rect } from './geometry';

export type PlacedDrawing = { drawing: Drawing; origin: Point; scale: number };

/** The slots in order of prominence, each with its drawing's size relative to the razor's. */
const RELATIVE_SIZES: [Category, number][] = [
  ['razor', 1],
  ['brush', 1],
  ['soap', 0.72],
  ['splash', 0.85],
  ['bowl', 0.72],
  ['fragrance', 0.72],
  ['balm', 0.8],
  ['preshave', 0.8],
  ['blade', 0.55],
  ['scentOil', 0.65],
  ['additionalCare', 0.6],
];
const MAX_DRAWING_COUNT = 4;
/** In the drawings' own units. */
const GAP = 5;
/** As a fraction of the frame's height. */
const MAX_DRAWING_HEIGHT = 0.66;

/**
 * Stands line art of the most prominent `items` side by side in `frame`, for a shave without a photo.
 * `getBounds` gives the box that a drawing occupies in its own units.
 */
export const layOutShelf = (
  items: SharedItem[],
  frame: Rect,
  getBounds: (drawing: Drawing) => Rect,
) => {
  const byProminence = RELATIVE_SIZES.flatMap(([slot, size]) => {
    const item = items.find((candidate) => candidate.slot === slot);
    return item ? [{ drawing: getDrawing(slot, item.format), size }] : [];
  })
    .slice(0, MAX_DRAWING_COUNT)
    .map((entry) => ({ ...entry, bounds: getBounds(entry.drawing) }));
  // The most prominent in the middle, and the others on alternate sides.
  const entries = [
    ...byProminence.filter((_, index) => index % 2 === 1).reverse(),
    ...byProminence.filter((_, index) => index % 2 === 0),
  ];

  const width = entries.reduce((sum, { bounds, size }) => sum + bounds.width * size + GAP, -GAP);
  const height = Math.max(...entries.map(({ bounds, size }) => bounds.height * size));
  const unit = Math.min(
    (frame.width - 3 * MARGIN) / width,
    (frame.height * MAX_DRAWING_HEIGHT) / height,
  );
  const shelfY = Math.round(getCenter(frame).y + (height * unit) / 2);

  const drawings: PlacedDrawing[] = [];
  let x = getCenter(frame).x - (width * unit) / 2;
  for (const { drawing, bounds, size } of entries) {
    const scale = size * unit;
    const origin = { x: x - bounds.x * scale, y: shelfY - (bounds.y + bounds.height) * scale };
    drawings.push({ drawing, origin, scale });
    x += bounds.width * scale + GAP * unit;
  }
  return { drawings, shelfY, unit };
};

import { createRange } from '../../utils/collections';
import { getVisibleFraction } from './fit-photo';
import { BODY, MARGIN, type Point, type Rect, type Size } from './geometry';
import { limitRows, type ItemRow } from './item-rows';
import { layOutColumn, type ColumnStyle, type PlacedRow } from './lay-out-column';
import type { MeasureText } from './text';

/** The picture and the item list never overlap, so the text is legible whatever the photo. */
export type BodyLayout = { pictureFrame: Rect; columns: { origin: Point; rows: PlacedRow[] }[] };

/** A way to set the list, which is used if the list is then at most `maxHeight` tall. */
type ListStyle = ColumnStyle & { columnCount: number; maxHeight: number };

const PADDING = 36;
const MAX_ROW_COUNT = 16;
/** The list moves beside a photo that would keep less than this fraction above it. */
const PREFERRED_VISIBLE_FRACTION = 0.6;
/** More lines than any list has the height for, so no name is cut. */
const UNLIMITED_LINES = 50;

const LIST_WIDTH = BODY.width - 2 * MARGIN;
const SIDE_PICTURE_FRAME = { ...BODY, width: 580 };

const TABLE = {
  columnCount: 1,
  width: LIST_WIDTH,
  labelPosition: 'left',
  maxLines: UNLIMITED_LINES,
} as const;
const STACKED = { ...TABLE, labelPosition: 'above' } as const;
const TWO_COLUMNS = { ...STACKED, columnCount: 2, width: (LIST_WIDTH - PADDING) / 2 };
const SIDE_COLUMN = { ...STACKED, width: BODY.width - SIDE_PICTURE_FRAME.width - 2 * PADDING };

/** In order of preference. Smaller type may take more height, so list and picture shrink together. */
const STYLES_BELOW: ListStyle[] = [
  { ...TABLE, fontSize: 64, maxHeight: 160 },
  { ...TABLE, fontSize: 52, maxHeight: 400 },
  { ...TABLE, fontSize: 46, maxHeight: 480 },
  { ...TWO_COLUMNS, fontSize: 40, maxHeight: 570 },
  { ...TABLE, fontSize: 40, maxHeight: 570 },
  { ...TWO_COLUMNS, fontSize: 36, maxHeight: 660 },
  { ...TABLE, fontSize: 34, maxHeight: 680 },
  { ...TABLE, fontSize: 32, maxHeight: 700, maxLines: 2 },
];
const DENSEST_STYLE: ListStyle = { ...TABLE, fontSize: 32, maxHeight: Infinity, maxLines: 1 };

const STYLES_BESIDE: ListStyle[] = [44, 40, 36, 32, 30].map((fontSize) => ({
  ...SIDE_COLUMN,
  fontSize,
  maxHeight: BODY.height - 2 * PADDING,
}));

const layOutList = (rows: ItemRow[], style: ListStyle, measureText: MeasureText) => {
  const rowsPerColumn = Math.ceil(rows.length / style.columnCount);
  const columns = createRange(0, style.columnCount - 1).map((index) => {
    const columnRows = rows.slice(index * rowsPerColumn, (index + 1) * rowsPerColumn);
    return layOutColumn(columnRows, style, measureText);
  });
  return {
    height: Math.max(...columns.map(({ height }) => height)),
    placeColumns: ({ x, y }: Point) =>
      columns.map((column, index) => ({
        origin: { x: x + index * (style.width + PADDING), y },
        rows: column.rows,
      })),
  };
};

const fitList = (rows: ItemRow[], styles: ListStyle[], measureText: MeasureText) => {
  for (const style of styles) {
    const list = layOutList(rows, style, measureText);
    if (list.height <= style.maxHeight) return list;
  }
  return null;
};

const layOutBelow = (rows: ItemRow[], measureText: MeasureText): BodyLayout => {
  const list =
    fitList(rows, STYLES_BELOW, measureText) ?? layOutList(rows, DENSEST_STYLE, measureText);
  const height = Math.round(BODY.height - list.height - 2 * PADDING);
  const columns = list.placeColumns({ x: MARGIN, y: BODY.y + height + PADDING });
  return { pictureFrame: { ...BODY, height }, columns };
};

const layOutBeside = (rows: ItemRow[], measureText: MeasureText): BodyLayout | null => {
  const list = fitList(rows, STYLES_BESIDE, measureText);
  if (!list) return null;
  const y = Math.round(BODY.y + (BODY.height - list.height) / 2);
  const columns = list.placeColumns({ x: SIDE_PICTURE_FRAME.width + PADDING, y });
  return { pictureFrame: SIDE_PICTURE_FRAME, columns };
};

export const layOutBody = (allRows: ItemRow[], photo: Size | null, measureText: MeasureText) => {
  const rows = limitRows(allRows, MAX_ROW_COUNT);
  const below = layOutBelow(rows, measureText);
  if (!photo) return below;

  const visibleFraction = getVisibleFraction(photo, below.pictureFrame);
  const prefersBeside =
    visibleFraction < PREFERRED_VISIBLE_FRACTION &&
    visibleFraction < getVisibleFraction(photo, SIDE_PICTURE_FRAME);
  return prefersBeside ? (layOutBeside(rows, measureText) ?? below) : below;
};

import type { Rect } from './geometry';
import type { ItemRow } from './item-rows';
import type { MeasureText, PlacedText } from './text';

export type ColumnStyle = {
  width: number;
  fontSize: number;
  maxLines: number;
  labelPosition: 'left' | 'above';
};

/** The parts of a row, measured from the column's top left corner. */
export type PlacedRow = {
  row: ItemRow;
  icon: Rect;
  label: PlacedText;
  name: PlacedText;
  badge: { frame: Rect; text: PlacedText } | null;
};

export type ColumnLayout = { rows: PlacedRow[]; height: number };

// In multiples of the names' font size.
const PROPORTIONS = {
  left: { iconSize: 1.15, cellGap: 0.55, rowGap: 0.3 },
  above: { iconSize: 1.5, cellGap: 0.35, rowGap: 0.5 },
};
const LABEL_SCALE = 0.72;
const BADGE_PADDING = 0.2;

export const layOutColumn = (
  rows: ItemRow[],
  { width, fontSize, maxLines, labelPosition }: ColumnStyle,
  measureText: MeasureText,
): ColumnLayout => {
  const toPixels = (multiple: number) => Math.round(multiple * fontSize);
  const iconSize = toPixels(PROPORTIONS[labelPosition].iconSize);
  const cellGap = toPixels(PROPORTIONS[labelPosition].cellGap);
  const rowGap = toPixels(PROPORTIONS[labelPosition].rowGap);
  const labelSize = toPixels(LABEL_SCALE);
  const badgePadding = toPixels(BADGE_PADDING);
  const measureLabel = (text: string) => measureText({ text, fontSize: labelSize }).width;

  const isStacked = labelPosition === 'above';
  const labelX = iconSize + cellGap;
  const labelColumnWidth = Math.max(...rows.map(({ label }) => measureLabel(label))) + cellGap;
  const nameX = isStacked ? labelX : labelX + labelColumnWidth;
  const nameOffsetY = isStacked ? labelSize : 0;
  const labelOffsetY = isStacked ? 0 : (fontSize - labelSize) / 2;
  const iconOffsetY = (nameOffsetY + fontSize - iconSize) / 2;

  const placedRows: PlacedRow[] = [];
  let y = 0;
  for (const row of rows) {
    const badgeWidth = row.badge ? measureLabel(row.badge) + 2 * badgePadding : 0;
    // The name wraps short of its badge, so no length of name hides the blade's use number.
    const reservedWidth = row.badge && !isStacked ? badgeWidth + cellGap : 0;
    const maxWidth = width - nameX - reservedWidth;
    const name = { text: row.name, fontSize, maxLines, maxWidth, x: nameX, y: y + nameOffsetY };
    const nameSize = measureText(name);
    const label = { text: row.label, fontSize: labelSize, x: labelX, y: y + labelOffsetY };
    const badgeX =
      (isStacked ? labelX + measureLabel(row.label) : nameX + nameSize.width) + cellGap;

    placedRows.push({
      row,
      icon: { x: 0, y: y + iconOffsetY, width: iconSize, height: iconSize },
      label,
      name,
      badge: row.badge
        ? {
            frame: { x: badgeX, y: label.y, width: badgeWidth, height: labelSize },
            text: { ...label, text: row.badge, x: badgeX + badgePadding },
          }
        : null,
    });
    y += nameOffsetY + nameSize.height + rowGap;
  }
  return { rows: placedRows, height: y - rowGap };
};

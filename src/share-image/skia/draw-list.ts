import { getDrawing, VIEW_SIZE } from '../../components/line-art/drawings';
import { COLORS } from '../../theme/tokens';
import type { BodyLayout } from '../layout/lay-out-body';
import type { PlacedRow } from '../layout/lay-out-column';
import { drawLineArt } from './draw-line-art';
import { createFill, drawAt, type Graphics } from './graphics';

/** Feeds show the image at about a third of its size, where the usual strokes would vanish. */
const ICON_WEIGHT = 1.4;

const drawRow = (graphics: Graphics, { row, icon, label, name, badge }: PlacedRow) => {
  const { canvas, typesetter } = graphics;
  typesetter.drawText(canvas, name, { color: row.slot ? COLORS.foam : COLORS.sage });
  if (row.slot) {
    const drawing = getDrawing(row.slot, row.format);
    drawAt(graphics, icon, icon.width / VIEW_SIZE, () =>
      drawLineArt(graphics, drawing, COLORS.mint, ICON_WEIGHT),
    );
    typesetter.drawText(canvas, label, { color: COLORS.sage });
  }
  if (badge) {
    canvas.drawRect(badge.frame, createFill(graphics, COLORS.mint));
    typesetter.drawText(canvas, badge.text, { color: COLORS.ground });
  }
};

export const drawList = (graphics: Graphics, columns: BodyLayout['columns']) => {
  for (const { origin, rows } of columns)
    drawAt(graphics, origin, 1, () => rows.forEach((row) => drawRow(graphics, row)));
};

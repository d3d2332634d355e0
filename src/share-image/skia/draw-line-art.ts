import { STROKE_WIDTHS, type Drawing } from '../../components/line-art/drawings';
import { createStroke, parsePath, type Graphics } from './graphics';

/** Strokes `drawing` in its own coordinates. `weight` multiplies the stroke widths. */
export const drawLineArt = (
  graphics: Graphics,
  drawing: Drawing,
  color: string,
  weight: number,
) => {
  for (const part of ['outline', 'detail'] as const) {
    const stroke = createStroke(graphics, color, STROKE_WIDTHS[part] * weight);
    graphics.canvas.drawPath(parsePath(graphics, drawing[part]), stroke);
  }
};

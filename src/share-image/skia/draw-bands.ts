import { MAX_RATING } from '@third-pass/protocol';
import { APP_MARK_PATH, APP_MARK_SIZE } from '../../components/line-art/app-mark';
import { getStarFillPath, STAR_PATH, STAR_SIZE } from '../../components/stars/star-path';
import { AREA_LABELS } from '../../domain/labels';
import type { SharedShave } from '../../domain/post';
import { COLORS } from '../../theme/tokens';
import { createRange } from '../../utils/collections';
import { formatCount, formatDate, joinDetails } from '../../utils/format';
import { FOOTER, getCenter, HEADER, MARGIN, type Rect } from '../layout/geometry';
import type { TextBlock } from '../layout/text';
import { createFill, createStroke, drawAt, parsePath, type Graphics } from './graphics';
import type { TextColors } from './typesetter';

const TITLE = { text: 'SHAVE OF THE DAY', fontSize: 88 };
const TITLE_COLORS = { color: COLORS.mint, glowColor: `${COLORS.mint}99` };
const DETAIL_FONT_SIZE = 44;
const APP_NAME = { text: 'THIRD PASS', fontSize: 36 };
const RULE_WIDTH = 4;
const SCANLINE = { pitch: 8, width: 2, color: `${COLORS.rule}80` };
const STAR_WIDTH = 56;
const STAR_STROKE_WIDTH = 1.5;
const MARK_HEIGHT = 40;
const GAP = 28;

/** Draws one line of text from `x`, centred on the height of `band`. */
const drawBandText = (
  { canvas, typesetter }: Graphics,
  band: Rect,
  block: TextBlock,
  x: number,
  colors: TextColors,
) =>
  typesetter.drawText(canvas, { ...block, x, y: getCenter(band).y - block.fontSize / 2 }, colors);

const getRightAlignedX = ({ typesetter }: Graphics, band: Rect, block: TextBlock) =>
  band.width - MARGIN - typesetter.measureText(block).width;

export const drawHeader = (graphics: Graphics, { localDay }: SharedShave) => {
  const { canvas } = graphics;
  const scanlineFill = createFill(graphics, SCANLINE.color);
  for (let y = 0; y < HEADER.height; y += SCANLINE.pitch)
    canvas.drawRect({ ...HEADER, y, height: SCANLINE.width }, scanlineFill);
  const rule = { ...HEADER, y: HEADER.height - RULE_WIDTH, height: RULE_WIDTH };
  canvas.drawRect(rule, createFill(graphics, COLORS.mint));

  drawBandText(graphics, HEADER, TITLE, MARGIN, TITLE_COLORS);
  const text = formatDate(localDay, 'EEE, MMM d, yyyy').toUpperCase();
  const date = { text, fontSize: DETAIL_FONT_SIZE };
  const dateX = getRightAlignedX(graphics, HEADER, date);
  drawBandText(graphics, HEADER, date, dateX, { color: COLORS.foam });
};

const drawStars = (graphics: Graphics, rating: number) => {
  const fill = createFill(graphics, COLORS.mint);
  const stroke = createStroke(graphics, COLORS.mint, STAR_STROKE_WIDTH);
  const y = getCenter(FOOTER).y - STAR_WIDTH / 2;
  for (const position of createRange(1, MAX_RATING)) {
    const fillPath = getStarFillPath(rating, position);
    drawAt(graphics, { x: MARGIN + (position - 1) * STAR_WIDTH, y }, STAR_WIDTH / STAR_SIZE, () => {
      if (fillPath) graphics.canvas.drawPath(parsePath(graphics, fillPath), fill);
      graphics.canvas.drawPath(parsePath(graphics, STAR_PATH), stroke);
    });
  }
};

export const drawFooter = (graphics: Graphics, { rating, area, passes }: SharedShave) => {
  const { canvas } = graphics;
  canvas.drawRect({ ...FOOTER, height: RULE_WIDTH }, createFill(graphics, COLORS.rule));

  // Empty stars are a rating of 0, so an unrated shave has none.
  if (rating !== null) drawStars(graphics, rating);
  const text = joinDetails(AREA_LABELS[area], formatCount(passes, 'pass', 'passes')).toUpperCase();
  const details = { text, fontSize: DETAIL_FONT_SIZE };
  const detailsX = rating === null ? MARGIN : MARGIN + MAX_RATING * STAR_WIDTH + GAP;
  drawBandText(graphics, FOOTER, details, detailsX, { color: COLORS.foam });

  const nameX = getRightAlignedX(graphics, FOOTER, APP_NAME);
  drawBandText(graphics, FOOTER, APP_NAME, nameX, { color: COLORS.sage });
  drawAt(graphics, { x: nameX - GAP, y: getCenter(FOOTER).y }, MARK_HEIGHT / APP_MARK_SIZE, () =>
    canvas.drawPath(parsePath(graphics, APP_MARK_PATH), createFill(graphics, COLORS.sage)),
  );
};

import { MAX_RATING } from '@third-pass/protocol';
import type { Choice } from './import-options';
import { parseDecimal } from './numbers';
import type { TableRow } from './parse-rows';
import type { TableReader } from './table-reader';

const COMMON_SCALES = [MAX_RATING, 10, 100];

const SCALE_IN_COLUMN_NAME = /(?:\/|of|\b[01] ?(?:[-–]|to)|\() ?([1-9]\d{0,2})\)?$/i;
const SCORE_WITH_SCALE = /^(\S+?) ?(?:\/|out of|of) ?(\d+)$/i;
const STAR_SYMBOLS = /^([★⭐*]*)(½?)☆*$/;

/** `scale` is set when `cell` states its own, as "8/10", "80%" and "★★★★" do. */
const parseScore = (cell: string): { score: number; scale?: number } => {
  const [, score, scale] =
    SCORE_WITH_SCALE.exec(cell.replace(/ ?%$/, '/100').replace(/ stars?$/i, '/5')) ?? [];
  if (score) return { score: parseDecimal(score), scale: Number(scale) };

  const [, stars, half] = STAR_SYMBOLS.exec(cell.replace(/\ufe0f/g, '')) ?? [];
  if (stars !== undefined) return { score: stars.length + (half ? 0.5 : 0), scale: MAX_RATING };
  return { score: parseDecimal(cell) };
};

/**
 * The choice of the scale for bare numbers, or null if the table has none. A number above 5 leaves
 * it open unless the column's name states it: a 7 may be out of 10, out of 100 or a typing error.
 */
export const createRatingScaleChoice = (
  reader: TableReader,
  chosenScale: number | null,
): Choice<'ratingScale'> | null => {
  const scores = reader.listDistinctCells('rating').map(parseDecimal).filter(Number.isFinite);
  if (scores.length === 0) return null;

  const maxScore = scores.reduce((a, b) => Math.max(a, b));
  const statedScale =
    Number(SCALE_IN_COLUMN_NAME.exec(reader.getColumnName('rating'))?.[1]) || null;
  const scales = new Set([...COMMON_SCALES, statedScale ?? MAX_RATING]);
  return {
    option: 'ratingScale',
    label: 'Ratings out of',
    question: `The ratings go up to ${maxScore}. What are they out of?`,
    answers: [...scales].sort((a, b) => a - b).map((value) => ({ value, label: String(value) })),
    value: chosenScale ?? statedScale ?? (maxScore <= MAX_RATING ? MAX_RATING : null),
  };
};

/** The rating of `row` in half stars. */
export const readRating = (reader: TableReader, row: TableRow, defaultScale: number) => {
  const cell = reader.readValue(row, 'rating');
  if (!cell) return { rating: null, isRatingRounded: false };

  const { score, scale = defaultScale } = parseScore(cell);
  const halfStars = (score * MAX_RATING * 2) / scale;
  if (!(halfStars >= 0 && score <= scale)) {
    throw reader.createCellError(row, 'rating', `Enter a number from 0 to ${scale}`);
  }
  return { rating: Math.round(halfStars) / 2, isRatingRounded: !Number.isInteger(halfStars) };
};

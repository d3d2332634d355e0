import { FONT_SIZES, MAX_FONT_SCALE } from '../../../theme/tokens';
import type { Bar } from './bars';

/** VT323 is monospaced at 0.4 em, so a label's width follows from its length. */
const CHARACTER_WIDTH = FONT_SIZES.small * 0.4;
const MIN_LABEL_GAP = 6;
/** Keeps a lone bar from filling the chart's width. */
const MIN_COLUMN_COUNT = 3;

const getLongestLineLength = (labels: string[]) =>
  Math.max(...labels.flatMap((label) => label.split('\n')).map((line) => line.length));

/**
 * Splits `bars` into rows that fit `width` with every label whole. Narrow labels are used where they
 * save a row.
 */
export const layOutBars = (bars: readonly Bar[], width: number, fontScale: number) => {
  const countRows = (labelKey: 'label' | 'narrowLabel') => {
    const length = getLongestLineLength(bars.flatMap((bar) => [bar[labelKey], bar.valueLabel]));
    const columnWidth =
      length * CHARACTER_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) + MIN_LABEL_GAP;
    return Math.ceil(bars.length / Math.max(1, Math.floor(width / columnWidth)));
  };
  const labelKey = countRows('narrowLabel') < countRows('label') ? 'narrowLabel' : 'label';
  const rowCount = countRows(labelKey);
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(bars.length / rowCount));
  const rows = Array.from({ length: rowCount }, (_, index) =>
    bars.slice(index * columnCount, (index + 1) * columnCount),
  );
  return { rows, columnCount, labelKey } as const;
};

import { createRange } from '../../../utils/collections';
import { toMonthBar, toYearBar } from './bars';
import { layOutBars } from './chart-layout';

const MONTH_BARS = createRange(1, 12).map((month) =>
  toMonthBar({ month: `2026-${String(month).padStart(2, '0')}`, shaveCount: 30 }),
);

test.each([
  { width: 358, fontScale: 1, labelKey: 'label', rowLengths: [12] },
  { width: 288, fontScale: 1, labelKey: 'narrowLabel', rowLengths: [12] },
  { width: 358, fontScale: 2, labelKey: 'label', rowLengths: [6, 6] },
])(
  '12 months in $width px at font scale $fontScale use $labelKey in rows of $rowLengths',
  ({ width, fontScale, ...expected }) => {
    const { rows, labelKey } = layOutBars(MONTH_BARS, width, fontScale);
    expect({ labelKey, rowLengths: rows.map((row) => row.length) }).toEqual(expected);
  },
);

test('27 years wrap into even rows and keep their order', () => {
  const bars = createRange(2001, 2027).map((year) => toYearBar({ year, shaveCount: 365 }));
  expect(layOutBars(bars, 288, 1).rows).toEqual([
    bars.slice(0, 9),
    bars.slice(9, 18),
    bars.slice(18),
  ]);
});

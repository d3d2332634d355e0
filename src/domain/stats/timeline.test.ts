import { buildMonthlyTimeline, buildWeeklyTimeline } from './timeline';

const buildFilter = (period, today = '2027-01-08') => ({ period, area: null, today });
const toCounts = (countByDate) =>
  Object.entries(countByDate).map(([date, shaveCount]) => ({ date, shaveCount }));

test('weeks run from Monday to Sunday and are cut to the period', () => {
  const counts = toCounts({ '2026-12-10': 1, '2026-12-13': 2, '2026-12-14': 1, '2027-01-08': 1 });
  expect(buildWeeklyTimeline(counts, buildFilter('last30Days')).weeks).toEqual([
    { firstDay: '2026-12-10', lastDay: '2026-12-13', shaveCount: 3 },
    { firstDay: '2026-12-14', lastDay: '2026-12-20', shaveCount: 1 },
    { firstDay: '2026-12-21', lastDay: '2026-12-27', shaveCount: 0 },
    { firstDay: '2026-12-28', lastDay: '2027-01-03', shaveCount: 0 },
    { firstDay: '2027-01-04', lastDay: '2027-01-08', shaveCount: 1 },
  ]);
});

test('the last week extends to a shave whose local day is tomorrow', () => {
  const { weeks } = buildWeeklyTimeline(toCounts({ '2027-01-09': 1 }), buildFilter('last30Days'));
  expect(weeks.at(-1)).toEqual({ firstDay: '2027-01-04', lastDay: '2027-01-09', shaveCount: 1 });
});

test('twelve months include those without shaves', () => {
  const { months } = buildMonthlyTimeline(
    toCounts({ '2026-03': 4, '2026-12': 2 }),
    buildFilter('last12Months'),
  );
  expect(months.map(({ shaveCount }) => shaveCount)).toEqual([0, 4, 0, 0, 0, 0, 0, 0, 0, 0, 2, 0]);
});

test('the months extend to a shave whose local day is in the next month', () => {
  const { months } = buildMonthlyTimeline(
    toCounts({ '2027-02': 1 }),
    buildFilter('last12Months', '2027-01-31'),
  );
  expect(months.at(-1)).toEqual({ month: '2027-02', shaveCount: 1 });
});

test('all time pads a log of one month to six', () => {
  const { months } = buildMonthlyTimeline(toCounts({ '2027-01': 5 }), buildFilter('allTime'));
  expect(months.map(({ shaveCount }) => shaveCount)).toEqual([0, 0, 0, 0, 0, 5]);
});

test.each([
  ['2026-02', 'month'],
  ['2026-01', 'year'],
])('all time from %s is counted by %s', (firstMonth, expected) => {
  expect(buildMonthlyTimeline(toCounts({ [firstMonth]: 1 }), buildFilter('allTime')).unit).toBe(
    expected,
  );
});

test('27 years keep the years without shaves, and each year keeps its months', () => {
  const counts = toCounts({ '2001-02': 3, '2001-12': 4, '2027-01': 1 });
  const { years } = buildMonthlyTimeline(counts, buildFilter('allTime'));
  expect(years.map(({ shaveCount }) => shaveCount)).toEqual([7, ...Array(25).fill(0), 1]);
  expect(years[0].months.map(({ shaveCount }) => shaveCount)).toEqual([
    0, 3, 0, 0, 0, 0, 0, 0, 0, 0, 0, 4,
  ]);
});

test('the current year has no future months', () => {
  const { years } = buildMonthlyTimeline(toCounts({ '2020-01': 1 }), buildFilter('allTime'));
  expect(years.at(-1).months).toEqual([{ month: '2027-01', shaveCount: 0 }]);
});

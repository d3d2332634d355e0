import { getDefaultPeriod, getFirstDay } from './filter';

test.each([
  ['last30Days', '2027-01-08', '2026-12-10'],
  ['last30Days', '2028-03-01', '2028-02-01'],
  ['last12Months', '2027-01-31', '2026-02-01'],
  ['last12Months', '2026-12-01', '2026-01-01'],
  ['allTime', '2027-01-08', null],
])('%s on %s starts on %s', (period, today, expected) => {
  expect(getFirstDay(period, today)).toBe(expected);
});

test.each([
  ['2026-02-01', 'last12Months'],
  ['2026-01-31', 'allTime'],
])('a log that ends on %s opens on %s', (lastShaveDay, expected) => {
  expect(getDefaultPeriod(lastShaveDay, '2027-01-08')).toBe(expected);
});

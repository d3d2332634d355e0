import { toUseBar, toWeekBar } from './bars';

const buildRange = (fields) => ({
  firstUse: 5,
  lastUse: 5,
  ratedCount: 4,
  ratingSum: 14,
  ...fields,
});

test('a range of uses is named by both ends', () => {
  expect(toUseBar(buildRange({ lastUse: 9 }), null)).toMatchObject({
    label: '#5-9',
    description: 'Uses 5 to 9: 3.5 from 4 shaves',
  });
});

test.each([
  [4, 'amber'],
  [5, 'mint'],
  [null, 'mint'],
])('with a last good use of %s, use 5 is %s', (lastGoodUse, expected) => {
  expect(toUseBar(buildRange(), lastGoodUse).color).toBe(expected);
});

test('a use with two rated shaves is marked in text', () => {
  expect(toUseBar(buildRange({ ratedCount: 2, ratingSum: 9 }), null)).toMatchObject({
    valueLabel: '4.5*',
    description: 'Use 5: 4.5 from 2 shaves, not enough data',
  });
});

test('an average of 4.35 rounds up', () => {
  expect(toUseBar(buildRange({ ratedCount: 10, ratingSum: 43.5 }), null).valueLabel).toBe('4.4');
});

test('a week cut to one day names that day once', () => {
  const week = { firstDay: '2027-01-04', lastDay: '2027-01-04', shaveCount: 1 };
  expect(toWeekBar(week).description).toBe('Jan 4: 1 shave');
});

import { getNextOccurrence, moveShaveTime } from './clock';

const SUMMER_TIME_START = Date.parse('2027-03-14T10:00Z');

const createLosAngelesClock = (now) => ({
  now: () => Date.parse(now),
  getUtcOffsetMinutes: (instant) => (instant < SUMMER_TIME_START ? -480 : -420),
});

test('the next occurrence of a time that is still ahead is today', () => {
  expect(getNextOccurrence(createLosAngelesClock('2027-01-08T05:00-08:00'), '06:30')).toBe(
    Date.parse('2027-01-08T06:30-08:00'),
  );
});

test('the next occurrence keeps its wall-clock time across a clock change', () => {
  expect(getNextOccurrence(createLosAngelesClock('2027-03-13T07:00-08:00'), '06:30')).toBe(
    Date.parse('2027-03-14T06:30-07:00'),
  );
});

test('a shave backdated across a clock change takes the offset of that day', () => {
  const clock = createLosAngelesClock('2027-03-20T07:00-07:00');
  expect(
    moveShaveTime(
      clock,
      { performedAt: clock.now(), utcOffsetMinutes: -420 },
      '2027-03-01',
      '07:00',
    ),
  ).toEqual({
    performedAt: Date.parse('2027-03-01T07:00-08:00'),
    utcOffsetMinutes: -480,
  });
});

test('a shave from another time zone stays in that zone when its time is edited', () => {
  const original = { performedAt: Date.parse('2027-01-02T08:00+08:00'), utcOffsetMinutes: 480 };
  expect(
    moveShaveTime(createLosAngelesClock('2027-01-08T07:00-08:00'), original, '2027-01-02', '09:00'),
  ).toEqual({
    performedAt: Date.parse('2027-01-02T09:00+08:00'),
    utcOffsetMinutes: 480,
  });
});

import { systemClock } from './clock.adapter';

afterEach(() => jest.restoreAllMocks());

// `toBe` tells 0 from -0.
test.each([
  ['Los Angeles', 480, -480],
  ['Kathmandu', -345, 345],
  ['London', 0, 0],
])('the offset in %s counts minutes east of UTC', (_city, minutesWest, expected) => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(minutesWest);
  expect(systemClock.getUtcOffsetMinutes(0)).toBe(expected);
});

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Friday 8 January 2027, 09:00 UTC. */
export const START_INSTANT = Date.UTC(2027, 0, 8, 9);

/** A clock that moves only when the test moves it. */
export const createTestClock = (instant = START_INSTANT) => {
  const clock = {
    instant,
    utcOffsetMinutes: 0,
    now: () => clock.instant,
    getUtcOffsetMinutes: () => clock.utcOffsetMinutes,
    advanceBy: (milliseconds: number) => {
      clock.instant += milliseconds;
    },
  };
  return clock;
};

import { shiftDay, toInstant, toLocalDay, type LocalDay } from '../../domain/local-time';
import type { ShaveTime } from '../../domain/shaves';

export type Clock = {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  /** Minutes east of UTC in the phone's time zone at `instant`. */
  getUtcOffsetMinutes(instant: number): number;
};

/** The calendar day of `instant` in the phone's time zone. */
export const getLocalDay = (clock: Clock, instant = clock.now()) =>
  toLocalDay(instant, clock.getUtcOffsetMinutes(instant));

/** The instant at which the phone's time zone shows `time` (HH:mm) on `day`. */
const getLocalInstant = (clock: Clock, day: LocalDay, time: string) => {
  // The offset depends on the instant, so an estimate comes first. It matters near a clock change.
  const estimate = toInstant(day, time, clock.getUtcOffsetMinutes(toInstant(day, time, 0)));
  return toInstant(day, time, clock.getUtcOffsetMinutes(estimate));
};

/** The next instant at which the phone's time zone shows `time` (HH:mm). */
export const getNextOccurrence = (clock: Clock, time: string) => {
  const today = getLocalDay(clock);
  const instant = getLocalInstant(clock, today, time);
  return instant > clock.now() ? instant : getLocalInstant(clock, shiftDay(today, 1), time);
};

/** `instant` with the phone's UTC offset at that moment. */
export const getShaveTime = (clock: Clock, instant = clock.now()): ShaveTime => ({
  performedAt: instant,
  utcOffsetMinutes: clock.getUtcOffsetMinutes(instant),
});

/** `original` set to `time` (HH:mm) on `day`. A shave from another time zone stays in that zone. */
export const moveShaveTime = (
  clock: Clock,
  original: ShaveTime,
  day: LocalDay,
  time: string,
): ShaveTime => {
  const { performedAt, utcOffsetMinutes } = original;
  if (utcOffsetMinutes === clock.getUtcOffsetMinutes(performedAt))
    return getShaveTime(clock, getLocalInstant(clock, day, time));
  return { performedAt: toInstant(day, time, utcOffsetMinutes), utcOffsetMinutes };
};

import { toLocalDay } from '../../domain/local-time';

export type Clock = {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  /** Minutes east of UTC in the phone's time zone at `instant`. */
  getUtcOffsetMinutes(instant: number): number;
};

/** The calendar day of `instant` in the phone's time zone. */
export const getLocalDay = (clock: Clock, instant = clock.now()) =>
  toLocalDay(instant, clock.getUtcOffsetMinutes(instant));

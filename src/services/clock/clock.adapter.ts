import type { Clock } from './clock';

export const systemClock: Clock = {
  now: () => Date.now(),
  getUtcOffsetMinutes: (instant) => 0 - new Date(instant).getTimezoneOffset(),
};

import { getLocalDay } from '../services/clock/clock';
import { formatShortDay } from '../utils/format';
import { useServices } from './useServices';
import { useToday } from './useToday';

/** Returns a function that formats an instant as its day in the phone's time zone, such as "Jan 3". */
export const useDayFormat = () => {
  const { clock } = useServices();
  const today = useToday();
  return (instant: number) => formatShortDay(getLocalDay(clock, instant), today);
};

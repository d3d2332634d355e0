import { useSyncExternalStore } from 'react';
import { getLocalDay } from '../services/clock/clock';
import { useServices } from './useServices';

/** Today's date. It is read again on each return to the app, which often stays open overnight. */
export const useToday = () => {
  const { clock, system } = useServices();
  return useSyncExternalStore(system.addForegroundListener, () => getLocalDay(clock));
};

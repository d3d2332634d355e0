import type { Area, Category } from '@third-pass/protocol';
import { HARDWARE, SLOT_ORDER, SOFTWARE } from '../categories';
import { shiftDay, shiftMonth, toMonth, type LocalDay } from '../local-time';

export const PERIODS = ['last30Days', 'last12Months', 'allTime'] as const;

export type Period = (typeof PERIODS)[number];

/** Selects the shaves that a figure covers. A null `area` selects every area. */
export type StatsFilter = { period: Period; area: Area | null; today: LocalDay };

/** Selects the items that a ranking compares. */
export type ItemScope = 'hardware' | 'software' | Category;

export type ScopedFilter = { filter: StatsFilter; scope: ItemScope };

export const ITEM_SCOPES: readonly ItemScope[] = ['hardware', 'software', ...SLOT_ORDER];

export const getScopeCategories = (scope: ItemScope): readonly Category[] => {
  if (scope === 'hardware') return HARDWARE;
  return scope === 'software' ? SOFTWARE : [scope];
};

const getFirstDayOf12Months = (today: LocalDay) => `${shiftMonth(toMonth(today), -11)}-01`;

/**
 * The first day of `period`, or null for all time. A period has no last day: after a flight west,
 * the latest shave's local day can be later than `today`.
 */
export const getFirstDay = (period: Period, today: LocalDay): LocalDay | null => {
  if (period === 'allTime') return null;
  return period === 'last30Days' ? shiftDay(today, -29) : getFirstDayOf12Months(today);
};

/** Twelve months, unless the whole log is older, as an imported one can be. */
export const getDefaultPeriod = (lastShaveDay: LocalDay, today: LocalDay): Period =>
  lastShaveDay < getFirstDayOf12Months(today) ? 'allTime' : 'last12Months';

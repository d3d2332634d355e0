import { max } from 'drizzle-orm';
import type { ScopedFilter, StatsFilter } from '../../domain/stats/filter';
import { assertAllowed } from '../../domain/tier';
import type { QueryContext } from '../context';
import { IS_LIVE_SHAVE, shaves } from '../schema';
import { listBladeCurves } from './blade-curves';
import { listBladeLives } from './blade-lives';
import { listItemStats } from './item-stats';
import { listPairings } from './pairings';
import { getTimeline, getTotals } from './shave-totals';

/** Null for an empty log. */
export const getLastShaveDay = async ({ db }: QueryContext) => {
  const [row] = await db
    .select({ day: max(shaves.localDay) })
    .from(shaves)
    .where(IS_LIVE_SHAVE);
  return row?.day ?? null;
};

// One query per view, so that a view's figures describe the same state and appear together.

export const getOverviewStats = async (
  { db, getTier }: QueryContext,
  { filter, scope }: ScopedFilter,
) => {
  assertAllowed(getTier(), { name: 'stats' });
  return {
    totals: await getTotals(db, filter),
    timeline: await getTimeline(db, filter),
    curves: await listBladeCurves(db, filter),
    items: await listItemStats(db, { filter, scope }),
  };
};

export const getGearStats = async ({ db, getTier }: QueryContext, input: ScopedFilter) => {
  assertAllowed(getTier(), { name: 'stats' });
  return { items: await listItemStats(db, input) };
};

export const getBladeStats = async ({ db, getTier }: QueryContext, filter: StatsFilter) => {
  assertAllowed(getTier(), { name: 'stats' });
  return {
    curves: await listBladeCurves(db, filter),
    lives: await listBladeLives(db, filter),
  };
};

export const getPairingStats = async ({ db, getTier }: QueryContext, filter: StatsFilter) => {
  assertAllowed(getTier(), { name: 'stats' });
  return { pairings: await listPairings(db, filter) };
};

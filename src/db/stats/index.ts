export type { BladeCurve } from './blade-curves';
export type { BladeLife } from './blade-lives';
export type { ItemStats } from './item-stats';
export type { Pairing } from './pairings';
export type { Totals } from './shave-totals';
export {
  getBladeStats,
  getGearStats,
  getLastShaveDay,
  getOverviewStats,
  getPairingStats,
} from './stats-views';

import type { Category } from '@third-pass/protocol';
import type { RankingRequest } from '../domain/stats/rankings';
import type { ItemFormValues } from '../validation/item-form';
import type { ShaveFormValues } from '../validation/shave-form';

/** Every screen and its parameters. Each tab is a stack that can show any screen but the other tabs. */
export type StackRoutes = {
  Onboarding: undefined;
  Home: undefined;
  Den: undefined;
  History: undefined;
  Stats: undefined;
  StatsRanking: RankingRequest;
  Razors: undefined;
  EarlierBlades: { itemId: string; category: 'razor' | 'blade'; name: string };
  BladeHistory: { pieceId: string };
  ItemDetail: { itemId: string };
  ItemEditor: { category: Category; itemId?: string; draft?: Partial<ItemFormValues> };
  ItemShaves: { itemId: string; name: string };
  ScentTags: undefined;
  LogShave: { shaveId?: string; draft?: Partial<ShaveFormValues> };
  ShaveDetail: { shaveId: string };
  Randomize: undefined;
  Share: { shaveId: string };
  PhotoViewer: { photoKey: string };
  Settings: undefined;
  ImportCsv: undefined;
  Browser: { url: string; title: string };
};

/** A form with its unsaved values. */
export type FormRoute = {
  [Name in 'ItemEditor' | 'LogShave']: { name: Name; params: StackRoutes[Name] };
}['ItemEditor' | 'LogShave'];

export const TABS = [
  { route: 'HomeTab', screen: 'Home' },
  { route: 'DenTab', screen: 'Den' },
  { route: 'HistoryTab', screen: 'History' },
  { route: 'StatsTab', screen: 'Stats' },
] as const;

export type TabRoutes = Record<(typeof TABS)[number]['route'], undefined>;
export type Routes = StackRoutes & TabRoutes;
export type ScreenProps<Name extends keyof StackRoutes> = { route: { params: StackRoutes[Name] } };

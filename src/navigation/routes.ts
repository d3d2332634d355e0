import type { Category } from '@third-pass/protocol';

/** Every screen and its parameters. Each tab is a stack that can show any screen but the other tabs. */
export type StackRoutes = {
  Onboarding: undefined;
  Home: undefined;
  Den: undefined;
  History: undefined;
  Stats: undefined;
  ItemDetail: { itemId: string };
  ItemEditor: { category: Category; itemId?: string };
  ShaveDetail: { shaveId: string };
  Share: { shaveId: string };
  Settings: undefined;
  ImportCsv: undefined;
  Browser: { url: string; title: string };
};

export const TABS = [
  { route: 'HomeTab', screen: 'Home' },
  { route: 'DenTab', screen: 'Den' },
  { route: 'HistoryTab', screen: 'History' },
  { route: 'StatsTab', screen: 'Stats' },
] as const;

export type TabRoutes = Record<(typeof TABS)[number]['route'], undefined>;
export type Routes = StackRoutes & TabRoutes;
export type ScreenProps<Name extends keyof StackRoutes> = { route: { params: StackRoutes[Name] } };

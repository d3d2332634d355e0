import type { Category } from '@third-pass/protocol';

export const CATEGORY_LABELS: Record<Category, { singular: string; plural: string }> = {
  razor: { singular: 'Razor', plural: 'Razors' },
  brush: { singular: 'Brush', plural: 'Brushes' },
  bowl: { singular: 'Bowl', plural: 'Bowls' },
  blade: { singular: 'Blade', plural: 'Blades' },
  preshave: { singular: 'Preshave', plural: 'Preshaves' },
  soap: { singular: 'Soap', plural: 'Soaps' },
  splash: { singular: 'Splash', plural: 'Splashes' },
  balm: { singular: 'Balm', plural: 'Balms' },
  additionalCare: { singular: 'Additional care', plural: 'Additional Cares' },
  scentOil: { singular: 'Scent oil', plural: 'Scent Oils' },
  fragrance: { singular: 'Fragrance', plural: 'Fragrances' },
};

/** The order in which a shave lists its items. */
export const SLOT_ORDER: readonly Category[] = [
  'razor',
  'blade',
  'brush',
  'bowl',
  'preshave',
  'soap',
  'splash',
  'balm',
  'additionalCare',
  'scentOil',
  'fragrance',
];

/** For rows of tabs: the categories that every shaver has come first. */
export const CATEGORIES_BY_USE = [
  ...new Set<Category>(['razor', 'blade', 'soap', 'brush', 'splash', ...SLOT_ORDER]),
];

export const HARDWARE: readonly Category[] = ['razor', 'blade', 'brush', 'bowl'];
export const SOFTWARE = SLOT_ORDER.filter((category) => !HARDWARE.includes(category));
export const MATCHABLE: readonly Category[] = ['soap', 'splash', 'balm', 'fragrance'];

export const sortBySlot = <Entry extends { slot: Category }>(entries: readonly Entry[]) =>
  [...entries].sort((a, b) => SLOT_ORDER.indexOf(a.slot) - SLOT_ORDER.indexOf(b.slot));

/** The category as it reads inside a sentence. */
export const getCategoryNoun = (category: Category, form: 'singular' | 'plural' = 'singular') =>
  CATEGORY_LABELS[category][form].toLowerCase();

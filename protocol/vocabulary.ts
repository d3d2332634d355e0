export const CATEGORIES = [
  'razor',
  'brush',
  'bowl',
  'blade',
  'preshave',
  'soap',
  'splash',
  'balm',
  'additionalCare',
  'scentOil',
  'fragrance',
] as const;
export const SCENT_CATEGORIES = [
  'citrus',
  'fougere',
  'woody',
  'floral',
  'gourmand',
  'fresh',
  'other',
] as const;
export const FORMATS = [
  'doubleEdge',
  'singleEdge',
  'injector',
  'artistClub',
  'shavette',
  'cartridge',
  'straight',
] as const;
export const ITEM_STATUSES = ['active', 'archived'] as const;
export const ARCHIVE_REASONS = ['notOwned', 'onLoan'] as const;
export const AREAS = ['head', 'face', 'body'] as const;
export const END_REASONS = ['moved', 'corrected', 'setAside', 'discarded'] as const;

export type Category = (typeof CATEGORIES)[number];
export type ScentCategory = (typeof SCENT_CATEGORIES)[number];
export type Format = (typeof FORMATS)[number];
export type ItemStatus = (typeof ITEM_STATUSES)[number];
export type ArchiveReason = (typeof ARCHIVE_REASONS)[number];
export type Area = (typeof AREAS)[number];
export type EndReason = (typeof END_REASONS)[number];

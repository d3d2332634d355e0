import type { Category } from '@third-pass/protocol';
import { HARDWARE, MATCHABLE, SOFTWARE } from './categories';

/** The categories that have each optional field. */
const FIELD_CATEGORIES = {
  material: HARDWARE,
  aggression: ['razor'],
  format: ['razor', 'blade'],
  bladeLife: ['blade'],
  scent: SOFTWARE,
  matches: MATCHABLE,
} satisfies Record<string, readonly Category[]>;

export const hasField = (category: Category, field: keyof typeof FIELD_CATEGORIES) =>
  FIELD_CATEGORIES[field].some((candidate) => candidate === category);

import type { RecordKind } from '@third-pass/protocol';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { bladeLoads, items, matchPairs, scentTags, shaves } from '../schema';

export const RECORD_TABLES: Record<RecordKind, SQLiteTable> = {
  scentTag: scentTags,
  item: items,
  matchPair: matchPairs,
  bladeLoad: bladeLoads,
  shave: shaves,
};

import { and } from 'drizzle-orm';
import { isIn } from '../bulk-sql';
import type { Database } from '../connection';
import { IS_LIVE_ITEM, items } from '../schema';

/** The live items among `itemIds`, in name order. */
export const listNamedItems = (db: Database, itemIds: Iterable<string>) =>
  db
    .select({
      id: items.id,
      brand: items.brand,
      name: items.name,
      bladeThreshold: items.bladeThreshold,
    })
    .from(items)
    .where(and(isIn(items.id, itemIds), IS_LIVE_ITEM))
    .orderBy(items.nameKey, items.id);

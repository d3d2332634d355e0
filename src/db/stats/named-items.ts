import { and, isNull } from 'drizzle-orm';
import { isIn } from '../bulk-sql';
import type { Database } from '../connection';
import { items } from '../schema';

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
    .where(and(isIn(items.id, itemIds), isNull(items.deletedAt)))
    .orderBy(items.nameKey, items.id);

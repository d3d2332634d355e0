import { items } from '../schema';

/** The selection behind every chip, row and card that shows an item. */
export const itemSummaryColumns = {
  id: items.id,
  category: items.category,
  brand: items.brand,
  name: items.name,
  status: items.status,
  format: items.format,
  rating: items.rating,
  imageKey: items.imageKey,
  useCount: items.useCount,
  lastUsedDay: items.lastUsedDay,
};

export type ItemSummary = Pick<typeof items.$inferSelect, keyof typeof itemSummaryColumns>;

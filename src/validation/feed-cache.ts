import { feedSchema, instantSchema } from '@third-pass/protocol';
import { z } from 'zod';

/** Null until the first successful fetch. */
export const feedCacheSchema = z
  .object({ cards: feedSchema, fetchedAt: instantSchema })
  .nullable()
  .default(null);

export type FeedCache = NonNullable<z.infer<typeof feedCacheSchema>>;

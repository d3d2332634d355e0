import { z } from 'zod';
import { nameSchema } from './fields';

export const MAX_FEED_CARDS = 12;
export const FEED_CARD_KINDS = ['product', 'video'] as const;

export const feedCardSchema = z.object({
  id: z.string().regex(/^[\w-]{1,64}$/),
  kind: z.enum(FEED_CARD_KINDS),
  title: nameSchema,
  imageUrl: z.url(),
  targetUrl: z.url(),
  publishedAt: z.iso.date(),
});

export const feedSchema = z.array(feedCardSchema);

export type FeedCard = z.infer<typeof feedCardSchema>;

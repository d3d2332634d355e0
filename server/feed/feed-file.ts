import { feedCardSchema, MAX_FEED_CARDS } from '@third-pass/protocol';
import { z } from 'zod';

const MAX_CARDS_PER_FILE = 5_000;

const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'Expected an https:// URL' });

const feedFileSchema = z
  .array(
    z.strictObject({
      ...feedCardSchema.shape,
      imageUrl: httpsUrlSchema,
      targetUrl: httpsUrlSchema,
    }),
  )
  .max(MAX_CARDS_PER_FILE)
  .superRefine((cards, context) => {
    const ids = new Set<string>();
    const countsByDay = new Map<string, number>();
    for (const [index, { id, publishedAt }] of cards.entries()) {
      const addIssue = (field: string, message: string) =>
        context.addIssue({ code: 'custom', path: [index, field], message });
      const dayCount = (countsByDay.get(publishedAt) ?? 0) + 1;
      if (ids.has(id)) addIssue('id', `Duplicate id "${id}"`);
      if (dayCount > MAX_FEED_CARDS) {
        addIssue('publishedAt', `More than ${MAX_FEED_CARDS} cards on ${publishedAt}`);
      }
      ids.add(id);
      countsByDay.set(publishedAt, dayCount);
    }
  });

/** Returns the cards in `json`, or throws an error that lists each problem with its position. */
export const parseFeedFile = (json: string) => {
  const parsed = feedFileSchema.safeParse(JSON.parse(json));
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
  return parsed.data;
};

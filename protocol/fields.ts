import { z } from 'zod';

// Each input's rule is declared here once, for forms, stored records and the server.

export const MAX_NAME_LENGTH = 120;
export const MAX_NOTES_LENGTH = 10_000;
export const MAX_TAG_LENGTH = 30;
export const MAX_TAGS_PER_ITEM = 50;
export const MAX_ITEMS_PER_SHAVE = 50;
export const MAX_AGGRESSION = 10;
export const MAX_PASSES = 6;
export const MAX_RATING = 5;
export const MAX_THRESHOLD = 999;
export const MAX_COUNT = 99_999;

const MAX_INSTANT = Date.UTC(9999, 0, 1);
const MAX_UTC_OFFSET_MINUTES = 18 * 60;

const createTextSchema = (maxLength: number) =>
  z.string().max(maxLength, `Use at most ${maxLength.toLocaleString('en-US')} characters`);

const createIntegerSchema = (min: number, max: number) => {
  const error = `Enter a whole number from ${min} to ${max.toLocaleString('en-US')}`;
  return z.int({ error }).min(min, { error }).max(max, { error });
};

const RATING_ERROR = `Rate from 0 to ${MAX_RATING} in half steps`;

export const idSchema = z.uuid();
/** Milliseconds since the Unix epoch. */
export const instantSchema = z.int().min(0, 'Choose a date from 1970 on').max(MAX_INSTANT);
/** Minutes east of UTC: Los Angeles in winter is -480. */
export const utcOffsetSchema = z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES);
/** A photo's file name. The pattern excludes path separators, so a key is safe to join to a directory. */
export const photoKeySchema = z.string().regex(/^[0-9a-f-]{36}\.jpg$/);

export const shortTextSchema = createTextSchema(MAX_NAME_LENGTH);
export const nameSchema = shortTextSchema.min(1, 'Name is required');
export const notesSchema = createTextSchema(MAX_NOTES_LENGTH);
export const tagLabelSchema = createTextSchema(MAX_TAG_LENGTH).min(1, 'Enter a tag');
export const aggressionSchema = createIntegerSchema(1, MAX_AGGRESSION);
export const passesSchema = createIntegerSchema(1, MAX_PASSES);
export const thresholdSchema = createIntegerSchema(1, MAX_THRESHOLD);
export const countSchema = createIntegerSchema(0, MAX_COUNT);
export const ratingSchema = z
  .number(RATING_ERROR)
  .min(0, RATING_ERROR)
  .max(MAX_RATING, RATING_ERROR)
  .multipleOf(0.5, RATING_ERROR);

/** An item's tags, as ids or as labels. */
export const createTagListSchema = (tagSchema: z.ZodType<string, string>) =>
  z.array(tagSchema).max(MAX_TAGS_PER_ITEM, `Use at most ${MAX_TAGS_PER_ITEM} tags`);

import {
  aggressionSchema,
  CATEGORIES,
  countSchema,
  createTagListSchema,
  FORMATS,
  idSchema,
  nameSchema,
  notesSchema,
  photoKeySchema,
  ratingSchema,
  SCENT_CATEGORIES,
  shortTextSchema,
  tagLabelSchema,
  thresholdSchema,
} from '@third-pass/protocol';
import { z } from 'zod';
import { toOptionalText, toOptionalTypedNumber } from './form-fields';
import { pickedItemSchema } from './picked-item';

export const quickAddFormSchema = z.object({
  brand: z.string().trim().pipe(shortTextSchema),
  name: z.string().trim().pipe(nameSchema),
  format: z.enum(FORMATS),
});

export const itemFormSchema = quickAddFormSchema.extend({
  id: idSchema,
  category: z.enum(CATEGORIES),
  material: toOptionalText(shortTextSchema),
  aggression: aggressionSchema.nullable(),
  bladeThreshold: toOptionalTypedNumber(thresholdSchema),
  stockCount: toOptionalTypedNumber(countSchema),
  rating: ratingSchema.nullable(),
  scentCategory: z.enum(SCENT_CATEGORIES).nullable(),
  tags: createTagListSchema(tagLabelSchema),
  /** A tag that was typed but not yet added. Saving adds it. */
  newTag: z
    .string()
    .trim()
    .transform((text) => text || null)
    .pipe(tagLabelSchema.nullable()),
  matches: z.array(pickedItemSchema),
  notes: toOptionalText(notesSchema),
  photoKey: photoKeySchema.nullable(),
});

export type ItemFormValues = z.input<typeof itemFormSchema>;
export type ParsedItemForm = z.output<typeof itemFormSchema>;

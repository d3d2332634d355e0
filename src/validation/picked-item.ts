import { CATEGORIES, itemRecordSchema } from '@third-pass/protocol';
import { z } from 'zod';

/** As much of an item as a form needs to show it. */
export const pickedItemSchema = itemRecordSchema
  .pick({ id: true, category: true, brand: true, name: true, status: true, format: true })
  .extend({ slot: z.enum(CATEGORIES), isMatched: z.boolean().optional() });

export type PickedItem = z.infer<typeof pickedItemSchema>;

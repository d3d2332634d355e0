import {
  AREAS,
  idSchema,
  instantSchema,
  notesSchema,
  passesSchema,
  photoKeySchema,
  ratingSchema,
  shortTextSchema,
  utcOffsetSchema,
} from '@third-pass/protocol';
import { z } from 'zod';
import { toOptionalText } from './form-fields';
import { pickedItemSchema } from './picked-item';

export const shaveFormSchema = z.object({
  id: idSchema,
  /** Null means the moment of saving. */
  time: z.object({ performedAt: instantSchema, utcOffsetMinutes: utcOffsetSchema }).nullable(),
  area: z.enum(AREAS),
  /** Holds a blade only when the user picked one. Otherwise the razor brings its own. */
  items: z.array(pickedItemSchema),
  blade: z.object({
    /** Null follows the proposal. */
    optionId: z.string().nullable(),
    takesLaterShaves: z.boolean().nullable(),
    /** Whether the picked blade was copied from another shave and the user has yet to confirm it. */
    isUnconfirmed: z.boolean(),
  }),
  /** Null follows the razor's last shave. */
  setting: z.string().trim().pipe(shortTextSchema).nullable(),
  passes: passesSchema,
  rating: ratingSchema.nullable(),
  notes: toOptionalText(notesSchema),
  photoKey: photoKeySchema.nullable(),
});

export type ShaveFormValues = z.input<typeof shaveFormSchema>;
export type ParsedShaveForm = z.output<typeof shaveFormSchema>;

export const PROPOSED_BLADE: ShaveFormValues['blade'] = {
  optionId: null,
  takesLaterShaves: null,
  isUnconfirmed: false,
};

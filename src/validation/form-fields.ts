import { z } from 'zod';

/** Typed text, trimmed, with nothing typed stored as null. */
export const toOptionalText = (schema: z.ZodString) =>
  z
    .string()
    .trim()
    .pipe(schema)
    .transform((text) => text || null);

const parseWholeNumber = (text: string) => (/^\d+$/.test(text) ? Number(text) : NaN);

export const toTypedNumber = (schema: z.ZodType<number, number>) =>
  z.string().trim().transform(parseWholeNumber).pipe(schema);

export const toOptionalTypedNumber = (schema: z.ZodType<number, number>) =>
  z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : parseWholeNumber(text)))
    .pipe(schema.nullable());

import type { z } from 'zod';
import { RefusalError } from '../domain/errors';

/** Parses `input`, or throws its first problem as a `RefusalError` that names the field. */
export const parseOrRefuse = <Output>(schema: z.ZodType<Output>, input: unknown): Output => {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  throw new RefusalError(issue?.message ?? parsed.error.message, issue?.path.join('.'));
};

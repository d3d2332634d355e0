import { z } from 'zod';

/** Null while signed out. `isExpired` means that the server no longer accepts the session. */
export const accountSchema = z
  .object({ email: z.string(), isExpired: z.boolean() })
  .nullable()
  .default(null);

export type Account = NonNullable<z.infer<typeof accountSchema>>;

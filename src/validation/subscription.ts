import { z } from 'zod';

/** Null for a free user. The store is the source of truth, so an invalid cache also reads as null. */
export const subscriptionSchema = z
  .object({ expiresAt: z.number().nullable(), confirmedAt: z.number() })
  .nullable()
  .catch(null);

import { z } from 'zod';
import { defineStoredValue } from '../../services/key-value/key-value';

/** The due blades whose notification could not be sent. Home shows a banner for each. */
export const undeliveredPieceIds = defineStoredValue(
  'undeliveredReminders',
  z.array(z.string()).default([]),
);

/** A plan outlasts its notification, so that undoing a blade change brings the repeat back. */
export const repeatPlans = defineStoredValue(
  'repeatPlans',
  z.array(z.object({ pieceId: z.string(), deliverAt: z.number() })).default([]),
);

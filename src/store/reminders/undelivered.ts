import { z } from 'zod';
import { defineStoredValue } from '../../services/key-value/key-value';

/** The due blades whose notification could not be sent. Home shows a banner for each. */
export const undeliveredPieceIds = defineStoredValue(
  'undeliveredReminders',
  z.array(z.string()).default([]),
);

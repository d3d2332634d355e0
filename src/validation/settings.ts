import { CATEGORIES, preferencesSchema } from '@third-pass/protocol';
import { z } from 'zod';
import { DEFAULT_BLADE_THRESHOLD } from '../domain/blades/wear';

export const settingsSchema = z
  .object({
    /** Synced. An `updatedAt` of 0 means that the user never changed them. */
    preferences: preferencesSchema.default({
      defaultBladeThreshold: DEFAULT_BLADE_THRESHOLD,
      updatedAt: 0,
    }),
    /** The time of day (HH:mm) at which a reminder repeats, or null for no repeat. */
    repeatTime: z.iso.time({ precision: -1 }).nullable().default(null),
    /** The slots that Randomize leaves out. */
    skippedSlots: z.array(z.enum(CATEGORIES)).default([]),
    hasOnboarded: z.boolean().default(false),
    hasSeenNotificationPrompt: z.boolean().default(false),
  })
  .prefault({});

export type Settings = z.infer<typeof settingsSchema>;

import { z } from 'zod';
import { photoKeySchema } from './fields';
import type { Change } from './sync';

export const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_PHOTO_BYTES = 10 * BYTES_PER_MEGABYTE;

/** The reply to GET /media. */
export const mediaStatusSchema = z.object({
  /** The photos that a live record refers to and that the server does not hold. */
  missingKeys: z.array(photoKeySchema),
  usedBytes: z.int(),
  quotaBytes: z.int(),
});

export type MediaStatus = z.infer<typeof mediaStatusSchema>;

/** The photo that the record keeps alive, if any. */
export const getLivePhotoKey = ({ kind, record }: Change) => {
  if (record.deletedAt !== null) return null;
  if (kind === 'item') return record.imageKey;
  return kind === 'shave' ? record.photoKey : null;
};

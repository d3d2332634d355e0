import { z } from 'zod';
import {
  bladeLoadRecordSchema,
  itemRecordSchema,
  matchPairRecordSchema,
  preferencesSchema,
  scentTagRecordSchema,
  shaveRecordSchema,
} from './records';

export const MAX_CHANGES_PER_PAGE = 1_000;
export const MAX_SYNC_BODY_BYTES = 2_000_000;
/** The size of a page's changes. It leaves room below the body limit, and any one record fits it. */
export const MAX_PAGE_BYTES = 1_000_000;

export const changeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('scentTag'), record: scentTagRecordSchema }),
  z.object({ kind: z.literal('item'), record: itemRecordSchema }),
  z.object({ kind: z.literal('matchPair'), record: matchPairRecordSchema }),
  z.object({ kind: z.literal('bladeLoad'), record: bladeLoadRecordSchema }),
  z.object({ kind: z.literal('shave'), record: shaveRecordSchema }),
]);

/** Opaque to the phone. Null stands for the start of the account's history. */
const cursorSchema = z.string().max(100).nullable();

export const syncRequestSchema = z.object({
  cursor: cursorSchema,
  /** The server validates these one by one, so that an invalid change does not block the rest. */
  changes: z.array(z.unknown()).max(MAX_CHANGES_PER_PAGE),
  preferences: preferencesSchema,
});

export const syncResponseSchema = z.object({
  cursor: cursorSchema,
  changes: z.array(changeSchema),
  hasMore: z.boolean(),
  /** `index` is a position in the request's `changes`. */
  refusals: z.array(z.object({ index: z.int(), reason: z.string() })),
  /** The newer of the request's and the server's. */
  preferences: preferencesSchema,
});

export type Change = z.infer<typeof changeSchema>;
export type SyncRequest = z.infer<typeof syncRequestSchema>;
export type SyncResponse = z.infer<typeof syncResponseSchema>;

import { z } from 'zod';
import {
  aggressionSchema,
  countSchema,
  createTagListSchema,
  idSchema,
  instantSchema,
  MAX_ITEMS_PER_SHAVE,
  nameSchema,
  notesSchema,
  passesSchema,
  photoKeySchema,
  ratingSchema,
  shortTextSchema,
  tagLabelSchema,
  thresholdSchema,
  utcOffsetSchema,
} from './fields';
import {
  ARCHIVE_REASONS,
  AREAS,
  CATEGORIES,
  END_REASONS,
  FORMATS,
  ITEM_STATUSES,
  SCENT_CATEGORIES,
} from './vocabulary';

// Records hold facts only. Counts are derived on each device and never travel.

const syncedRecordSchema = z.object({
  id: idSchema,
  updatedAt: instantSchema,
  deletedAt: instantSchema.nullable(),
});

export const itemRecordSchema = syncedRecordSchema.extend({
  category: z.enum(CATEGORIES),
  brand: shortTextSchema,
  name: nameSchema,
  material: shortTextSchema.nullable(),
  aggression: aggressionSchema.nullable(),
  rating: ratingSchema.nullable(),
  scentCategory: z.enum(SCENT_CATEGORIES).nullable(),
  tagIds: createTagListSchema(idSchema),
  notes: notesSchema.nullable(),
  status: z.enum(ITEM_STATUSES),
  archiveReason: z.enum(ARCHIVE_REASONS).nullable(),
  imageKey: photoKeySchema.nullable(),
  format: z.enum(FORMATS).nullable(),
  bladeThreshold: thresholdSchema.nullable(),
  stockCount: countSchema.nullable(),
  stockCountedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});

export const scentTagRecordSchema = syncedRecordSchema.extend({ label: tagLabelSchema });

export const matchPairRecordSchema = syncedRecordSchema.extend({
  itemAId: idSchema,
  itemBId: idSchema,
});

export const bladeLoadRecordSchema = syncedRecordSchema.extend({
  pieceId: idSchema,
  razorId: idSchema,
  bladeId: idSchema,
  loadedAt: instantSchema,
  removedAt: instantSchema.nullable(),
  endReason: z.enum(END_REASONS).nullable(),
  startUses: countSchema.nullable(),
  threshold: thresholdSchema,
  remindersOff: z.boolean(),
  openedByShaveId: idSchema.nullable(),
  replacedLoadId: idSchema.nullable(),
});

export const shaveItemSchema = z.object({ itemId: idSchema, slot: z.enum(CATEGORIES) });

export const shaveRecordSchema = syncedRecordSchema.extend({
  performedAt: instantSchema,
  utcOffsetMinutes: utcOffsetSchema,
  area: z.enum(AREAS),
  items: z
    .array(shaveItemSchema)
    .min(1, 'Pick at least one item')
    .max(MAX_ITEMS_PER_SHAVE, `Pick at most ${MAX_ITEMS_PER_SHAVE} items`),
  bladeLoadId: idSchema.nullable(),
  setting: shortTextSchema.nullable(),
  passes: passesSchema,
  rating: ratingSchema.nullable(),
  notes: notesSchema.nullable(),
  photoKey: photoKeySchema.nullable(),
  createdAt: instantSchema,
});

/** The kinds kept in the phone's database, each listed after the kinds that it refers to. */
export const RECORD_KINDS = ['scentTag', 'item', 'matchPair', 'bladeLoad', 'shave'] as const;

export type RecordKind = (typeof RECORD_KINDS)[number];
export type ItemRecord = z.infer<typeof itemRecordSchema>;
export type ScentTagRecord = z.infer<typeof scentTagRecordSchema>;
export type MatchPairRecord = z.infer<typeof matchPairRecordSchema>;
export type BladeLoadRecord = z.infer<typeof bladeLoadRecordSchema>;
export type ShaveItem = z.infer<typeof shaveItemSchema>;
export type ShaveRecord = z.infer<typeof shaveRecordSchema>;

export type RecordByKind = {
  scentTag: ScentTagRecord;
  item: ItemRecord;
  matchPair: MatchPairRecord;
  bladeLoad: BladeLoadRecord;
  shave: ShaveRecord;
};

export const RECORD_SCHEMAS: { [Kind in RecordKind]: z.ZodType<RecordByKind[Kind]> } = {
  scentTag: scentTagRecordSchema,
  item: itemRecordSchema,
  matchPair: matchPairRecordSchema,
  bladeLoad: bladeLoadRecordSchema,
  shave: shaveRecordSchema,
};

/** The account-wide settings. A user has exactly one such record. */
export const preferencesSchema = z.object({
  defaultBladeThreshold: thresholdSchema,
  updatedAt: instantSchema,
});

export type Preferences = z.infer<typeof preferencesSchema>;

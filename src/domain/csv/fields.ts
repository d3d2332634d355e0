import type { Category } from '@third-pass/protocol';
import { CATEGORY_LABELS, SLOT_ORDER } from '../categories';
import { CATEGORY_SPELLINGS } from './spellings';

export const FILE_KINDS = ['log', 'den'] as const;

export type FileKind = (typeof FILE_KINDS)[number];

export const EXPORT_COLUMNS = {
  den: [
    'category',
    'brand',
    'name',
    'material',
    'aggression',
    'rating',
    'scentCategory',
    'tags',
    'status',
    'useCount',
    'lastUsedAt',
  ],
  log: ['date', 'area', ...SLOT_ORDER, 'bladeUse', 'setting', 'passes', 'rating', 'notes'],
} as const;

/** What a column of an imported file can hold. */
export type Field = (typeof EXPORT_COLUMNS)[FileKind][number] | 'time' | `${Category}Brand`;

/** `spellings` are column names in `toKeyword` form, the most specific first. */
type FieldDefinition = { field: Field; label: string; spellings: string[] };

const defineField = (field: Field, label: string, spellings: string): FieldDefinition => ({
  field,
  label,
  spellings: spellings.split(' '),
});

const BRAND_SPELLINGS = 'brand maker manufacturer artisan make house';

const listSlotSpellings = (slot: Category, suffixes: string[]) =>
  CATEGORY_SPELLINGS[slot].split(' ').flatMap((word) => suffixes.map((suffix) => word + suffix));

const SLOT_FIELDS = SLOT_ORDER.map((slot): FieldDefinition => ({
  field: slot,
  label: CATEGORY_LABELS[slot].singular,
  spellings: listSlotSpellings(slot, ['', 'name', 'model', 'scent', 'used']),
}));

const SLOT_BRAND_FIELDS = SLOT_ORDER.map((slot): FieldDefinition => ({
  field: `${slot}Brand`,
  label: `${CATEGORY_LABELS[slot].singular} brand`,
  spellings: listSlotSpellings(slot, BRAND_SPELLINGS.split(' ')),
}));

const RATING_FIELD = defineField(
  'rating',
  'Rating',
  'rating shaverating myrating overallrating score stars overall grade quality',
);
const NOTES_FIELD = defineField('notes', 'Notes', 'notes note comments comment remarks review');

export const FIELD_DEFINITIONS: Record<FileKind, FieldDefinition[]> = {
  log: [
    defineField(
      'date',
      'Date',
      'date shavedate dateofshave datetime date&time dateandtime performedat timestamp when day',
    ),
    defineField('time', 'Time', 'time timeofday'),
    defineField('area', 'Area', 'area shavearea bodypart'),
    ...SLOT_FIELDS,
    defineField(
      'bladeUse',
      'Blade use',
      'bladeuse bladeuses bladeusenumber bladeuse# bladeusecount bladecount bladeusage bladeshaves shavesonblade usenumber usecount use# useno #ofuses uses use blade# count',
    ),
    defineField('setting', 'Plate or setting', 'setting razorsetting plate baseplate platesetting'),
    defineField(
      'passes',
      'Passes',
      'passes pass passcount numberofpasses noofpasses #ofpasses #passes',
    ),
    RATING_FIELD,
    NOTES_FIELD,
    ...SLOT_BRAND_FIELDS,
  ],
  den: [
    defineField('category', 'Category', 'category itemtype producttype type kind'),
    defineField('brand', 'Brand', BRAND_SPELLINGS),
    defineField(
      'name',
      'Name',
      `name itemname productname item product model scentname ${SLOT_ORDER.join(' ').toLowerCase()} scent`,
    ),
    defineField('material', 'Material', 'material materials'),
    defineField('aggression', 'Aggression', 'aggression aggressiveness'),
    RATING_FIELD,
    defineField('scentCategory', 'Scent category', 'scentcategory scentfamily scenttype scent'),
    defineField('tags', 'Scent tags', 'tags tag scenttags scentnotes'),
    defineField('status', 'Status', 'status'),
    NOTES_FIELD,
  ],
};

/** The fields that can take several columns. */
export const MULTI_COLUMN_FIELDS: readonly Field[] = ['additionalCare', 'tags', 'notes'];

export const getFieldLabel = (kind: FileKind, field: Field | null) =>
  FIELD_DEFINITIONS[kind].find((definition) => definition.field === field)?.label ?? 'Not imported';

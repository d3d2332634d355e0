import type { ItemRecord } from '@third-pass/protocol';
import { takesBlade } from '../../domain/blades/formats';
import { RefusalError } from '../../domain/errors';
import { hasField } from '../../domain/item-fields';
import { createBlankItem } from '../../domain/items';
import { assertAllowed } from '../../domain/tier';
import { emptyRazor } from '../blades/blade-actions';
import type { Transaction } from '../context';
import { createRecord, readRecords, updateRecord } from '../records';
import {
  assertRoomInCategory,
  assertUnique,
  isItemUsed,
  toNameKey,
  type ItemIdentity,
} from './item-checks';
import { setMatches } from './matches';
import { resolveTagIds } from './tags';

type EditableField =
  | 'material'
  | 'aggression'
  | 'rating'
  | 'scentCategory'
  | 'notes'
  | 'imageKey'
  | 'format'
  | 'bladeThreshold';

/** A field that is left out keeps its stored value. */
export type ItemInput = ItemIdentity &
  Partial<Pick<ItemRecord, EditableField>> & {
    tags?: string[];
    matchIds?: string[];
    /** The blades in stock now, when the user has counted them again. */
    stockCount?: number | null;
  };

const assertMaySave = async (tx: Transaction, item: ItemInput, stored?: ItemRecord) => {
  const isNewToCategory = item.category !== stored?.category;
  if (stored && isNewToCategory && (await isItemUsed(tx, item.id))) {
    throw new RefusalError('An item that you have used keeps its category.', 'category');
  }
  // Duplicates that a sync brought together stay editable under the name that they have.
  if (isNewToCategory || toNameKey(item) !== toNameKey(stored)) await assertUnique(tx, item);
  if (isNewToCategory) await assertRoomInCategory(tx, item.category);
  if (item.imageKey && item.imageKey !== stored?.imageKey)
    assertAllowed(tx.getTier(), { name: 'itemImages' });
};

/** Adds the item with `input.id`, or edits it if it exists. */
export const saveItem = async (
  tx: Transaction,
  { tags, matchIds, stockCount, ...input }: ItemInput,
) => {
  const [stored] = await readRecords(tx, 'item', [input.id]);
  await assertMaySave(tx, input, stored);

  const fields = {
    ...input,
    brand: input.brand.trim(),
    name: input.name.trim(),
    ...(tags && { tagIds: await resolveTagIds(tx, tags) }),
    ...(stockCount !== undefined && {
      stockCount,
      stockCountedAt: stockCount === null ? null : tx.now,
    }),
  };
  const item = stored
    ? await updateRecord(tx, 'item', input.id, { ...fields, deletedAt: null })
    : await createRecord(tx, 'item', {
        ...createBlankItem(input.category),
        ...fields,
        createdAt: tx.now,
      });

  if (matchIds) await setMatches(tx, item.id, hasField(item.category, 'matches') ? matchIds : []);
  if (!takesBlade(item.format)) await emptyRazor(tx, item.id);
  return item;
};

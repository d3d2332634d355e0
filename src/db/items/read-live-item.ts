import type { ItemRecord } from '@third-pass/protocol';
import { RefusalError } from '../../domain/errors';
import { formatItemName } from '../../domain/items';
import type { QueryContext } from '../context';
import { readRecord } from '../records';

/** A screen can outlast its item, which a sync may delete at any moment. */
export const assertNotDeleted = (item: ItemRecord) => {
  if (item.deletedAt !== null)
    throw new RefusalError(`${formatItemName(item)} was deleted from your den.`);
};

export const readLiveItem = async (context: QueryContext, itemId: string) => {
  const item = await readRecord(context, 'item', itemId);
  assertNotDeleted(item);
  return item;
};

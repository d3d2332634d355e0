import { RefusalError } from '../../domain/errors';
import { findSlotItem } from '../../domain/shaves';
import { findLoadedPiece } from '../blades/find-loads';
import type { QueryContext, Transaction } from '../context';
import type { ShaveSummary } from '../summaries';
import { logShave, type ShaveInput } from './shave-actions';
import { findTopShave, getShave } from './shave-queries';

/** The blade for an exact repeat. Null when the form must ask: an item is archived or the blade differs. */
const findRepeatBlade = async (
  context: QueryContext,
  { items }: ShaveSummary,
): Promise<ShaveInput['blade'] | null> => {
  if (items.some(({ status }) => status === 'archived')) return null;
  const razor = findSlotItem(items, 'razor');
  const held = razor && (await findLoadedPiece(context, razor.id));
  if (held?.bladeId !== findSlotItem(items, 'blade')?.id) return null;
  return held ? { kind: 'load', loadId: held.loadId } : { kind: 'none' };
};

export const getTopShave = async (context: QueryContext) => {
  const shave = await findTopShave(context);
  return shave && { shave, canLogAgain: (await findRepeatBlade(context, shave)) !== null };
};

export type TopShave = NonNullable<Awaited<ReturnType<typeof getTopShave>>>;

/** Logs the combination of an earlier shave now, unrated. */
export const logShaveAgain = async (tx: Transaction, shaveId: string) => {
  const shave = await getShave(tx, shaveId);
  const blade = shave && (await findRepeatBlade(tx, shave));
  if (!shave || !blade)
    throw new RefusalError('Your den has changed. Open the shave to repeat it.');
  return logShave(tx, {
    id: tx.createId(),
    time: null,
    area: shave.area,
    passes: shave.passes,
    setting: shave.setting,
    items: shave.items.map(({ id, category }) => ({ itemId: id, slot: category })),
    blade,
    rating: null,
    notes: null,
    photoKey: null,
  });
};

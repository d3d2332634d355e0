import { and, eq, isNull, ne } from 'drizzle-orm';
import type { QueryContext, Transaction } from '../context';
import { updateRecord } from '../records';
import { bladePieces, items } from '../schema';
import { reconcilePiece } from './blade-actions';
import { IS_LOADED } from './find-loads';

type ReminderInput = { pieceId: string; threshold: number; remindersOff: boolean };

/** Sets when one physical blade is due. "Keep going" is a higher threshold, or no reminders. */
export const setBladeReminder = async (
  tx: Transaction,
  { pieceId, ...reminder }: ReminderInput,
) => {
  const { load } = await reconcilePiece(tx, pieceId);
  await updateRecord(tx, 'bladeLoad', load.id, reminder);
};

/** A blade item's preferred threshold, or the user's default when `bladeId` is null. */
export type ThresholdPreference = { bladeId: string | null; threshold: number };

/** The loads now in razors that fall under a preference and have another threshold. */
export const listLoadsUnderPreference = async (
  { db }: QueryContext,
  { bladeId, threshold }: ThresholdPreference,
) => {
  const rows = await db
    .select({ loadId: bladePieces.loadId })
    .from(bladePieces)
    .innerJoin(items, eq(items.id, bladePieces.bladeId))
    .where(
      and(
        IS_LOADED,
        ne(bladePieces.threshold, threshold),
        bladeId ? eq(items.id, bladeId) : isNull(items.bladeThreshold),
      ),
    );
  return rows.map(({ loadId }) => loadId);
};

export const applyPreference = async (tx: Transaction, preference: ThresholdPreference) => {
  for (const loadId of await listLoadsUnderPreference(tx, preference)) {
    await updateRecord(tx, 'bladeLoad', loadId, { threshold: preference.threshold });
  }
};

/** Sets a blade item's preference and applies it to the blades now loaded. */
export const setPreferredThreshold = async (
  tx: Transaction,
  preference: { bladeId: string; threshold: number },
) => {
  await updateRecord(tx, 'item', preference.bladeId, { bladeThreshold: preference.threshold });
  await applyPreference(tx, preference);
};

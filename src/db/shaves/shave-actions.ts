import type { ShaveRecord } from '@third-pass/protocol';
import type { BladeChoice } from '../../domain/blades/choice';
import { findSlotItemId, type ShaveTime } from '../../domain/shaves';
import { getShaveTime } from '../../services/clock/clock';
import { applyBladeChoice } from '../blades/apply-choice';
import type { BladeSummary } from '../blades/blade-summary';
import { claimReminder } from '../blades/claim-reminder';
import { findLiveLoad, LATEST_INSTANT } from '../blades/find-loads';
import { retractLoad } from '../blades/retract-load';
import type { Transaction } from '../context';
import { recomputeDerived } from '../derived/recompute-derived';
import { createRecord, deleteRecord, readRecord, readRecords, updateRecord } from '../records';
import { assertItemsUsable, assertNotInFuture, assertRoomForShave } from './shave-checks';
import { getUseNumber } from './shave-queries';

export type ShaveInput = Pick<
  ShaveRecord,
  'id' | 'area' | 'items' | 'setting' | 'passes' | 'rating' | 'notes' | 'photoKey'
> & {
  /** Null means now. */
  time: ShaveTime | null;
  /** Decides the blade slot; a blade in `items` is ignored. */
  blade: BladeChoice;
};

export type SavedShave = {
  useNumber: number | null;
  /** The blade that this save made due, if its notification is still owed. */
  reminder?: BladeSummary;
  discardedPieceId?: string;
};

const writeShave = async (
  tx: Transaction,
  { time, blade, ...input }: ShaveInput,
  stored?: ShaveRecord,
): Promise<SavedShave> => {
  const { performedAt, utcOffsetMinutes } = time ?? getShaveTime(tx.clock, tx.now);
  if (performedAt !== stored?.performedAt) assertNotInFuture(tx, performedAt);

  const razorId = findSlotItemId(input.items, 'razor') ?? undefined;
  const moment = {
    shaveId: input.id,
    razorId,
    performedAt,
    lookupInstant: time?.performedAt ?? LATEST_INSTANT,
  };
  const { load, discardedPieceId } = await applyBladeChoice(tx, moment, blade);

  const bladeId = blade.kind === 'uncounted' ? blade.bladeId : load?.bladeId;
  const items = input.items.filter(({ slot }) => slot !== 'blade');
  if (bladeId) items.push({ itemId: bladeId, slot: 'blade' });
  await assertItemsUsable(tx, items);

  const fields = { ...input, items, performedAt, utcOffsetMinutes, bladeLoadId: load?.id ?? null };
  if (stored) await updateRecord(tx, 'shave', input.id, { ...fields, deletedAt: null });
  else await createRecord(tx, 'shave', { ...fields, createdAt: tx.now });

  await recomputeDerived(tx);
  const reminder =
    load && load.id !== stored?.bladeLoadId ? await claimReminder(tx, load.pieceId) : undefined;
  return { useNumber: await getUseNumber(tx, input.id), reminder, discardedPieceId };
};

/** Reverses the blade change that `shave` made, once it is no longer linked to that load. */
const retractOpenedLoad = async (tx: Transaction, shave: ShaveRecord) => {
  const load = await findLiveLoad(tx, shave.bladeLoadId);
  if (load?.openedByShaveId === shave.id) await retractLoad(tx, load);
};

export const logShave = async (tx: Transaction, input: ShaveInput): Promise<SavedShave> => {
  // The form chooses the id, so a repeated Save finds its own shave.
  const [duplicate] = await readRecords(tx, 'shave', [input.id]);
  if (duplicate) return { useNumber: await getUseNumber(tx, input.id) };
  await assertRoomForShave(tx);
  return writeShave(tx, input);
};

export const editShave = async (tx: Transaction, input: ShaveInput) => {
  const stored = await readRecord(tx, 'shave', input.id);
  const keepsLoad = input.blade.kind === 'load' && input.blade.loadId === stored.bladeLoadId;
  if (stored.bladeLoadId && !keepsLoad) {
    await updateRecord(tx, 'shave', stored.id, { bladeLoadId: null });
    await retractOpenedLoad(tx, stored);
    await recomputeDerived(tx);
  }
  return writeShave(tx, input, stored);
};

export const deleteShave = async (tx: Transaction, shaveId: string) => {
  const shave = await readRecord(tx, 'shave', shaveId);
  await deleteRecord(tx, 'shave', shaveId);
  await retractOpenedLoad(tx, shave);
};

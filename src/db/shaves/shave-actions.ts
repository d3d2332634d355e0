import type { ShaveRecord } from '@third-pass/protocol';
import type { BladeChoice } from '../../domain/blades/choice';
import { findSlotItemId, type ShaveTime } from '../../domain/shaves';
import { getShaveTime } from '../../services/clock/clock';
import { applyBladeChoice } from '../blades/apply-choice';
import type { BladeSummary } from '../blades/blade-summary';
import { claimReminder } from '../blades/claim-reminder';
import { findLiveLoad, LATEST_INSTANT } from '../blades/find-loads';
import { undoBladeChange } from '../blades/history-actions';
import { retractLoad } from '../blades/retract-load';
import { shiftLoad } from '../blades/shift-load';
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

/** The load that `shave` opened, if it is linked to it. */
const findOwnLoad = async (tx: Transaction, shave: ShaveRecord) => {
  const load = await findLiveLoad(tx, shave.bladeLoadId);
  return load?.openedByShaveId === shave.id ? load : undefined;
};

/** Reverses the blade change that `shave` made, once no shave is linked to that load. */
const retractOwnLoad = async (tx: Transaction, shave: ShaveRecord) => {
  const load = await findOwnLoad(tx, shave);
  return load !== undefined && retractLoad(tx, load);
};

export const logShave = async (tx: Transaction, input: ShaveInput): Promise<SavedShave> => {
  // The form chooses the id, so a repeated Save finds its own shave.
  const [duplicate] = await readRecords(tx, 'shave', [input.id]);
  if (duplicate) return { useNumber: await getUseNumber(tx, input.id) };
  await assertRoomForShave(tx);
  return writeShave(tx, input);
};

const editKeepingLoad = async (tx: Transaction, input: ShaveInput, stored: ShaveRecord) => {
  const saved = await writeShave(tx, input, stored);
  const performedAt = input.time?.performedAt ?? tx.now;
  const ownLoad = performedAt !== stored.performedAt && (await findOwnLoad(tx, stored));
  if (ownLoad) await shiftLoad(tx, ownLoad, performedAt);
  return saved;
};

export const editShave = async (tx: Transaction, input: ShaveInput): Promise<SavedShave> => {
  const stored = await readRecord(tx, 'shave', input.id);
  if (input.blade.kind === 'load' && input.blade.loadId === stored.bladeLoadId)
    return editKeepingLoad(tx, input, stored);

  if (input.blade.kind === 'load' && input.blade.takesLaterShaves && stored.bladeLoadId) {
    await undoBladeChange(tx, stored.bladeLoadId);
  }
  await updateRecord(tx, 'shave', stored.id, { bladeLoadId: null });
  await retractOwnLoad(tx, stored);
  await recomputeDerived(tx);
  const saved = await writeShave(tx, input, stored);
  // A new blade may have taken along the later shaves that kept the old load.
  return (await retractOwnLoad(tx, stored)) ? { ...saved, discardedPieceId: undefined } : saved;
};

export const deleteShave = async (tx: Transaction, shaveId: string) => {
  const shave = await readRecord(tx, 'shave', shaveId);
  await deleteRecord(tx, 'shave', shaveId);
  await retractOwnLoad(tx, shave);
};

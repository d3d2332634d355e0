import type { BladeLoadRecord } from '@third-pass/protocol';
import type { BladeItem, CountedLoad } from '../../domain/blades/facts';
import { countUses } from '../../domain/blades/ledger';
import { formatItemName } from '../../domain/items';
import type { QueryContext } from '../context';
import { readLedger } from '../derived/read-ledgers';
import { readRecord } from '../records';

/** A shave as the form has it now, saved or not. */
export type DraftShave = { id: string; performedAt: number; createdAt: number };

export const readBladeItem = async (context: QueryContext, bladeId: string): Promise<BladeItem> => {
  const item = await readRecord(context, 'item', bladeId);
  return {
    id: item.id,
    name: formatItemName(item),
    isArchived: item.status === 'archived',
    freshThreshold: item.bladeThreshold ?? context.getDefaultThreshold(),
  };
};

/** What `shave` would count as if it were linked to `load`. */
export const countLoad = async (
  context: QueryContext,
  shave: DraftShave,
  load: BladeLoadRecord,
): Promise<CountedLoad> => {
  const { loads, shaves } = await readLedger(context.db, load.pieceId);
  const others = shaves.filter(({ id }) => id !== shave.id);
  const { threshold, remindersOff } = loads.at(-1) ?? load;
  const useNumber = countUses(loads, [...others, shave]).useNumbers.get(shave.id) ?? 1;
  const laterShaves = others.filter(({ performedAt }) => performedAt > shave.performedAt);
  return {
    load,
    item: await readBladeItem(context, load.bladeId),
    count: { useNumber, threshold, remindersOff },
    isFresh: loads[0]?.id === load.id && !load.startUses,
    isLatest: loads.at(-1)?.id === load.id,
    isUnused: others.every(({ loadId }) => loadId !== load.id),
    isOwn: load.openedByShaveId === shave.id,
    laterShaveCount: load.loadedAt > shave.performedAt ? 0 : laterShaves.length,
  };
};

import { compareStrings } from '../../utils/collections';

type LedgerLoad = { id: string; loadedAt: number; startUses: number | null };
type LedgerShave = { id: string; performedAt: number; createdAt: number };

export const compareLoads = (a: LedgerLoad, b: LedgerLoad) =>
  a.loadedAt - b.loadedAt || compareStrings(a.id, b.id);

export const compareShaves = (a: LedgerShave, b: LedgerShave) =>
  a.performedAt - b.performedAt || a.createdAt - b.createdAt || compareStrings(a.id, b.id);

/**
 * Counts one physical blade from its live `loads` and live `shaves`, given in any order.
 * Returns each shave's use number by shave id, and the blade's total `uses`.
 */
export const countUses = (loads: readonly LedgerLoad[], shaves: readonly LedgerShave[]) => {
  const [firstLoad, ...laterLoads] = [...loads].sort(compareLoads);
  // The sort is stable, so a correction precedes a shave at the same instant.
  const events = [
    ...laterLoads.map(({ loadedAt, startUses }) => ({ instant: loadedAt, startUses })),
    ...[...shaves]
      .sort(compareShaves)
      .map(({ performedAt, id }) => ({ instant: performedAt, shaveId: id })),
  ].sort((a, b) => a.instant - b.instant);

  const useNumbers = new Map<string, number>();
  let uses = firstLoad?.startUses ?? 0;
  for (const event of events) {
    if ('shaveId' in event) {
      uses += 1;
      useNumbers.set(event.shaveId, uses);
    } else {
      uses = event.startUses ?? uses;
    }
  }
  return { useNumbers, uses };
};

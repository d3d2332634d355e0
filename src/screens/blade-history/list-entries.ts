import type { BladeLoadRecord } from '@third-pass/protocol';
import type { BladeHistoryData } from '../../db/blades/blade-history';
import type { ShaveSummary } from '../../db/summaries';
import { compareShaves } from '../../domain/blades/ledger';
import { formatItemName } from '../../domain/items';
import { formatCount } from '../../utils/format';

export type TimelineEntry = { id: string; instant: number } & (
  { event: string } | { shave: ShaveSummary }
);

const END_EVENTS = { setAside: 'Set aside', discarded: 'Discarded', moved: null, corrected: null };

const describeLoad = ({ startUses }: BladeLoadRecord, isFirst: boolean, razorName: string) => {
  if (isFirst)
    return startUses
      ? `Loaded in ${razorName} with ${formatCount(startUses, 'use')}`
      : `Loaded fresh in ${razorName}`;
  return startUses === null ? `Moved to ${razorName}` : `Count set to ${startUses} in ${razorName}`;
};

/** Everything that happened to a blade, latest first. */
export const listTimelineEntries = ({ loads, razors, shaves }: BladeHistoryData) => {
  const starts = loads.map((load, index) => {
    const razor = razors.find(({ id }) => id === load.razorId);
    return {
      id: load.id,
      instant: load.loadedAt,
      event: describeLoad(load, index === 0, razor ? formatItemName(razor) : 'a razor'),
    };
  });
  const uses = [...shaves]
    .sort(compareShaves)
    .map((shave) => ({ id: shave.id, instant: shave.performedAt, shave }));
  const ends = loads.flatMap(({ id, removedAt, endReason }) => {
    const event = endReason && END_EVENTS[endReason];
    return event && removedAt !== null ? [{ id: `${id}-end`, instant: removedAt, event }] : [];
  });
  const entries: TimelineEntry[] = [...starts, ...uses, ...ends];
  return entries.sort((a, b) => a.instant - b.instant).reverse();
};

import type { Area, Category, ShaveRecord } from '@third-pass/protocol';
import { sortBySlot } from '../categories';
import { findSlotItem } from '../shaves';
import type { ItemResolver, LogItem } from './item-resolver';
import type { Gear } from './read-gear';

/** A row of a log. `area` and `passes` are null where the row has none. */
export type LogEntry = Gear &
  Pick<ShaveRecord, 'performedAt' | 'utcOffsetMinutes' | 'setting' | 'rating' | 'notes'> & {
    rowNumber: number;
    hasTime: boolean;
    area: Area | null;
    passes: number | null;
    isRatingRounded: boolean;
    isGearInferred?: boolean;
  };

export const UNKNOWN_RAZOR_NAME = 'Unknown razor';
export const UNKNOWN_BLADE_NAME = 'Unknown blade';

export const getSlotItem = ({ items }: Gear, slot: Category) => findSlotItem(items, slot)?.item;

/**
 * Whether rows of the same date run from newest to oldest. They follow the direction of the dates,
 * unless their blade counts rise: sorting a spreadsheet leaves ties in their original order.
 */
const areTiesReversed = (entries: LogEntry[]) => {
  let dateTrend = 0;
  let countTrend = 0;
  entries.forEach((entry, index) => {
    const previous = entries[index - 1];
    if (!previous) return;
    dateTrend += Math.sign(entry.performedAt - previous.performedAt);
    const isTie = entry.performedAt === previous.performedAt;
    if (!isTie || getSlotItem(entry, 'blade') !== getSlotItem(previous, 'blade')) return;
    const step = (entry.bladeUse ?? NaN) - (previous.bladeUse ?? NaN);
    if (Math.abs(step) === 1) countTrend += step;
  });
  return dateTrend < 0 && countTrend <= 0;
};

/** Sorts `entries` oldest first, and moves ties 1 ms apart so that a correction fits between them. */
export const orderEntries = (entries: LogEntry[]) => {
  const ordered = areTiesReversed(entries) ? [...entries].reverse() : [...entries];
  let previousInstant = -Infinity;
  return ordered
    .sort((a, b) => a.performedAt - b.performedAt)
    .map((entry) => {
      const performedAt = Math.max(entry.performedAt, previousInstant + 1);
      previousInstant = performedAt;
      return performedAt === entry.performedAt ? entry : { ...entry, performedAt };
    });
};

/**
 * A count needs a razor and a blade, yet people write them only when they change. A row that lacks
 * one takes it from the last counted row of the other, or else gets a placeholder item.
 */
export const inferMissingGear = (orderedEntries: LogEntry[], resolver: ItemResolver) => {
  type CountedUse = { razor: LogItem; blade: LogItem; bladeUse: number };
  const lastUseByItem = new Map<LogItem, CountedUse>();
  let lastUse: CountedUse | undefined;

  return orderedEntries.map((entry): LogEntry => {
    const { bladeUse } = entry;
    if (bladeUse === null) return entry;
    const namedRazor = getSlotItem(entry, 'razor');
    const namedBlade = getSlotItem(entry, 'blade');
    const namedItem = namedRazor ?? namedBlade;
    const previous = namedItem ? lastUseByItem.get(namedItem) : lastUse;
    const continued = previous && bladeUse > previous.bladeUse ? previous : undefined;

    const razor =
      namedRazor ?? continued?.razor ?? resolver.resolveItem('razor', UNKNOWN_RAZOR_NAME);
    const blade =
      namedBlade ?? continued?.blade ?? resolver.resolveItem('blade', UNKNOWN_BLADE_NAME);
    lastUse = { razor, blade, bladeUse };
    lastUseByItem.set(razor, lastUse).set(blade, lastUse);
    if (namedRazor && namedBlade) return entry;

    const items = [...entry.items];
    if (!namedRazor) items.push({ slot: 'razor', item: razor });
    if (!namedBlade) items.push({ slot: 'blade', item: blade });
    return { ...entry, items: sortBySlot(items), isGearInferred: true };
  });
};

import type { ShaveSummary } from '../../db/summaries';
import { formatItemName, formatListedName } from '../../domain/items';
import { findSlotItem } from '../../domain/shaves';

/** A shave goes by its soap, or else by its first item. `others` names the rest of the combination. */
export const describeShave = ({ items, bladeUseNumber }: ShaveSummary) => {
  const lead = findSlotItem(items, 'soap') ?? items[0];
  const title = lead ? formatListedName(lead) : 'Shave';
  const others = items
    .filter((item) => item !== lead)
    .map((item) =>
      item.slot === 'blade' && bladeUseNumber
        ? `${formatItemName(item)}\u00a0(${bladeUseNumber})`
        : formatListedName(item),
    );
  return { category: lead?.category ?? 'razor', title, others };
};

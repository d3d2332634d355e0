import type { ShaveSummary } from '../../db/summaries';
import { formatShortName } from '../../domain/items';
import { findSlotItem } from '../../domain/shaves';

/** A shave goes by its soap, or else by its first item. `others` names the rest of the combination. */
export const describeShave = ({ items, bladeUseNumber }: ShaveSummary) => {
  const lead = findSlotItem(items, 'soap') ?? items[0];
  const title = lead ? formatShortName(lead) : 'Shave';
  const others = items
    .filter((item) => item !== lead)
    .map((item) => {
      const name = formatShortName(item);
      if (item.slot === 'blade' && bladeUseNumber) return `${name} (${bladeUseNumber})`;
      return name === title ? `${name} ${item.slot}` : name;
    });
  return { category: lead?.category ?? 'razor', title, others };
};

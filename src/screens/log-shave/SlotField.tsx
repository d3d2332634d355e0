import type { Category } from '@third-pass/protocol';
import { useState } from 'react';
import { Chip, ChipRow, ItemPicker, Section } from '../../components';
import type { ItemSummary } from '../../db/summaries';
import { CATEGORY_LABELS, getCategoryNoun } from '../../domain/categories';
import { assignSlots, isMultiSelect } from '../../domain/shaves';
import type { PickedItem } from '../../validation/picked-item';
import { ItemChips } from './ItemChips';

type Props = {
  slot: Category;
  picks: PickedItem[];
  recentItems: ItemSummary[];
  onToggle(item: PickedItem): void;
};

export const SlotField = ({ slot, picks, recentItems, onToggle }: Props) => {
  const selected = picks.filter((pick) => pick.slot === slot);
  const selectedIds = selected.map(({ id }) => id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // Items that were prefilled or found in the picker lead the row, where they are in view. Tapping a
  // chip does not reorder it.
  const [leadingItems, setLeadingItems] = useState(selected);

  const recent = assignSlots(recentItems.filter(({ category }) => category === slot));
  const chips = [
    ...new Map(
      [
        ...leadingItems,
        ...selected.filter(({ isMatched }) => isMatched),
        ...recent,
        ...selected,
      ].map((item) => [item.id, item]),
    ).values(),
  ];
  const noun = getCategoryNoun(slot);
  const openPicker = () => setIsPickerOpen(true);
  const closePicker = () => setIsPickerOpen(false);

  const pickItem = (item: ItemSummary) => {
    setLeadingItems([{ ...item, slot }, ...leadingItems]);
    onToggle({ ...item, slot });
    if (!isMultiSelect(slot)) closePicker();
  };

  return (
    <Section
      title={CATEGORY_LABELS[slot][isMultiSelect(slot) ? 'plural' : 'singular']}
      action={{
        label: 'All',
        accessibilityLabel: `All ${getCategoryNoun(slot, 'plural')}`,
        hasArrow: true,
        onPress: openPicker,
      }}
    >
      <ChipRow key={leadingItems.length}>
        <ItemChips
          items={chips}
          selectedIds={selectedIds}
          onToggle={(item) => onToggle({ ...item, isMatched: false })}
        />
        {chips.length === 0 && (
          <Chip
            label={`+ Add ${noun}`}
            accessibilityLabel={`Add ${noun}`}
            uppercase
            onPress={openPicker}
          />
        )}
      </ChipRow>
      {isPickerOpen && (
        <ItemPicker
          category={slot}
          selectedIds={selectedIds}
          otherAction={isMultiSelect(slot) && { label: 'Done', onPress: closePicker }}
          onPick={pickItem}
          onClose={closePicker}
        />
      )}
    </Section>
  );
};

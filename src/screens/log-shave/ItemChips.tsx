import { Chip } from '../../components';
import { formatItemName, formatShortName } from '../../domain/items';
import type { PickedItem } from '../../validation/picked-item';

type Props = { items: PickedItem[]; selectedIds: string[]; onToggle(item: PickedItem): void };

export const ItemChips = ({ items, selectedIds, onToggle }: Props) =>
  items.map((item) => {
    const isAmbiguous = items.some((other) => other.id !== item.id && other.name === item.name);
    return (
      <Chip
        key={item.id}
        role="checkbox"
        label={isAmbiguous ? formatItemName(item) : formatShortName(item)}
        accessibilityLabel={formatItemName(item)}
        selected={selectedIds.includes(item.id)}
        onPress={() => onToggle(item)}
      />
    );
  });

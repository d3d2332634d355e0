import { formatItemName } from '../../domain/items';
import type { PickedItem } from '../../validation/picked-item';
import { IconButton } from '../button/IconButton';
import { Card } from '../card/Card';
import { LineArt } from '../line-art/LineArt';
import { Label } from '../text/Label';
import { Text } from '../text/Text';

type Props = { item: PickedItem; name?: string; tag: string; onRemove(): void };

/** An item that a form has picked. */
export const PickedRow = ({ item, name = formatItemName(item), tag, onRemove }: Props) => (
  <Card flush className="flex-row items-center gap-2 pl-3">
    <LineArt category={item.category} size={32} color="sage" />
    <Text numberOfLines={2} className="flex-1">
      {name}
    </Text>
    <Label>{tag}</Label>
    <IconButton icon="close" label={`Remove ${name}`} onPress={onRemove} />
  </Card>
);

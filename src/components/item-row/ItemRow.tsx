import { View } from 'react-native';
import type { ItemSummary } from '../../db/summaries';
import { CATEGORY_LABELS } from '../../domain/categories';
import { formatItemName } from '../../domain/items';
import { useAppNavigation } from '../../hooks';
import { joinDetails } from '../../utils/format';
import { Icon } from '../icon/Icon';
import { ItemThumbnail } from '../photo/ItemThumbnail';
import { Label } from '../text/Label';
import { Text } from '../text/Text';
import { Touchable } from '../touchable/Touchable';

type Props = { item: ItemSummary; label?: string; detail?: string | null };

/** An item in another record's list. It opens the item. */
export const ItemRow = ({
  item,
  label = CATEGORY_LABELS[item.category].singular,
  detail,
}: Props) => {
  const navigation = useAppNavigation();
  const isArchived = item.status === 'archived';
  return (
    <Touchable
      aria-label={joinDetails(
        `${label}: ${formatItemName(item)}`,
        detail,
        isArchived && 'Archived',
      )}
      className="flex-row items-center gap-3"
      onPress={() => navigation.push('ItemDetail', { itemId: item.id })}
    >
      <ItemThumbnail item={item} size={44} />
      <View className="flex-1">
        <Label>
          {label}
          {isArchived && <Label tone="amber"> • Archived</Label>}
        </Label>
        <Text size="action">
          {formatItemName(item)}
          {detail ? <Text tone="sage" size="action">{` (${detail})`}</Text> : null}
        </Text>
      </View>
      <Icon name="next" size={18} />
    </Touchable>
  );
};

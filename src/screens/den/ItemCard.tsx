import { View } from 'react-native';
import { Card, ItemThumbnail, Label, Stars, Text } from '../../components';
import type { DenItem } from '../../db/items/item-lists';
import { CATEGORY_LABELS } from '../../domain/categories';
import { formatItemName } from '../../domain/items';
import { describeArchived } from '../../domain/labels';
import { useAppNavigation, useToday } from '../../hooks';
import { formatCount, formatShortDay, joinDetails } from '../../utils/format';

type Props = { item: DenItem; showsCategory: boolean };

export const ItemCard = ({ item, showsCategory }: Props) => {
  const navigation = useAppNavigation();
  const today = useToday();
  const usage = item.lastUsedDay
    ? joinDetails(formatCount(item.useCount, 'use'), formatShortDay(item.lastUsedDay, today))
    : 'Never used';
  const subtitle = joinDetails(
    showsCategory && CATEGORY_LABELS[item.category].singular,
    item.brand,
  );
  const flags = joinDetails(
    item.status === 'archived' && describeArchived(item.archiveReason),
    item.isDuplicate && 'Duplicate name',
  );

  return (
    <View className="pb-2">
      <Card
        accessibilityLabel={joinDetails(formatItemName(item), usage, flags)}
        className="flex-row items-center gap-3"
        onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
      >
        <ItemThumbnail item={item} size={56} color={item.status === 'active' ? 'mint' : 'edge'} />
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <Text size="name" numberOfLines={2} className="flex-1">
              {item.name}
            </Text>
            {item.rating !== null && <Stars rating={item.rating} />}
          </View>
          {subtitle !== '' && (
            <Text tone="sage" size="small" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
          <View className="flex-row flex-wrap justify-between gap-x-2">
            {(item.tags.length > 0 || item.material !== null) && (
              <Text tone="mint" size="small" numberOfLines={1} className="min-w-16 flex-1">
                {item.tags.join(', ') || item.material}
              </Text>
            )}
            <Text tone="sage" size="small">
              {usage}
            </Text>
          </View>
          {flags !== '' && <Label tone="amber">{flags}</Label>}
        </View>
      </Card>
    </View>
  );
};

import { View } from 'react-native';
import { Stars, Text, Touchable } from '../../../components';
import { useAppNavigation } from '../../../hooks';
import type { RowContent } from './ranking';

const NO_VALUE = 'Not enough data';

type Props = RowContent;

export const RankingRow = ({
  itemId,
  title,
  secondTitle,
  detail,
  value,
  spokenValue,
  rating,
  fraction,
}: Props) => {
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={[title, secondTitle, spokenValue ?? value ?? NO_VALUE, detail]
        .filter(Boolean)
        .join(', ')}
      className={`gap-1 py-1.5 ${fraction === undefined ? 'border-b-2 border-rule' : ''}`}
      onPress={() => navigation.navigate('ItemDetail', { itemId })}
    >
      <View className="flex-row gap-3">
        <View className="flex-1">
          <Text numberOfLines={2}>{title}</Text>
          {secondTitle !== undefined && <Text numberOfLines={2}>{secondTitle}</Text>}
          <Text tone="sage" size="small">
            {detail}
          </Text>
        </View>
        <View className="max-w-[40%] items-end">
          {value === null ? (
            <Text tone="sage" size="small" className="text-right">
              {NO_VALUE}
            </Text>
          ) : (
            <Text tone="mint" className="text-right">
              {value}
            </Text>
          )}
          {rating !== undefined && <Stars rating={rating} />}
        </View>
      </View>
      {fraction !== undefined && (
        <View className="h-2 bg-rule">
          <View className="h-full min-w-outline bg-mint" style={{ width: `${fraction * 100}%` }} />
        </View>
      )}
    </Touchable>
  );
};

import { View } from 'react-native';
import { Card, describeShave, Stars, Text } from '../../components';
import { formatItemName } from '../../domain/items';
import { findSlotItem } from '../../domain/shaves';
import { useAppNavigation, useDayFormat, useToday } from '../../hooks';
import { formatShortDay, joinDetails } from '../../utils/format';
import type { TimelineEntry } from './list-entries';

type Props = { entry: TimelineEntry };

export const TimelineRow = ({ entry }: Props) => {
  const navigation = useAppNavigation();
  const formatDay = useDayFormat();
  const today = useToday();

  if ('event' in entry) {
    return (
      <View className="flex-row gap-3 py-1">
        <Text tone="sage" className="flex-1">
          {entry.event}
        </Text>
        <Text tone="sage">{formatDay(entry.instant)}</Text>
      </View>
    );
  }

  const { shave } = entry;
  const razor = findSlotItem(shave.items, 'razor');
  const title = razor ? formatItemName(razor) : describeShave(shave).title;
  const details = joinDetails(
    formatShortDay(shave.localDay, today),
    findSlotItem(shave.items, 'soap')?.name,
  );
  return (
    <Card
      accessibilityLabel={`Use ${shave.bladeUseNumber}, ${title}, ${details}`}
      className="flex-row items-center gap-3"
      onPress={() => navigation.push('ShaveDetail', { shaveId: shave.id })}
    >
      <Text tone="mint" size="figure">
        #{shave.bladeUseNumber}
      </Text>
      <View className="flex-1">
        <Text numberOfLines={1}>{title}</Text>
        <Text tone="sage" size="small" numberOfLines={1}>
          {details}
        </Text>
      </View>
      {shave.rating !== null && <Stars rating={shave.rating} />}
    </Card>
  );
};

import { View } from 'react-native';
import type { ShaveSummary } from '../../db/summaries';
import { AREA_LABELS } from '../../domain/labels';
import { useAppNavigation, useToday } from '../../hooks';
import { formatCount, formatRelativeDay, joinDetails } from '../../utils/format';
import { Card } from '../card/Card';
import { Thumbnail } from '../photo/Thumbnail';
import { Stars } from '../stars/Stars';
import { Text } from '../text/Text';
import { describeShave } from './describe-shave';

type Props = { shave: ShaveSummary };

export const ShaveCard = ({ shave }: Props) => {
  const navigation = useAppNavigation();
  const day = formatRelativeDay(shave.localDay, useToday());
  const { category, title, others } = describeShave(shave);
  const { rating } = shave;

  return (
    <Card
      accessibilityLabel={[
        `Shave, ${day}`,
        title,
        ...others,
        rating === null ? 'not rated' : `rated ${rating}`,
      ].join(', ')}
      className="flex-row items-center gap-3"
      onPress={() => navigation.push('ShaveDetail', { shaveId: shave.id })}
    >
      <Thumbnail category={category} photoKey={shave.photoKey} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text size="name" numberOfLines={1} className="flex-1">
            {title}
          </Text>
          {rating !== null && <Stars rating={rating} />}
        </View>
        {others.length > 0 && (
          <Text tone="sage" size="small" numberOfLines={3}>
            {joinDetails(...others)}
          </Text>
        )}
        <Text tone="mint" size="small">
          {joinDetails(day, AREA_LABELS[shave.area], formatCount(shave.passes, 'pass', 'passes'))}
        </Text>
      </View>
    </Card>
  );
};

import { View } from 'react-native';
import { Text, TextButton } from '../../components';
import { FREE_SHAVES } from '../../domain/tier';
import { useAppDispatch, useAppSelector } from '../../hooks';
import { requestUpgrade, selectTier } from '../../store/premium';
import { formatCount } from '../../utils/format';

const MAX_REMAINING_TO_MENTION = 3;

type Props = { shaveCount: number };

/** Says that the free limit is near, so that it is not met by surprise at the sink. */
export const FreeShavesNote = ({ shaveCount }: Props) => {
  const dispatch = useAppDispatch();
  const isFree = useAppSelector(selectTier) === 'free';
  const remainingCount = FREE_SHAVES - shaveCount;
  if (!isFree || remainingCount > MAX_REMAINING_TO_MENTION) return null;

  return (
    <View className="-mb-2 flex-row flex-wrap items-center justify-between gap-x-2">
      <Text tone="amber">{`${formatCount(remainingCount, 'free shave')} left`}</Text>
      <TextButton label="Premium" hasArrow onPress={() => dispatch(requestUpgrade(null))} />
    </View>
  );
};

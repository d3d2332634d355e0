import { View } from 'react-native';
import type { EarlierBlade } from '../../db/blades/blade-history';
import { formatItemName } from '../../domain/items';
import { useAppNavigation, useDayFormat } from '../../hooks';
import { formatCount, joinDetails } from '../../utils/format';
import { Icon } from '../icon/Icon';
import { Stars } from '../stars/Stars';
import { Text } from '../text/Text';
import { Touchable } from '../touchable/Touchable';

type Props = {
  blade: EarlierBlade;
  /** The razor or blade item whose list this is. The row names the other of the two. */
  ownerId: string;
};

export const EarlierBladeRow = ({ blade, ownerId }: Props) => {
  const navigation = useAppNavigation();
  const formatDay = useDayFormat();
  const { pieceId, item, razor, averageRating } = blade;
  const isMoved = item.id !== ownerId && razor.id !== ownerId;
  const title = formatItemName(item.id === ownerId ? razor : item);
  const details = joinDetails(
    [...new Set([formatDay(blade.loadedAt), formatDay(blade.removedAt)])].join(' - '),
    isMoved ? `moved to ${formatItemName(razor)}` : formatCount(blade.uses, 'use'),
    blade.state === 'setAside' && 'set aside',
  );

  return (
    <Touchable
      aria-label={`${title}, ${details}`}
      className="flex-row items-center gap-2 py-1.5"
      onPress={() => navigation.push('BladeHistory', { pieceId })}
    >
      <View className="flex-1">
        <Text numberOfLines={1}>{title}</Text>
        <Text tone="sage" size="small" numberOfLines={2}>
          {details}
        </Text>
      </View>
      {averageRating !== null && <Stars rating={averageRating} />}
      <Icon name="next" size={18} />
    </Touchable>
  );
};

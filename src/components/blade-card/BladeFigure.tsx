import { View } from 'react-native';
import type { BladeSummary } from '../../db/blades/blade-summary';
import { getWear } from '../../domain/blades/wear';
import { formatItemName } from '../../domain/items';
import { BladeMeter } from '../blade-meter/BladeMeter';
import { WEAR_COLORS } from '../blade-meter/wear-colors';
import { Text } from '../text/Text';

/** The longest count, such as "12/15", that leaves room for the name at the largest size. */
const MAX_HERO_LENGTH = 5;

type Props = { blade: BladeSummary; status: string; detail: string };

/** A blade's name, its count in large figures and its meter. */
export const BladeFigure = ({ blade, status, detail }: Props) => {
  const tone = WEAR_COLORS[getWear(blade)];
  const figure = `${blade.uses}/${blade.threshold}`;
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text tone={tone} uppercase>
            {status}
          </Text>
          <Text size="name" numberOfLines={3}>
            {formatItemName(blade.item)}
          </Text>
          <Text tone="sage" size="small" numberOfLines={2}>
            {detail}
          </Text>
        </View>
        <View accessible role="img" aria-label={`${blade.uses} of ${blade.threshold} uses`}>
          <Text
            tone={tone}
            size={figure.length > MAX_HERO_LENGTH ? 'figure' : 'hero'}
            maxFontSizeMultiplier={1.2}
          >
            {figure}
          </Text>
        </View>
      </View>
      <BladeMeter blade={blade} />
    </View>
  );
};

import { useState } from 'react';
import { View } from 'react-native';
import type { BladeSummary } from '../../db/blades/blade-summary';
import { describeUsesLeft, getWear } from '../../domain/blades/wear';
import { formatItemName } from '../../domain/items';
import { BladeMeter } from '../blade-meter/BladeMeter';
import { WEAR_COLORS } from '../blade-meter/wear-colors';
import { BladeButtons } from '../blade-sheets/BladeButtons';
import { BladeSheets } from '../blade-sheets/BladeSheets';
import { Card } from '../card/Card';
import { ItemThumbnail } from '../photo/ItemThumbnail';
import { Text } from '../text/Text';
import { Touchable } from '../touchable/Touchable';

type Props = { blade: BladeSummary };

/** A razor with its blade, or a blade that is set aside. Tapping it opens the blade's menu. */
export const BladeCard = ({ blade }: Props) => {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { razor, item, uses, threshold } = blade;
  const isLoaded = blade.state === 'loaded';
  const wear = getWear(blade);
  const needsChange = isLoaded && wear === 'due';
  const title = formatItemName(isLoaded ? razor : item);
  const subtitle = isLoaded ? formatItemName(item) : `Was in ${formatItemName(razor)}`;
  const status = wear === 'due' && !isLoaded ? 'Worn' : describeUsesLeft(blade);

  return (
    <Card flush outline={needsChange ? 'coral' : 'rule'}>
      <Touchable
        aria-label={`${title}, ${subtitle}, ${uses} of ${threshold} uses, ${status}`}
        className="flex-row items-center gap-3 p-3"
        onPress={() => setIsMenuOpen(true)}
      >
        <ItemThumbnail item={isLoaded ? razor : item} size={44} color={WEAR_COLORS[wear]} />
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <Text size="name" numberOfLines={1} className="flex-1">
              {title}
            </Text>
            <Text tone={WEAR_COLORS[wear]} uppercase className="max-w-[50%] text-right">
              {status}
            </Text>
          </View>
          <View className="mb-1.5 flex-row gap-2">
            <Text tone="sage" size="small" numberOfLines={1} className="flex-1">
              {subtitle}
            </Text>
            <Text tone="sage" size="small">{`${uses}/${threshold}`}</Text>
          </View>
          <BladeMeter blade={blade} />
        </View>
      </Touchable>
      {needsChange && (
        <View className="px-3 pb-3">
          <BladeButtons blade={blade} />
        </View>
      )}
      {isMenuOpen && (
        <BladeSheets
          blade={blade}
          firstSheet="menu"
          linksToRazor
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Card>
  );
};

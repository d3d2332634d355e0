import { MAX_THRESHOLD } from '@third-pass/protocol';
import { View } from 'react-native';
import { Button, Icon, Text } from '../../components';
import type { BladeCurve } from '../../db/stats';
import { formatItemName } from '../../domain/items';
import { useAppSelector, useUndoableAction } from '../../hooks';
import { bladeEndpoints } from '../../store/blades';
import { selectDefaultThreshold } from '../../store/settings';
import { formatCount } from '../../utils/format';

type Props = { blade: BladeCurve['blade']; lastGoodUse: number };

export const ThresholdOffer = ({ blade, lastGoodUse }: Props) => {
  const defaultThreshold = useAppSelector(selectDefaultThreshold);
  const setPreferredThreshold = useUndoableAction(bladeEndpoints.setPreferredThreshold);
  const isApplied = (blade.bladeThreshold ?? defaultThreshold) === lastGoodUse;

  const applyThreshold = () =>
    setPreferredThreshold(
      { bladeId: blade.id, threshold: lastGoodUse },
      `${formatItemName(blade)} is now due after ${formatCount(lastGoodUse, 'use')}`,
    );

  return (
    <View className="min-h-control flex-row flex-wrap content-center items-center justify-between gap-2">
      <Text className="min-w-[45%] flex-1">Ratings drop after use {lastGoodUse}.</Text>
      {isApplied && (
        <View className="flex-row items-center gap-1">
          <Icon name="check" size={18} />
          <Text tone="sage">You change at {lastGoodUse}</Text>
        </View>
      )}
      {!isApplied && lastGoodUse <= MAX_THRESHOLD && (
        <Button label={`Change at ${lastGoodUse}`} onPress={applyThreshold} />
      )}
    </View>
  );
};

import { View } from 'react-native';
import { getWear, type BladeCount } from '../../domain/blades/wear';
import { COLORS, SIZES } from '../../theme/tokens';
import { createRange } from '../../utils/collections';
import { WEAR_COLORS } from './wear-colors';

/** Above this, segments would be too narrow to count, so the meter becomes a solid bar. */
const MAX_SEGMENTS = 20;
const HEIGHT = 10;

type Props = {
  blade: BladeCount;
  /** Outlines the segment of a shave that is about to be saved. */
  hasPendingUse?: boolean;
};

/** One segment per use. Uses past the threshold are drawn at half height. */
export const BladeMeter = ({ blade, hasPendingUse }: Props) => {
  const { uses, threshold } = blade;
  const color = COLORS[WEAR_COLORS[getWear(blade)]];
  const length = Math.max(threshold, uses + (hasPendingUse ? 1 : 0));
  const isSegmented = length <= MAX_SEGMENTS;
  const segmentEnds = isSegmented
    ? createRange(1, length)
    : [Math.min(uses, threshold), Math.max(uses, threshold)];

  return (
    <View aria-hidden className={`flex-row items-end ${isSegmented ? 'gap-1' : ''}`}>
      {segmentEnds.map((end, index) => (
        <View
          key={index}
          style={{
            flex: end - (segmentEnds[index - 1] ?? 0),
            height: end > threshold ? HEIGHT / 2 + 1 : HEIGHT,
            backgroundColor: end <= uses ? color : COLORS.rule,
            borderColor: color,
            borderWidth: hasPendingUse && end === uses + 1 ? SIZES.outline : 0,
          }}
        />
      ))}
    </View>
  );
};

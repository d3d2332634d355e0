import Svg, { Path } from 'react-native-svg';
import { COLORS, type Color } from '../../../theme/tokens';
import { createRange } from '../../../utils/collections';

const SEGMENT_HEIGHT = 4;
const SEGMENT_PITCH = 6;

type Props = { height: number; color: Color };

/** Fills its parent's width. The viewport crops the top segment, so the height is exact. */
export const SegmentedBar = ({ height, color }: Props) => {
  const path = createRange(0, Math.floor(height / SEGMENT_PITCH))
    .map((index) => `M0 ${height - index * SEGMENT_PITCH}h1v${-SEGMENT_HEIGHT}h-1z`)
    .join('');
  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox={`0 0 1 ${height}`}
      preserveAspectRatio="none"
    >
      <Path d={path} fill={COLORS[color]} />
    </Svg>
  );
};

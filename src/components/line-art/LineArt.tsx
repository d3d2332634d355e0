import type { Category } from '@third-pass/protocol';
import Svg, { Path } from 'react-native-svg';
import { COLORS, type Color } from '../../theme/tokens';
import { LINE_ART_PATHS, VIEW_SIZE } from './paths';

type Props = { category: Category; size: number; color?: Color };

export const LineArt = ({ category, size, color = 'mint' }: Props) => (
  <Svg
    aria-hidden
    width={size}
    height={size}
    viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}
    style={{ flexShrink: 0 }}
  >
    <Path
      d={LINE_ART_PATHS[category]}
      fill="none"
      stroke={COLORS[color]}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);

import type { Category, Format } from '@third-pass/protocol';
import Svg, { G, Path } from 'react-native-svg';
import { COLORS, type Color } from '../../theme/tokens';
import { getDrawing, STROKE_WIDTHS, VIEW_SIZE } from './drawings';

type Props = { category: Category; format?: Format | null; size: number; color?: Color };

export const LineArt = ({ category, format, size, color = 'mint' }: Props) => {
  const { outline, detail } = getDrawing(category, format);
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}
      style={{ flexShrink: 0 }}
    >
      <G fill="none" stroke={COLORS[color]} strokeLinecap="round" strokeLinejoin="round">
        <Path d={outline} strokeWidth={STROKE_WIDTHS.outline} />
        <Path d={detail} strokeWidth={STROKE_WIDTHS.detail} />
      </G>
    </Svg>
  );
};

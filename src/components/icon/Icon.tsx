import Svg, { Path } from 'react-native-svg';
import { COLORS, SIZES, type Color } from '../../theme/tokens';

const VIEW_SIZE = 24;

const PATHS = {
  back: 'M21 12H4M11 5l-7 7 7 7',
  calendar: 'M4 6h16v14H4zM4 11h16M8 3v4M16 3v4',
  camera: 'M3 8h4l2-3h6l2 3h4v12H3zM12 10a3.5 3.5 0 1 0 0 7 3.5 3.5 0 0 0 0-7',
  check: 'M5 13l5 5 9-11',
  close: 'M6 6l12 12M18 6L6 18',
  list: 'M4 6h1M9 6h11M4 12h1M9 12h11M4 18h1M9 18h11',
  locked: 'M5 11h14v10H5zM8 11V7a4 4 0 0 1 8 0v4M12 15v2',
  menu: 'M4 6h16M4 12h16M4 18h16',
  minus: 'M6 12h12',
  next: 'M9 5l6 7-6 7',
  plus: 'M6 12h12M12 6v12',
  previous: 'M15 5l-6 7 6 7',
  unlocked: 'M5 11h14v10H5zM8 11V6a4 4 0 0 1 8 0',
  warning: 'M12 4l9 16H3zM12 11v2M12 17v.1',
};

export type IconName = keyof typeof PATHS;

type Props = { name: IconName; color?: Color; size?: number };

export const Icon = ({ name, color = 'mint', size = VIEW_SIZE }: Props) => (
  <Svg
    aria-hidden
    width={size}
    height={size}
    viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}
    style={{ flexShrink: 0 }}
  >
    <Path
      d={PATHS[name]}
      fill="none"
      stroke={COLORS[color]}
      strokeWidth={(SIZES.outline * VIEW_SIZE) / size}
      strokeLinecap="square"
    />
  </Svg>
);

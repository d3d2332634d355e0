import { Path } from 'react-native-svg';
import { COLORS, type Color } from '../../theme/tokens';
import { getStarFillPath, STAR_PATH } from './star-path';

type Props = { rating: number; position: number; color?: Color };

export const StarShape = ({ rating, position, color = 'mint' }: Props) => {
  const fillPath = getStarFillPath(rating, position);
  return (
    <>
      {fillPath && <Path d={fillPath} fill={COLORS[color]} />}
      <Path d={STAR_PATH} fill="none" stroke={COLORS[color]} strokeWidth={1.5} />
    </>
  );
};

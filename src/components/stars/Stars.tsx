import { MAX_RATING } from '@third-pass/protocol';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { createRange } from '../../utils/collections';
import { STAR_SIZE } from './star-path';
import { StarShape } from './StarShape';

type Props = { rating: number; size?: number };

/** `rating` may be an average; it is shown to the nearest half. */
export const Stars = ({ rating, size = 16 }: Props) => {
  const rounded = Math.round(rating * 2) / 2;
  return (
    <View accessible role="img" aria-label={`Rated ${rounded} of ${MAX_RATING}`}>
      <Svg
        width={size * MAX_RATING}
        height={size}
        viewBox={`0 0 ${STAR_SIZE * MAX_RATING} ${STAR_SIZE}`}
      >
        {createRange(1, MAX_RATING).map((position) => (
          <G key={position} transform={`translate(${(position - 1) * STAR_SIZE} 0)`}>
            <StarShape rating={rounded} position={position} />
          </G>
        ))}
      </Svg>
    </View>
  );
};

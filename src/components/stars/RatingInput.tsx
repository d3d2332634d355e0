import { MAX_RATING } from '@third-pass/protocol';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { createRange } from '../../utils/collections';
import { formatCount } from '../../utils/format';
import { TextButton } from '../button/TextButton';
import { Label } from '../text/Label';
import { Text } from '../text/Text';
import { Touchable } from '../touchable/Touchable';
import { STAR_SIZE } from './star-path';
import { StarShape } from './StarShape';

type Props = { value: number | null; onChange(rating: number | null): void };

/** A second tap on a star subtracts 0.5. Null is "not rated", which is not 0. */
export const RatingInput = ({ value, onChange }: Props) => (
  <View>
    <View className="flex-row flex-wrap items-center justify-between">
      <View aria-live="polite">
        <Label>Rating</Label>
        <Text tone={value === null ? 'sage' : 'foam'} size="small">
          {value === null ? 'Not rated' : `${value} of ${MAX_RATING}`}
        </Text>
      </View>
      <View role="radiogroup" aria-label="Rating" className="flex-row">
        {createRange(1, MAX_RATING).map((position) => (
          <Touchable
            key={position}
            role="radio"
            aria-label={formatCount(position, 'star')}
            aria-checked={Math.ceil(value ?? 0) === position}
            accessibilityHint="Choose it again for a half star"
            className="items-center justify-center"
            onPress={() => onChange(value === position ? position - 0.5 : position)}
          >
            <Svg width={40} height={40} viewBox={`0 0 ${STAR_SIZE} ${STAR_SIZE}`}>
              <StarShape
                rating={value ?? 0}
                position={position}
                color={value === null ? 'edge' : 'mint'}
              />
            </Svg>
          </Touchable>
        ))}
      </View>
    </View>
    {value !== null && (
      <View className="flex-row justify-end gap-5">
        {value > 0 && <TextButton label="Set to 0" onPress={() => onChange(0)} />}
        <TextButton
          label="Clear"
          accessibilityLabel="Clear rating"
          onPress={() => onChange(null)}
        />
      </View>
    )}
  </View>
);

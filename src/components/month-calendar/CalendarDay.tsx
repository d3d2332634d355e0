import { View } from 'react-native';
import type { LocalDay } from '../../domain/local-time';
import { formatCount, formatDate } from '../../utils/format';
import { Text } from '../text/Text';
import { Touchable } from '../touchable/Touchable';

type Props = {
  day: LocalDay;
  today: LocalDay;
  shaveCount?: number;
  selected: boolean;
  onPress(): void;
};

const STYLES = {
  selected: { className: 'border-mint bg-mint', tone: 'ground' },
  shaved: { className: 'border-edge bg-panel', tone: 'mint' },
  plain: { className: 'border-transparent', tone: 'sage' },
} as const;

export const CalendarDay = ({ day, today, shaveCount, selected, onPress }: Props) => {
  const unselectedStyle = shaveCount ? STYLES.shaved : STYLES.plain;
  const { className, tone } = selected ? STYLES.selected : unselectedStyle;
  const date = formatDate(day, 'MMMM d');

  return (
    <Touchable
      role="radio"
      aria-label={shaveCount ? `${date}, ${formatCount(shaveCount, 'shave')}` : date}
      aria-checked={selected}
      disabled={day > today && !shaveCount}
      className="flex-1 p-0.5"
      onPress={onPress}
    >
      <View className={`grow items-center justify-center border-2 ${className}`}>
        <Text
          tone={tone}
          size="action"
          style={{ textDecorationLine: day === today ? 'underline' : 'none' }}
        >
          {formatDate(day, 'd')}
        </Text>
      </View>
    </Touchable>
  );
};

import { Text } from '../text/Text';
import { Touchable } from '../touchable/Touchable';

type Props = {
  label: string;
  accessibilityLabel?: string;
  role?: 'radio' | 'checkbox' | 'button';
  selected?: boolean;
  uppercase?: boolean;
  className?: string;
  onPress(): void;
};

export const Chip = ({
  label,
  accessibilityLabel = label,
  role = 'button',
  selected = false,
  uppercase,
  className = 'max-w-64 px-3',
  onPress,
}: Props) => (
  <Touchable
    role={role}
    aria-label={accessibilityLabel}
    aria-checked={role === 'button' ? undefined : selected}
    className={`items-center justify-center border-2 ${selected ? 'border-mint bg-mint' : 'border-edge'} ${className}`}
    onPress={() => onPress()}
  >
    <Text
      tone={selected ? 'ground' : 'mint'}
      uppercase={uppercase}
      numberOfLines={1}
      ellipsizeMode="middle"
    >
      {label}
    </Text>
  </Touchable>
);

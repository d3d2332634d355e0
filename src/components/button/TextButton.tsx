import { Icon } from '../icon/Icon';
import { Text } from '../text/Text';
import { Touchable } from '../touchable/Touchable';

export type TextButtonProps = {
  label: string;
  accessibilityLabel?: string;
  /** Whether the button leads to another screen or a list. */
  hasArrow?: boolean;
  onPress(): void;
};

/** A secondary action without an outline, such as "All >" or "Sort [name]". */
export const TextButton = ({
  label,
  accessibilityLabel = label,
  hasArrow,
  onPress,
}: TextButtonProps) => (
  <Touchable
    aria-label={accessibilityLabel}
    className="max-w-full flex-row items-center justify-end"
    onPress={() => onPress()}
  >
    <Text tone="mint" uppercase numberOfLines={1} className="shrink">
      {label}
    </Text>
    {hasArrow && <Icon name="next" size={18} />}
  </Touchable>
);

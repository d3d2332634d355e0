import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../touchable/Touchable';

const OUTLINE_CLASSES = {
  rule: 'border-rule',
  mint: 'border-mint',
  amber: 'border-amber',
  coral: 'border-coral',
};

type Props = {
  outline?: keyof typeof OUTLINE_CLASSES;
  /** Whether the content reaches the outline, as a picture does. */
  flush?: boolean;
  accessibilityLabel?: string;
  className?: string;
  children: ReactNode;
  onPress?(): void;
};

export const Card = ({
  outline = 'rule',
  flush,
  accessibilityLabel,
  className = '',
  children,
  onPress,
}: Props) => {
  const cardClassName = `border-2 bg-panel ${OUTLINE_CLASSES[outline]} ${flush ? '' : 'p-3'} ${className}`;
  if (!onPress) return <View className={cardClassName}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} className={cardClassName} onPress={() => onPress()}>
      {children}
    </Touchable>
  );
};

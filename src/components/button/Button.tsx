import { Icon, type IconName } from '../icon/Icon';
import { Text } from '../text/Text';
import { Touchable } from '../touchable/Touchable';

const VARIANTS = {
  primary: { className: 'border-mint bg-mint px-1', tone: 'ground' },
  outline: { className: 'border-mint px-2.5', tone: 'mint' },
  danger: { className: 'border-coral px-2.5', tone: 'coral' },
  plain: { className: 'border-transparent px-2.5', tone: 'mint' },
} as const;

export type ButtonProps = {
  label: string;
  /** For screen readers, where `label` alone does not say what the button acts on. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  className?: string;
  onPress(): void;
};

export const Button = ({
  label,
  accessibilityLabel = label,
  variant = 'outline',
  icon,
  disabled,
  className = '',
  onPress,
}: ButtonProps) => {
  const { tone, className: variantClassName } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      className={`max-w-full flex-row items-center justify-center gap-1 border-2 py-2.5 ${variantClassName} ${className}`}
      onPress={() => onPress()}
    >
      {icon && <Icon name={icon} color={tone} size={18} />}
      <Text tone={tone} size="action" uppercase numberOfLines={2} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
};

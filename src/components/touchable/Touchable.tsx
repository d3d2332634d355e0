import { Pressable, type PressableProps } from 'react-native';

type Props = PressableProps;

/** The base of every control: a thumb-sized target that shows when it is pressed. */
export const Touchable = ({ className = '', disabled, ...props }: Props) => (
  <Pressable
    role="button"
    disabled={disabled}
    className={`min-h-target min-w-target active:opacity-60 ${disabled ? 'opacity-40' : ''} ${className}`}
    {...props}
  />
);

import type { Color } from '../../theme/tokens';
import { Icon, type IconName } from '../icon/Icon';
import { Touchable } from '../touchable/Touchable';

type Props = {
  icon: IconName;
  label: string;
  color?: Color;
  outlined?: boolean;
  disabled?: boolean;
  onPress(): void;
};

export const IconButton = ({ icon, label, color, outlined, disabled, onPress }: Props) => (
  <Touchable
    aria-label={label}
    disabled={disabled}
    className={`items-center justify-center ${outlined ? 'border-2 border-edge' : ''}`}
    onPress={() => onPress()}
  >
    <Icon name={icon} color={color} />
  </Touchable>
);

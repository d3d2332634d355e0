import { View } from 'react-native';
import { Icon } from '../icon/Icon';
import { Text } from '../text/Text';
import { Touchable } from '../touchable/Touchable';

type Props = { label: string; checked: boolean; onChange(checked: boolean): void };

export const Checkbox = ({ label, checked, onChange }: Props) => (
  <Touchable
    role="checkbox"
    aria-label={label}
    aria-checked={checked}
    className="flex-row items-center gap-3"
    onPress={() => onChange(!checked)}
  >
    <View
      className={`h-6 w-6 items-center justify-center border-2 ${checked ? 'border-mint bg-mint' : 'border-edge'}`}
    >
      {checked && <Icon name="check" color="ground" size={18} />}
    </View>
    <Text className="flex-1">{label}</Text>
  </Touchable>
);

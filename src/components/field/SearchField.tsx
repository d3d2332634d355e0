import { View } from 'react-native';
import { IconButton } from '../button/IconButton';
import { Icon } from '../icon/Icon';
import { Input } from './Input';

type Props = { label: string; value: string; onChangeText(value: string): void };

export const SearchField = ({ label, value, onChangeText }: Props) => (
  <View className="flex-row items-center gap-1 border-b-2 border-edge">
    <Icon name="next" size={18} />
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      className="min-h-target py-0"
      onChangeText={onChangeText}
    />
    {value !== '' && (
      <IconButton icon="close" label="Clear search" onPress={() => onChangeText('')} />
    )}
  </View>
);

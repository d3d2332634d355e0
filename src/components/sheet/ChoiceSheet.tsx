import { View } from 'react-native';
import { MenuRow } from '../menu-row/MenuRow';
import { Sheet } from './Sheet';

type Props<Value> = {
  title: string;
  options: readonly Value[];
  value: Value;
  getLabel(option: NoInfer<Value>): string;
  onChange(value: NoInfer<Value>): void;
  onClose(): void;
};

export const ChoiceSheet = <Value extends string | number | null>({
  title,
  options,
  value,
  getLabel,
  onChange,
  onClose,
}: Props<Value>) => (
  <Sheet title={title} onClose={onClose}>
    <View>
      {options.map((option) => (
        <MenuRow
          key={String(option)}
          label={getLabel(option)}
          selected={option === value}
          onPress={() => {
            onChange(option);
            onClose();
          }}
        />
      ))}
    </View>
  </Sheet>
);

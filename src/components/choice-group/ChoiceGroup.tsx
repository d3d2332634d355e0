import { View } from 'react-native';
import { Chip } from '../chip/Chip';

type Props<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Value[];
  value: Value | null | undefined;
  getLabel?(option: NoInfer<Value>): string;
  /** Whether the chips share the row's full width, as suits short labels such as numbers. */
  fill?: boolean;
  onChange(value: NoInfer<Value>): void;
};

export const ChoiceGroup = <Value extends string | number>({
  label,
  options,
  value,
  getLabel = String,
  fill,
  onChange,
}: Props<Value>) => (
  <View
    role="radiogroup"
    aria-label={label}
    className={`flex-row flex-wrap ${fill ? 'gap-1' : 'shrink gap-2'}`}
  >
    {options.map((option) => (
      <Chip
        key={option}
        role="radio"
        label={getLabel(option)}
        selected={option === value}
        uppercase
        className={fill ? 'grow px-0.5' : undefined}
        onPress={() => onChange(option)}
      />
    ))}
  </View>
);

import { View } from 'react-native';
import { IconButton } from '../button/IconButton';
import { Field } from './Field';
import { Input } from './Input';

type Props = {
  label: string;
  /** The text as typed, so that an invalid entry stays visible beside its error. */
  value: string;
  min: number;
  placeholder?: string;
  hint?: string;
  error?: string;
  onChangeText(value: string): void;
};

/** A whole number with steppers, which spare wet hands the keyboard. */
export const NumberField = ({
  label,
  value,
  min,
  placeholder,
  hint,
  error,
  onChangeText,
}: Props) => {
  const stepValue = (step: number) =>
    onChangeText(
      String(Math.max(min, (Number.parseInt(value || (placeholder ?? ''), 10) || 0) + step)),
    );

  return (
    <Field label={label} hint={hint} error={error}>
      <View className="flex-row gap-2">
        <IconButton
          icon="minus"
          label={`Decrease ${label}`}
          outlined
          onPress={() => stepValue(-1)}
        />
        <Input
          aria-label={label}
          value={value}
          placeholder={placeholder}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          className={`min-h-control border-2 bg-panel px-3 py-0 text-center ${error ? 'border-coral' : 'border-edge'}`}
          onChangeText={onChangeText}
        />
        <IconButton icon="plus" label={`Increase ${label}`} outlined onPress={() => stepValue(1)} />
      </View>
    </Field>
  );
};

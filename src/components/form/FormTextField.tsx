import type { ComponentProps } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { TextField } from '../field/TextField';
import { Suggestions } from './Suggestions';

type Props<Values extends FieldValues, Parsed> = Omit<ComponentProps<typeof TextField>, 'value'> & {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, string | null>;
  /** Shown while the form's value is null. */
  fallbackValue?: string;
  suggestions?: readonly string[];
};

export const FormTextField = <Values extends FieldValues, Parsed>({
  control,
  name,
  fallbackValue = '',
  suggestions,
  ...props
}: Props<Values, Parsed>) => (
  <Controller
    control={control}
    name={name}
    render={({ field: { ref, value, onChange }, fieldState }) => (
      <View className="gap-2">
        <TextField
          {...props}
          ref={ref}
          value={value ?? fallbackValue}
          error={fieldState.error?.message}
          onChangeText={onChange}
        />
        {suggestions && <Suggestions candidates={suggestions} typed={value} onPick={onChange} />}
      </View>
    )}
  />
);

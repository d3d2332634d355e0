import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';
import { Button } from '../../components';
import { COLORS } from '../../theme/tokens';
import type { TimePickerProps } from './time-picker';

// The pickers take a Date. No time zone changed its clocks on this day, so every time exists.
const REFERENCE_DAY = '2020-01-01';

export const NativeTimePicker = ({ label, value, onChange }: TimePickerProps) => {
  const options = {
    mode: 'time',
    value: parseISO(`${REFERENCE_DAY}T${value}`),
    onValueChange: (_event: unknown, date: Date) => onChange(lightFormat(date, 'HH:mm')),
  } as const;

  if (Platform.OS === 'android') {
    return (
      <Button
        label={value}
        accessibilityLabel={`${label}, ${value}`}
        onPress={() => DateTimePickerAndroid.open(options)}
      />
    );
  }
  return (
    <DateTimePicker
      {...options}
      aria-label={label}
      display="compact"
      themeVariant="dark"
      accentColor={COLORS.mint}
    />
  );
};

import { View } from 'react-native';
import { useServices } from '../../hooks';
import type { TimePickerProps } from '../../services/time-picker/time-picker';
import { Label } from '../text/Label';

export const TimeField = (props: TimePickerProps) => {
  const { TimePicker } = useServices();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Label size="body">{props.label}</Label>
      <TimePicker {...props} />
    </View>
  );
};

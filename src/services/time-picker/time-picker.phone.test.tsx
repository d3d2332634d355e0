import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { NativeTimePicker } from './time-picker.adapter';

const toTimestamp = (time) => new Date(`2020-01-01T${time}`).getTime();

const picker = Platform.select({
  ios: {
    chooseTime: (timestamp) => screen.root.props.onChange({ nativeEvent: { timestamp } }),
    getInitialTimestamp: () => screen.root.props.date,
  },
  android: {
    chooseTime: (timestamp) => {
      NativeModules.RNCTimePicker.open.mockResolvedValueOnce({
        action: 'timeSetAction',
        timestamp,
      });
      fireEvent.press(screen.getByRole('button', { name: 'Time, 07:05' }));
    },
    getInitialTimestamp: () => NativeModules.RNCTimePicker.open.mock.lastCall[0].value,
  },
});

test('the system picker starts at the value and reports the chosen time as HH:mm', async () => {
  const onChange = jest.fn();
  render(<NativeTimePicker label="Time" value="07:05" onChange={onChange} />);
  picker.chooseTime(toTimestamp('20:25'));
  await waitFor(() => expect(onChange).toHaveBeenCalledWith('20:25'));
  expect(picker.getInitialTimestamp()).toBe(toTimestamp('07:05'));
});

import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks';
import { selectToast, toastClosed } from '../../store/toasts';
import { IconButton } from '../button/IconButton';
import { TextButton } from '../button/TextButton';
import { Card } from '../card/Card';
import { Text } from '../text/Text';

export const Toast = () => {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectToast);

  if (!toast) return null;
  return (
    <View role="status" className="w-full max-w-content self-center px-gutter py-2">
      <Card outline={toast.tone} flush className="flex-row items-center pl-3">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-4">
          <Text
            tone={toast.tone === 'coral' ? 'coral' : 'foam'}
            numberOfLines={5}
            className="max-w-full grow py-2"
          >
            {toast.message}
          </Text>
          <View className="flex-row flex-wrap gap-x-4">
            {toast.actionLabels.map((label) => (
              <TextButton
                key={label}
                label={`[${label}]`}
                accessibilityLabel={label}
                onPress={() => dispatch(toastClosed(label))}
              />
            ))}
          </View>
        </View>
        <IconButton
          icon="close"
          label="Dismiss"
          color="sage"
          onPress={() => dispatch(toastClosed(null))}
        />
      </Card>
    </View>
  );
};

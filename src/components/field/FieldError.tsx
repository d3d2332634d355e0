import { View } from 'react-native';
import { Icon } from '../icon/Icon';
import { Text } from '../text/Text';

type Props = { message?: string };

export const FieldError = ({ message }: Props) =>
  message === undefined ? null : (
    <View className="flex-row gap-1">
      <Icon name="warning" color="coral" size={20} />
      <Text role="alert" aria-live="polite" tone="coral" className="flex-1">
        {message}
      </Text>
    </View>
  );

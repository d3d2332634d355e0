import { View } from 'react-native';
import { Button } from '../button/Button';
import { Icon } from '../icon/Icon';
import { Text } from '../text/Text';

type Props = { title: string; message: string; onRetry(): void };

export const ErrorState = ({ title, message, onRetry }: Props) => (
  <View className="grow items-center justify-center gap-3 px-gutter py-6">
    <Icon name="warning" color="coral" size={64} />
    <Text role="alert" tone="coral" size="name" className="text-center">
      {title}
    </Text>
    <Text tone="sage" className="text-center">
      {message}
    </Text>
    <Button label="Retry" variant="primary" className="w-40" onPress={onRetry} />
  </View>
);

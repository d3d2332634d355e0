import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Icon } from '../icon/Icon';
import { Text } from '../text/Text';

type Props = { message?: string };

export const FieldError = ({ message }: Props) => {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (message === undefined) return null;
  return (
    <View className="flex-row gap-1">
      <Icon name="warning" color="coral" size={20} />
      <Text role="alert" tone="coral" className="flex-1">
        {message}
      </Text>
    </View>
  );
};

import { View } from 'react-native';
import { Icon } from '../icon/Icon';
import { Text } from '../text/Text';

export const MissingPhoto = () => (
  <View className="flex-1 items-center justify-center gap-2 p-gutter">
    <Icon name="camera" color="edge" size={48} />
    <Text tone="sage" className="text-center">
      This photo is not on this phone.
    </Text>
  </View>
);

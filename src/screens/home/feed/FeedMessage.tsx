import { View } from 'react-native';
import { Card, LineArt, Text } from '../../../components';

type Props = { title: string; message: string };

export const FeedMessage = ({ title, message }: Props) => (
  <Card className="flex-row items-center gap-3">
    <LineArt category="bowl" size={44} color="edge" />
    <View className="flex-1">
      <Text>{title}</Text>
      <Text tone="sage" size="small">
        {message}
      </Text>
    </View>
  </Card>
);

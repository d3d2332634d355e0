import { View } from 'react-native';
import { Icon, Label, Text } from '../../components';

type Props = { url: string; isLoading: boolean };

export const AddressBar = ({ url, isLoading }: Props) => (
  <View className="flex-row items-center gap-2 border-y-2 border-rule bg-panel px-gutter py-2">
    <Icon name={/^https:/i.test(url) ? 'locked' : 'unlocked'} color="sage" size={18} />
    {/* The end of a host names its owner, so a long one loses its start. */}
    <Text tone="sage" numberOfLines={1} ellipsizeMode="head" className="flex-1">
      {new URL(url).host}
    </Text>
    {isLoading && <Label tone="mint">Loading...</Label>}
  </View>
);

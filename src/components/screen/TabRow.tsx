import { useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks';
import { TABS } from '../../navigation/routes';
import { Text } from '../text/Text';
import { Touchable } from '../touchable/Touchable';

export const TabRow = () => {
  const navigation = useAppNavigation();
  const { name } = useRoute();
  return (
    <View className="border-b-2 border-mint">
      <View
        role="tablist"
        className="w-full max-w-content flex-row flex-wrap justify-between self-center px-gutter"
      >
        {TABS.map(({ route, screen }) => (
          <Touchable
            key={route}
            role="tab"
            aria-label={screen}
            aria-selected={screen === name}
            className="justify-center"
            onPress={() => navigation.navigate(route)}
          >
            <View className={`px-3 py-0.5 ${screen === name ? 'bg-mint' : ''}`}>
              <Text tone={screen === name ? 'ground' : 'mint'} size="action" uppercase>
                {screen}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
};

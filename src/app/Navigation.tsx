import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { OverlayHost } from '../components';
import { TABS } from '../navigation/routes';
import { Upgrade } from '../screens';
import { COLORS } from '../theme/tokens';
import { Tabs } from './TabNavigator';
import { TabStack } from './TabStack';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.ground } };

export const Navigation = () => (
  <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
    <OverlayHost>
      <Tabs.Navigator>
        {TABS.map(({ route, screen }) => (
          <Tabs.Screen key={route} name={route}>
            {() => <TabStack firstScreen={screen} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
      <Upgrade />
    </OverlayHost>
  </NavigationContainer>
);

import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useState } from 'react';
import { OverlayHost } from '../components';
import { useAppSelector } from '../hooks';
import { TABS, type Routes } from '../navigation/routes';
import { Browser, NotificationPrompt, Onboarding, Upgrade } from '../screens';
import { selectSettings } from '../store/settings';
import { COLORS } from '../theme/tokens';
import { Stack, useStackOptions } from './Stack';
import { Tabs } from './TabNavigator';
import { TabStack } from './TabStack';
import { useLaunchRoutes } from './useLaunchRoutes';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.ground } };

export const Navigation = () => {
  const { hasOnboarded, hasSeenNotificationPrompt } = useAppSelector(selectSettings);
  const stackOptions = useStackOptions();
  const navigationRef = useNavigationContainerRef<Routes>();
  const [isReady, setIsReady] = useState(false);
  useLaunchRoutes(navigationRef, isReady && hasOnboarded);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <OverlayHost>
        {hasOnboarded ? (
          <Tabs.Navigator>
            {TABS.map(({ route, screen }) => (
              <Tabs.Screen key={route} name={route}>
                {() => <TabStack firstScreen={screen} />}
              </Tabs.Screen>
            ))}
          </Tabs.Navigator>
        ) : (
          <Stack.Navigator screenOptions={stackOptions}>
            <Stack.Screen name="Onboarding" component={Onboarding} />
            <Stack.Screen name="Browser" component={Browser} />
          </Stack.Navigator>
        )}
        {!hasSeenNotificationPrompt && <NotificationPrompt />}
        <Upgrade />
      </OverlayHost>
    </NavigationContainer>
  );
};

import { createNavigatorFactory, TabRouter, useNavigationBuilder } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Screen, ScreenContainer } from 'react-native-screens';

const INACTIVE = 0;
const ACTIVE = 2;

type Props = { children: ReactNode };

/** Shows the focused tab's stack. A tab mounts on its first visit and then keeps its state. */
const TabNavigator = ({ children }: Props) => {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(TabRouter, { children });
  const [visitedIndexes, setVisitedIndexes] = useState([state.index]);
  if (!visitedIndexes.includes(state.index)) setVisitedIndexes([...visitedIndexes, state.index]);

  return (
    <NavigationContent>
      {/* Not `display: none`, under which iOS destroys a tab's native views and scroll positions. */}
      <ScreenContainer enabled hasTwoStates style={{ flex: 1 }}>
        {state.routes.map(
          ({ key }, index) =>
            visitedIndexes.includes(index) && (
              <Screen
                key={key}
                enabled
                activityState={index === state.index ? ACTIVE : INACTIVE}
                aria-hidden={index !== state.index}
                style={StyleSheet.absoluteFill}
              >
                {descriptors[key]?.render()}
              </Screen>
            ),
        )}
      </ScreenContainer>
    </NavigationContent>
  );
};

export const Tabs = createNavigatorFactory(TabNavigator)();

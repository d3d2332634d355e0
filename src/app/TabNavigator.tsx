import { createNavigatorFactory, TabRouter, useNavigationBuilder } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

type Props = { children: ReactNode };

/** Shows the focused tab's stack. A tab mounts on its first visit and then keeps its state. */
const TabNavigator = ({ children }: Props) => {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(TabRouter, { children });
  const [visitedIndexes, setVisitedIndexes] = useState([state.index]);
  if (!visitedIndexes.includes(state.index)) setVisitedIndexes([...visitedIndexes, state.index]);

  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => (
        <View key={key} collapsable={false} className={index === state.index ? 'flex-1' : 'hidden'}>
          {visitedIndexes.includes(index) && descriptors[key]?.render()}
        </View>
      ))}
    </NavigationContent>
  );
};

export const Tabs = createNavigatorFactory(TabNavigator)();

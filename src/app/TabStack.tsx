import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from '../hooks';
import type { StackRoutes } from '../navigation/routes';
import { Browser, Den, History, Home, ImportCsv, Settings, Share, Stats } from '../screens';

const Stack = createNativeStackNavigator<StackRoutes>();

const FIRST_SCREENS = { Home, Den, History, Stats };

type Props = { firstScreen: keyof typeof FIRST_SCREENS };

export const TabStack = ({ firstScreen }: Props) => (
  <Stack.Navigator
    screenOptions={{ headerShown: false, animation: useReducedMotion() ? 'none' : 'default' }}
  >
    <Stack.Screen name={firstScreen} component={FIRST_SCREENS[firstScreen]} />
    <Stack.Screen name="Share" component={Share} />
    <Stack.Screen name="Settings" component={Settings} />
    <Stack.Screen name="ImportCsv" component={ImportCsv} />
    <Stack.Screen name="Browser" component={Browser} />
  </Stack.Navigator>
);

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from '../hooks';
import type { StackRoutes } from '../navigation/routes';

export const Stack = createNativeStackNavigator<StackRoutes>();

/** Screens draw their own header. */
export const useStackOptions = () =>
  ({ headerShown: false, animation: useReducedMotion() ? 'none' : 'default' }) as const;

import { VT323_400Regular } from '@expo-google-fonts/vt323/400Regular';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorState } from '../components';
import { ServicesContext } from '../hooks';
import type { Services } from '../services/services';
import { getFailureMessage } from '../store/failure';
import { FONT_FAMILY } from '../theme/tokens';
import { CrashBoundary } from './CrashBoundary';
import { Navigation } from './Navigation';
import { useOpenStore } from './useOpenStore';

type Props = { services: Services };

export const App = ({ services }: Props) => {
  const [isFontLoaded, fontError] = useFonts({ [FONT_FAMILY]: VT323_400Regular });
  const { store, failure, retryOpening } = useOpenStore(services);

  // The splash screen stays up until the first view is rendered.
  if (!(isFontLoaded || fontError) || !(store ?? failure)) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <View className="flex-1 bg-ground">
          {store ? (
            <ServicesContext value={services}>
              <Provider store={store}>
                <CrashBoundary>
                  <Navigation />
                </CrashBoundary>
              </Provider>
            </ServicesContext>
          ) : (
            <ErrorState
              title="Your den could not be opened"
              message={getFailureMessage(
                failure,
                'Nothing was changed or lost. If your phone is out of storage, free some space first.',
              )}
              onRetry={retryOpening}
            />
          )}
        </View>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

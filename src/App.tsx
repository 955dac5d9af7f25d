import Ionicons from '@expo/vector-icons/Ionicons';
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppContent } from './AppContent';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ErrorState } from './components/StateView';
import { ThemeProvider } from './components/ThemeProvider';
import { DISPLAY_FONT } from './constants/typography';
import type { Adapters } from './contexts/viewAdapters';
import { useServiceStartup } from './hooks/useServiceStartup';

void SplashScreen.preventAutoHideAsync();

function renderFatalError(error: unknown, retry: () => void): ReactElement {
  return (
    <ThemeProvider appearance="system">
      <ErrorState error={error} action={{ label: 'Try again', onPress: retry }} />
    </ThemeProvider>
  );
}

export function App({ adapters }: { adapters: Adapters }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({
    ...Ionicons.font,
    [DISPLAY_FONT]: SpaceGrotesk_500Medium,
  });
  const { startup, retry } = useServiceStartup(adapters);
  const isLoading = startup.state === 'starting' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) {
      SplashScreen.hide();
    }
  }, [isLoading]);

  if (isLoading) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {startup.state === 'failed' ? (
          renderFatalError(startup.error, retry)
        ) : (
          <ErrorBoundary renderError={renderFatalError}>
            <AppContent services={startup.services} views={adapters} />
          </ErrorBoundary>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

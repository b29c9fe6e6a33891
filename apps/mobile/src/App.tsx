/** The root: providers, and the navigator once the records have loaded. */

import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppFrame } from './components/common/AppFrame';
import { FailurePage } from './components/common/FailurePage';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { useLaunch } from './hooks/useLaunch';
import { RootNavigator } from './navigation/RootNavigator';

void SplashScreen.preventAutoHideAsync();

export function App(): ReactElement | null {
  const { phase, retry } = useLaunch();
  useEffect(() => {
    if (phase !== 'loading') SplashScreen.hide();
  }, [phase]);
  // The theme is not known yet, and the default one would flash in a dark room.
  if (phase === 'loading') return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppFrame>
          <ErrorBoundary>
            {phase === 'ready' && <RootNavigator />}
            {phase === 'newerFormat' && (
              <FailurePage
                title="Please update the app"
                hint="Your records were saved by a newer version. They are untouched, and will open once the app is updated."
              />
            )}
            {phase === 'unreadable' && (
              <FailurePage
                title="Couldn't read your records"
                hint="The device's storage did not answer. Nothing has been changed."
                onRetry={retry}
              />
            )}
          </ErrorBoundary>
        </AppFrame>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, type ReactNode, Suspense, use, useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import App from '@/App';
import ErrorBoundary from '@/components/common/ErrorBoundary';
import StartFailureScreen from '@/platform/core/StartFailureScreen';
import type { Services } from '@/services/createServices';

/** Returns the root component, which keeps the splash screen until `services` are ready. */
export function createPhoneRoot(services: Promise<Services>): ComponentType {
  void SplashScreen.preventAutoHideAsync();

  function LoadedApp(): ReactNode {
    useEffect(() => SplashScreen.hide(), []);
    return <App services={use(services)} />;
  }

  return function PhoneRoot(): ReactNode {
    return (
      <SafeAreaProvider>
        <ErrorBoundary renderFallback={() => <StartFailureScreen />}>
          <Suspense>
            <LoadedApp />
          </Suspense>
        </ErrorBoundary>
      </SafeAreaProvider>
    );
  };
}

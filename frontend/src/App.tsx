import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import ErrorBoundary from '@/components/common/ErrorBoundary';
import { useDirection } from '@/hooks/useDirection';
import { ServicesContext } from '@/hooks/useServices';
import AppNavigator from '@/navigators/AppNavigator';
import CrashScreen from '@/screens/CrashScreen';
import type { Services } from '@/services/createServices';
import { fontFamilies } from '@/styles/theme';

type Props = { services: Services };

function createQueryClient(): QueryClient {
  // A failure is told at once, with a button to try again; silent retries would sound like a hang.
  return new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: 0 }, mutations: { gcTime: 0 } },
  });
}

function Root(): ReactNode {
  return (
    <GestureHandlerRootView style={[styles.root, { direction: useDirection() }]}>
      <ErrorBoundary renderFallback={(retry) => <CrashScreen onRetry={retry} />}>
        <AppNavigator />
      </ErrorBoundary>
    </GestureHandlerRootView>
  );
}

export default function App({ services }: Props): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts({
    ...MaterialCommunityIcons.font,
    [fontFamilies.regular]: AtkinsonHyperlegibleNext_400Regular,
    [fontFamilies.bold]: AtkinsonHyperlegibleNext_700Bold,
  });
  if (!areFontsLoaded && !fontError) return null;

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <Root />
      </QueryClientProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

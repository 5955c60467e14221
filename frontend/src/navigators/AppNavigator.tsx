import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import VoiceCommandHost from '@/components/voice/VoiceCommandHost';
import { useDirection } from '@/hooks/useDirection';
import { useSetting } from '@/hooks/useSettings';
import { useTheme } from '@/hooks/useTheme';
import { accountScreens } from '@/navigators/accountScreens';
import DarkLayout from '@/navigators/DarkLayout';
import { linking } from '@/navigators/linking';
import { routeScreens } from '@/navigators/routeScreens';
import { sceneScreens } from '@/navigators/sceneScreens';
import { settingsScreens } from '@/navigators/settingsScreens';
import { Stack, type StackParamList } from '@/navigators/stack';
import TabNavigator from '@/navigators/TabNavigator';
import { useSaveRoutePrompt } from '@/navigators/useSaveRoutePrompt';
import { useWalkScreenSync } from '@/navigators/useWalkScreenSync';
import OnboardingScreen from '@/screens/onboarding/OnboardingScreen';
import PreviewScreen from '@/screens/plan/PreviewScreen';
import SearchScreen from '@/screens/plan/SearchScreen';
import NavigateScreen from '@/screens/walk/NavigateScreen';

export default function AppNavigator(): ReactNode {
  const { scheme, colors } = useTheme();
  const direction = useDirection();
  const isOnboarded = useSetting('isOnboarded');
  const navigation = useNavigationContainerRef<StackParamList>();
  const [isReady, setIsReady] = useState(false);
  useWalkScreenSync(navigation, isReady);
  useSaveRoutePrompt(navigation, isReady);
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      direction={direction}
      documentTitle={{ enabled: false }}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="Preview" component={PreviewScreen} />
            <Stack.Screen
              name="Navigate"
              component={NavigateScreen}
              layout={DarkLayout}
              options={{ gestureEnabled: false }}
            />
            {routeScreens}
            {sceneScreens}
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        {accountScreens}
        {settingsScreens}
      </Stack.Navigator>
      <VoiceCommandHost />
    </NavigationContainer>
  );
}

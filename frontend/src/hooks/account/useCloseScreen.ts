import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useSetting } from '@/hooks/useSettings';

/** Returns a function that leaves the screen. It runs by itself once `shouldClose` is true. */
export function useCloseScreen(shouldClose: boolean): () => void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOnboarded = useSetting('isOnboarded');

  const closeScreen = useCallback(() => {
    // A link that starts the app can leave no screen to go back to.
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.dispatch(StackActions.replace(isOnboarded ? 'Tabs' : 'Onboarding'));
  }, [navigation, isOnboarded]);

  useEffect(() => {
    if (shouldClose && isFocused) closeScreen();
  }, [shouldClose, isFocused, closeScreen]);
  return closeScreen;
}

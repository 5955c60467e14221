import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import type { StackParamList } from '@/navigators/stack';

/** Opens Save route when a recorded walk ends early, whatever ended it. */
export function useSaveRoutePrompt(
  navigation: NavigationContainerRef<StackParamList>,
  isNavigationReady: boolean,
): void {
  const { navigationSession, walkRecorder } = useServices();
  const recordingId = useStore(walkRecorder.store, ({ promptedId }) => promptedId);

  useEffect(() => {
    if (recordingId === null || !isNavigationReady) return;
    walkRecorder.clearPrompt();
    // The form must not cover a new walk; Home lists the recording as unsaved instead.
    if (navigationSession.store.getState().walk) return;
    navigation.navigate('SaveRoute', { recordingId });
  }, [navigation, isNavigationReady, navigationSession, walkRecorder, recordingId]);
}

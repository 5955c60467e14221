import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import type { StackParamList } from '@/navigators/stack';

/** Opens Navigate when a walk starts and closes it when the walk ends, whatever caused that. */
export function useWalkScreenSync(
  navigation: NavigationContainerRef<StackParamList>,
  isNavigationReady: boolean,
): void {
  const { navigationSession } = useServices();
  const walkId = useStore(navigationSession.store, ({ walk }) => walk?.id);

  useEffect(() => {
    const state = isNavigationReady ? navigation.getRootState() : undefined;
    if (!state) return;
    const routes = walkId
      ? [...state.routes.slice(0, 1), { name: 'Navigate' }]
      : state.routes.filter(({ name }) => name !== 'Navigate');
    if (!walkId && routes.length === state.routes.length) return;
    navigation.dispatch(
      CommonActions.reset({ ...state, routes, index: routes.length - 1 } as typeof state),
    );
  }, [navigation, isNavigationReady, walkId]);
}

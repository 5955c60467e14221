import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { useServices } from '@/hooks/useServices';

export type PositionStatus = 'denied' | 'unavailable' | 'waiting' | 'ready';

/** Keeps `services.position` current while the screen is focused, and returns its status. */
export function usePositionStatus(): PositionStatus {
  const { position, permissions, adapters } = useServices();
  const isGranted = useStore(permissions.store, ({ location }) => location === 'granted');
  const isForeground = useStore(adapters.isForeground);
  const isWatching = useIsScreenFocused() && isForeground && isGranted;
  useEffect(() => (isWatching ? position.watch() : undefined), [position, isWatching]);

  return useStore(position.store, ({ fix, isUnavailable }) => {
    if (!isGranted) return 'denied';
    if (isUnavailable) return 'unavailable';
    return fix ? 'ready' : 'waiting';
  });
}

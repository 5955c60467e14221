import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import type { Recording } from '@/domain/routes/recording';
import { useServices } from '@/hooks/useServices';

/** Returns the unsaved recording of the current walk. */
export function useCurrentRecording(): Recording | undefined {
  const { navigationSession, walkRecorder } = useServices();
  const walkId = useStore(navigationSession.store, ({ walk }) => walk?.id);
  return useStore(walkRecorder.store, ({ recordings }) =>
    recordings.find(({ id }) => id === walkId),
  );
}

/** Returns this account's unsaved recordings whose walk is over and cannot be resumed. */
export function useFinishedRecordings(): Recording[] {
  const { navigationSession, routeRepository, walkRecorder } = useServices();
  const openWalkId = useStore(
    navigationSession.store,
    (state) => (state.walk ?? state.interruptedWalk)?.id,
  );
  const currentOwnerId = useStore(routeRepository.store, ({ ownerId }) => ownerId);
  return useStore(
    walkRecorder.store,
    useShallow(({ recordings }) =>
      recordings.filter(
        ({ id, ownerId }) => id !== openWalkId && [null, currentOwnerId].includes(ownerId),
      ),
    ),
  );
}

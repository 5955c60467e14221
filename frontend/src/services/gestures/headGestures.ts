import { createStore } from 'zustand/vanilla';

import {
  type HeadGesture,
  IDLE_RECOGNIZER,
  recognizeGesture,
} from '@/domain/gestures/recognizeGesture';
import type { HeadSample } from '@/domain/gestures/strokes';
import type { Observable, Unsubscribe } from '@/ports/core';
import type { CoreServices } from '@/services/core/createCoreServices';

export type GestureAvailability = 'unsupported' | 'noPermission' | 'disconnected' | 'connected';

export interface HeadGestures {
  /** Earbuds are detected only while something watches for gestures. */
  availability: Observable<GestureAvailability>;
  /** Keeps the sensors on until the result is called. Only the newest listener gets a gesture. */
  watchGestures(listener?: (gesture: HeadGesture) => void): Unsubscribe;
}

export function createHeadGestures({ adapters, permissions }: CoreServices): HeadGestures {
  const { headMotion } = adapters;
  const watchers = new Set<{ listener?: (gesture: HeadGesture) => void }>();
  let recognizer = IDLE_RECOGNIZER;
  let stopSensors: Unsubscribe | null = null;

  function getIdleAvailability(): GestureAvailability {
    if (!headMotion.isSupported) return 'unsupported';
    return permissions.store.getState().motion === 'granted' ? 'disconnected' : 'noPermission';
  }

  const availability = createStore(getIdleAvailability);

  function handleSample(sample: HeadSample): void {
    availability.setState('connected');
    const { state, gesture } = recognizeGesture(recognizer, sample);
    recognizer = state;
    if (!gesture) return;
    const listeners = [...watchers].flatMap(({ listener }) => listener ?? []);
    listeners.at(-1)?.(gesture);
  }

  function resetRecognizer(): void {
    recognizer = IDLE_RECOGNIZER;
    availability.setState(getIdleAvailability());
  }

  function updateSensors(): void {
    if (watchers.size > 0 && getIdleAvailability() === 'disconnected') {
      if (stopSensors) return;
      resetRecognizer();
      stopSensors = headMotion.watchMotion({
        onSample: handleSample,
        onDisconnect: resetRecognizer,
      });
      return;
    }
    stopSensors?.();
    stopSensors = null;
    resetRecognizer();
  }

  permissions.store.subscribe(updateSensors);

  return {
    availability,
    watchGestures: (listener) => {
      const watcher = { listener };
      watchers.add(watcher);
      updateSensors();
      return () => {
        watchers.delete(watcher);
        updateSensors();
      };
    },
  };
}

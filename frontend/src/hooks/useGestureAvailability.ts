import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { HeadGesture } from '@/domain/gestures/recognizeGesture';
import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { useServices } from '@/hooks/useServices';
import type { GestureAvailability } from '@/services/gestures/headGestures';

/** Watches the earbuds while the screen is showing. `onGesture` receives gestures in place of the walk. */
export function useGestureAvailability(
  onGesture?: (gesture: HeadGesture) => void,
): GestureAvailability {
  const { adapters, headGestures } = useServices();
  const isForeground = useStore(adapters.isForeground);
  const isShowing = useIsScreenFocused() && isForeground;
  const isCapturing = onGesture !== undefined;
  const handleGesture = useEffectEvent((gesture: HeadGesture) => onGesture?.(gesture));

  useEffect(() => {
    if (!isShowing) return;
    return headGestures.watchGestures(
      isCapturing ? (gesture) => handleGesture(gesture) : undefined,
    );
  }, [headGestures, isShowing, isCapturing]);
  return useStore(headGestures.availability);
}

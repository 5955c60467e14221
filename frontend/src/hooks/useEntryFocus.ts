import { type RefObject, useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { useServices } from '@/hooks/useServices';

/** Screen readers ignore a focus request during a screen transition. */
const FOCUS_DELAY_MS = 400;

/** Returns the ref of a view that takes screen-reader focus when its screen is entered. */
export function useEntryFocus(): RefObject<View | null> {
  const { screenReader } = useServices().adapters;
  const isFocused = useIsScreenFocused();
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (!isFocused) return;
    const timer = setTimeout(() => {
      if (viewRef.current) screenReader.focus(viewRef.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [screenReader, isFocused]);
  return viewRef;
}

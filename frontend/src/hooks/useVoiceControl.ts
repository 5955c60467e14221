import { createContext, use, useEffect, useEffectEvent } from 'react';

import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { useServices } from '@/hooks/useServices';

/** A dialog raises the layer, which hides the controls behind it from voice commands. */
export const ControlLayerContext = createContext(0);

/** Lets the user press a control by saying `label` while its screen is focused. */
export function useVoiceControl(
  label: string | null,
  description: string,
  onPress: () => void,
): void {
  const { controls } = useServices();
  const layer = use(ControlLayerContext);
  const isFocused = useIsScreenFocused();
  const press = useEffectEvent(onPress);

  useEffect(() => {
    if (label === null || !isFocused) return;
    return controls.register({ label, description, layer, press: () => press() });
  }, [controls, label, description, layer, isFocused]);
}

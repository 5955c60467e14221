import type { Unsubscribe } from '@/ports/core';

export type Control = {
  /** The control's name in the current language. Saying it presses the control. */
  label: string;
  /** The full accessible name, which tells controls with the same label apart. */
  description: string;
  /** A dialog's controls are on a higher layer than those of the screen behind it. */
  layer: number;
  press: () => void;
};

/** The controls on the focused screen, which voice commands operate. */
export interface ControlRegistry {
  register(control: Control): Unsubscribe;
  /** Returns the controls of the top layer. */
  getControls(): Control[];
}

export function createControlRegistry(): ControlRegistry {
  const controls = new Set<Control>();
  return {
    register: (control) => {
      controls.add(control);
      return () => controls.delete(control);
    },
    getControls: () => {
      const topLayer = Math.max(...[...controls].map(({ layer }) => layer));
      return [...controls].filter(({ layer }) => layer === topLayer);
    },
  };
}

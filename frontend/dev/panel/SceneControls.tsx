import type { ReactNode } from 'react';

export default function SceneControls(): ReactNode {
  return null;
}

import type { ReactNode } from 'react';

export default function SceneDescriptionSettings(): ReactNode {
  return null;
}

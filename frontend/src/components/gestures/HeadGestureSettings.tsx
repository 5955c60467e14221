import type { ReactNode } from 'react';

export default function HeadGestureSettings(): ReactNode {
  return null;
}

import type { ReactNode } from 'react';

export default function PerceptionControls(): ReactNode {
  return null;
}

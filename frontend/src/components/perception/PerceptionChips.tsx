import type { ReactNode } from 'react';

export default function PerceptionChips(): ReactNode {
  return null;
}

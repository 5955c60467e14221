import type { ReactNode } from 'react';

export default function HazardQuestion(): ReactNode {
  return null;
}

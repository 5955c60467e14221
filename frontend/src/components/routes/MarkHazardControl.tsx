import type { ReactNode } from 'react';

export default function MarkHazardControl(): ReactNode {
  return null;
}

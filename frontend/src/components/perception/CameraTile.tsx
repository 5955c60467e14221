import type { ReactNode } from 'react';

export default function CameraTile(): ReactNode {
  return null;
}

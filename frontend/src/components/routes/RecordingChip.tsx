import type { ReactNode } from 'react';

export default function RecordingChip(): ReactNode {
  return null;
}

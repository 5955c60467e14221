import type { ReactNode } from 'react';

export default function SaveRecordingButton(): ReactNode {
  return null;
}

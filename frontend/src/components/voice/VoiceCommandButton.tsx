import type { ReactNode } from 'react';

export default function VoiceCommandButton(): ReactNode {
  return null;
}

import type { ReactNode } from 'react';

export default function VoiceCommandHost(): ReactNode {
  return null;
}

import type { ReactNode } from 'react';

export default function OnboardingScreen(): ReactNode {
  return null;
}

import type { ReactNode } from 'react';

import AccountStep from '@/components/onboarding/AccountStep';
import MountStep from '@/components/onboarding/MountStep';
import NoticeStep from '@/components/onboarding/NoticeStep';
import PermissionsStep from '@/components/onboarding/PermissionsStep';
import { StepStack } from '@/components/onboarding/steps';
import WarningSoundStep from '@/components/onboarding/WarningSoundStep';
import WelcomeStep from '@/components/onboarding/WelcomeStep';

export default function OnboardingScreen(): ReactNode {
  return (
    <StepStack.Navigator screenOptions={{ headerShown: false }}>
      <StepStack.Screen name="WelcomeStep" component={WelcomeStep} />
      <StepStack.Screen name="NoticeStep" component={NoticeStep} />
      <StepStack.Screen name="PermissionsStep" component={PermissionsStep} />
      <StepStack.Screen name="MountStep" component={MountStep} />
      <StepStack.Screen name="WarningSoundStep" component={WarningSoundStep} />
      <StepStack.Screen name="AccountStep" component={AccountStep} />
    </StepStack.Navigator>
  );
}

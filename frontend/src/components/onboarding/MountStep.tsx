import type { ReactNode } from 'react';

import Button from '@/components/common/Button';
import StepLayout from '@/components/onboarding/StepLayout';
import type { StepProps } from '@/components/onboarding/steps';
import MountGuide from '@/components/settings/MountGuide';
import { useFormatter } from '@/hooks/useFormatter';

export default function MountStep({ navigation }: StepProps): ReactNode {
  const { t } = useFormatter();
  return (
    <StepLayout
      title={t('settings.mount.title')}
      text={t('settings.mount.subtitle')}
      footer={
        <Button
          label={t('common.continue')}
          onPress={() => navigation.navigate('WarningSoundStep')}
        />
      }
    >
      <MountGuide />
    </StepLayout>
  );
}

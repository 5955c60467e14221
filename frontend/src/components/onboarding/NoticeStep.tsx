import type { ReactNode } from 'react';

import Button from '@/components/common/Button';
import StepLayout from '@/components/onboarding/StepLayout';
import type { StepProps } from '@/components/onboarding/steps';
import FullNoticeButton from '@/components/settings/FullNoticeButton';
import SafetyPoints from '@/components/settings/SafetyPoints';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useUpdateSettings } from '@/hooks/useSettings';

export default function NoticeStep({ navigation }: StepProps): ReactNode {
  const { t } = useFormatter();
  const { clock } = useServices().adapters;
  const updateSettings = useUpdateSettings();

  function acceptNotice(): void {
    updateSettings({ noticeAcceptedAt: new Date(clock.getNowMs()).toISOString() });
    navigation.navigate('PermissionsStep');
  }

  return (
    <StepLayout
      title={t('onboarding.notice.title')}
      text={t('settings.notice.subtitle')}
      footer={<Button label={t('onboarding.notice.accept')} onPress={acceptNotice} />}
    >
      <SafetyPoints />
      <FullNoticeButton />
    </StepLayout>
  );
}

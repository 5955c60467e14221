import type { ReactNode } from 'react';

import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import StepLayout from '@/components/onboarding/StepLayout';
import type { StepProps } from '@/components/onboarding/steps';
import LanguageRow from '@/components/settings/LanguageRow';
import MissingVoiceWarning from '@/components/settings/MissingVoiceWarning';
import SpeechRateRow from '@/components/settings/SpeechRateRow';
import UnitsRow from '@/components/settings/UnitsRow';
import { useFormatter } from '@/hooks/useFormatter';

export default function WelcomeStep({ navigation }: StepProps): ReactNode {
  const { t } = useFormatter();
  return (
    <StepLayout
      title={t('onboarding.welcome.title')}
      text={t('onboarding.welcome.text')}
      footer={
        <Button label={t('common.continue')} onPress={() => navigation.navigate('NoticeStep')} />
      }
    >
      <MissingVoiceWarning />
      <Card>
        <LanguageRow />
        <SpeechRateRow />
        <UnitsRow />
      </Card>
    </StepLayout>
  );
}

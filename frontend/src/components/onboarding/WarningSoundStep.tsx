import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import Button from '@/components/common/Button';
import Text from '@/components/common/Text';
import StepLayout from '@/components/onboarding/StepLayout';
import type { StepProps } from '@/components/onboarding/steps';
import WalkerIllustration from '@/components/settings/WalkerIllustration';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

export default function WarningSoundStep({ navigation }: StepProps): ReactNode {
  const { t } = useFormatter();
  const { soundSamples } = useServices();
  const rootNavigation = useNavigation();
  return (
    <StepLayout
      title={t('onboarding.sound.title')}
      text={t('onboarding.sound.text')}
      footer={
        <Button label={t('common.continue')} onPress={() => navigation.navigate('AccountStep')} />
      }
    >
      <WalkerIllustration scene="hangingObstacle" />
      <Text variant="button" isCentered>
        {t('onboarding.sound.action')}
      </Text>
      <Button
        tone="accent"
        icon="play"
        label={t('onboarding.sound.play')}
        onPress={() => soundSamples.playEarcon('hangingObstacle')}
      />
      <Button
        tone="text"
        label={t('onboarding.sound.allSounds')}
        onPress={() => rootNavigation.navigate('Sounds')}
      />
    </StepLayout>
  );
}

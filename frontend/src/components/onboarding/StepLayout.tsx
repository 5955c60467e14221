import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Heading from '@/components/common/Heading';
import HeroScreen from '@/components/common/HeroScreen';
import IconButton from '@/components/common/IconButton';
import Logo from '@/components/common/Logo';
import Text from '@/components/common/Text';
import StepProgress from '@/components/onboarding/StepProgress';
import { STEP_NAMES } from '@/components/onboarding/steps';
import VoiceCommandButton from '@/components/voice/VoiceCommandButton';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/styles/theme';

type Props = { title: string; text: string; footer: ReactNode; children: ReactNode };

export default function StepLayout({ title, text, footer, children }: Props): ReactNode {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const route = useRoute();
  const stepIndex = STEP_NAMES.findIndex((name) => name === route.name);
  const goBack = stepIndex > 0 ? () => navigation.goBack() : undefined;

  const hero = (
    <>
      <View style={styles.bar}>
        {goBack && (
          <IconButton icon="arrow-left" tone="hero" label={t('common.back')} onPress={goBack} />
        )}
        <StepProgress stepIndex={stepIndex} stepCount={STEP_NAMES.length} />
        <VoiceCommandButton />
      </View>
      {stepIndex === 0 && <Logo size={84} />}
      <Heading color="onHero">{title}</Heading>
      <Text color="onHeroSecondary">{text}</Text>
    </>
  );

  return (
    <HeroScreen hero={hero} onEscape={goBack}>
      {children}
      <View style={styles.footer}>{footer}</View>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  // It scrolls with the content, so that large text cannot hide what the button confirms.
  footer: { marginTop: 'auto', gap: spacing.xs },
});

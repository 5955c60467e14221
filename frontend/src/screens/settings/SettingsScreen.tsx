import type { ReactNode } from 'react';

import AccountSettingsRow from '@/components/account/AccountSettingsRow';
import Card from '@/components/common/Card';
import Screen from '@/components/common/Screen';
import Section from '@/components/common/Section';
import Text from '@/components/common/Text';
import HeadGestureSettings from '@/components/gestures/HeadGestureSettings';
import SceneDescriptionSettings from '@/components/scene/SceneDescriptionSettings';
import GuidanceSettings from '@/components/settings/GuidanceSettings';
import HelpSettings from '@/components/settings/HelpSettings';
import LanguageRow from '@/components/settings/LanguageRow';
import MissingVoiceWarning from '@/components/settings/MissingVoiceWarning';
import ObstacleSettings from '@/components/settings/ObstacleSettings';
import SpeechRateRow from '@/components/settings/SpeechRateRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

export default function SettingsScreen(): ReactNode {
  const { t } = useFormatter();
  const { appVersion } = useServices().adapters.support;
  return (
    <Screen title={t('settings.title')}>
      <MissingVoiceWarning />
      <Section title={t('settings.sections.voice')}>
        <Card>
          <LanguageRow />
          <SpeechRateRow />
        </Card>
      </Section>
      <GuidanceSettings />
      <ObstacleSettings />
      <HeadGestureSettings />
      <SceneDescriptionSettings />
      <Section title={t('settings.sections.account')}>
        <Card>
          <AccountSettingsRow />
        </Card>
      </Section>
      <HelpSettings />
      <Text variant="caption" color="secondaryText" isCentered>
        {t('settings.version', { version: appVersion })}
      </Text>
    </Screen>
  );
}

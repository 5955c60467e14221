import type { ReactNode } from 'react';
import { View } from 'react-native';

import Card from '@/components/common/Card';
import Screen from '@/components/common/Screen';
import LanguageOption from '@/components/settings/LanguageOption';
import { type Language, LANGUAGES } from '@/domain/settings/settings';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useUpdateSettings } from '@/hooks/useSettings';
import type { ScreenProps } from '@/navigators/stack';

export default function LanguageScreen({ navigation }: ScreenProps<'Language'>): ReactNode {
  const { t } = useFormatter();
  const { soundSamples } = useServices();
  const updateSettings = useUpdateSettings();

  function selectLanguage(language: Language): void {
    updateSettings({ language });
    soundSamples.playSpeech();
    navigation.goBack();
  }

  return (
    <Screen
      title={t('settings.language.title')}
      subtitle={t('settings.language.subtitle')}
      onBack={navigation.goBack}
    >
      <View role="radiogroup" aria-label={t('settings.language.title')}>
        <Card>
          {LANGUAGES.map((language) => (
            <LanguageOption
              key={language}
              language={language}
              onPress={() => selectLanguage(language)}
            />
          ))}
        </Card>
      </View>
    </Screen>
  );
}

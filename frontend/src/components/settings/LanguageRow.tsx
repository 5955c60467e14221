import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import LinkRow from '@/components/common/LinkRow';
import { LANGUAGE_NAMES } from '@/components/settings/languageNames';
import { useFormatter } from '@/hooks/useFormatter';

export default function LanguageRow(): ReactNode {
  const { t, language } = useFormatter();
  const navigation = useNavigation();
  return (
    <LinkRow
      icon="translate"
      title={t('settings.language.title')}
      value={LANGUAGE_NAMES[language]}
      onPress={() => navigation.navigate('Language')}
    />
  );
}

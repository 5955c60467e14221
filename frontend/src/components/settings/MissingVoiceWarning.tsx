import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import Notice from '@/components/common/Notice';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

/** Shows nothing while the phone has a voice for the current language. */
export default function MissingVoiceWarning(): ReactNode {
  const { t, language } = useFormatter();
  const { speech, isForeground } = useServices().adapters;
  const { data: hasVoice } = useQuery({
    // Asks again when the user returns from installing a voice.
    queryKey: ['voice', language, useStore(isForeground)],
    queryFn: () => speech.hasVoice(language),
    networkMode: 'always',
  });
  if (hasVoice !== false) return null;

  return (
    <Notice
      icon="account-voice-off"
      title={t('settings.missingVoice.title')}
      text={t(`settings.missingVoice.${Platform.OS === 'android' ? 'android' : 'ios'}`)}
    />
  );
}

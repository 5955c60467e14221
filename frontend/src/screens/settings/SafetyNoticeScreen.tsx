import type { ReactNode } from 'react';

import Screen from '@/components/common/Screen';
import FullNoticeButton from '@/components/settings/FullNoticeButton';
import SafetyPoints from '@/components/settings/SafetyPoints';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigators/stack';

export default function SafetyNoticeScreen({ navigation }: ScreenProps<'SafetyNotice'>): ReactNode {
  const { t } = useFormatter();
  return (
    <Screen
      title={t('settings.notice.title')}
      subtitle={t('settings.notice.subtitle')}
      onBack={navigation.goBack}
    >
      <SafetyPoints />
      <FullNoticeButton />
    </Screen>
  );
}

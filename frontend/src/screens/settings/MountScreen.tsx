import type { ReactNode } from 'react';

import Screen from '@/components/common/Screen';
import MountGuide from '@/components/settings/MountGuide';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigators/stack';

export default function MountScreen({ navigation }: ScreenProps<'Mount'>): ReactNode {
  const { t } = useFormatter();
  return (
    <Screen
      title={t('settings.mount.title')}
      subtitle={t('settings.mount.subtitle')}
      onBack={navigation.goBack}
    >
      <MountGuide />
    </Screen>
  );
}

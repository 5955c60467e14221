import type { ReactNode } from 'react';

import Card from '@/components/common/Card';
import Screen from '@/components/common/Screen';
import PermissionRow from '@/components/settings/PermissionRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigators/stack';
import { PERMISSIONS } from '@/ports/permissions';

export default function PermissionsScreen({ navigation }: ScreenProps<'Permissions'>): ReactNode {
  const { t } = useFormatter();
  const { isNeeded } = useServices().adapters.permissions;
  return (
    <Screen
      title={t('settings.permissions.title')}
      subtitle={t('settings.permissions.subtitle')}
      onBack={navigation.goBack}
    >
      <Card>
        {PERMISSIONS.filter(isNeeded).map((permission) => (
          <PermissionRow key={permission} permission={permission} canRequestAlone />
        ))}
      </Card>
    </Screen>
  );
}

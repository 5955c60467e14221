import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import Button from '@/components/common/Button';
import Icon, { type IconName } from '@/components/common/Icon';
import ListRow from '@/components/common/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import type { Permission } from '@/ports/permissions';
import { spacing } from '@/styles/theme';

const ICONS: Record<Permission, IconName> = {
  location: 'crosshairs-gps',
  camera: 'camera-outline',
  motion: 'motion-sensor',
  notifications: 'bell-outline',
  microphone: 'microphone-outline',
};

type Props = {
  permission: Permission;
  /** Offers a button before the first request too; after a refusal there is always one. */
  canRequestAlone: boolean;
};

export default function PermissionRow({ permission, canRequestAlone }: Props): ReactNode {
  const { t } = useFormatter();
  const { permissions } = useServices();
  const status = useStore(permissions.store, (statuses) => statuses[permission]);
  const texts = t(`settings.permissions.${permission}`, { returnObjects: true });
  const isRefused = status === 'denied' || status === 'blocked';
  const isGranted = status === 'granted';

  return (
    <View>
      <ListRow
        icon={ICONS[permission]}
        tone={isRefused ? 'warning' : 'primary'}
        title={texts.title}
        subtitle={isRefused ? texts.refused : texts.reason}
        label={
          isGranted
            ? [texts.title, t('settings.permissions.granted'), texts.reason].join(', ')
            : undefined
        }
        accessory={isGranted && <Icon name="check-circle" size={28} color="primary" />}
      />
      {(isRefused || (canRequestAlone && !isGranted)) && (
        <Button
          tone="primary"
          size="small"
          label={status === 'blocked' ? t('common.openSystemSettings') : texts.allow}
          accessibleName={status === 'blocked' ? texts.openSettings : texts.allow}
          onPress={() => permissions.request(permission)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});

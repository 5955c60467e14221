import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import ActionButtons from '@/components/common/ActionButtons';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import type { IconName } from '@/components/common/Icon';
import ListRow from '@/components/common/ListRow';
import DownloadProgress from '@/components/scene/DownloadProgress';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { formatModelStatus, getDownloadPercent } from '@/i18n/scene/formatModelStatus';
import type { LocalModelState } from '@/services/scene/localModel';
import { spacing } from '@/styles/theme';

const ACTION_ICONS = {
  download: 'download',
  pause: 'pause',
  resume: 'play',
  retry: 'refresh',
  delete: 'delete-outline',
} as const;

type Action = keyof typeof ACTION_ICONS;

const APPEARANCES: Record<
  LocalModelState['status'] | 'corrupt',
  { icon: IconName; actions: Action[] }
> = {
  none: { icon: 'download', actions: ['download'] },
  downloading: { icon: 'download', actions: ['pause', 'delete'] },
  waiting: { icon: 'cloud-off-outline', actions: ['pause', 'delete'] },
  paused: { icon: 'download', actions: ['resume', 'delete'] },
  verifying: { icon: 'shield-check-outline', actions: [] },
  ready: { icon: 'check-circle', actions: ['delete'] },
  corrupt: { icon: 'alert-circle', actions: ['retry'] },
  error: { icon: 'alert-circle', actions: ['retry', 'delete'] },
};

export default function LocalModelRow(): ReactNode {
  const { t } = useFormatter();
  const { localModel, messages } = useServices();
  const state = useStore(localModel.store);
  const [isConfirming, setIsConfirming] = useState(false);
  const { icon, actions } =
    APPEARANCES['reason' in state && state.reason === 'corrupt' ? 'corrupt' : state.status];

  function runAction(action: Action): void {
    if (action === 'delete') setIsConfirming(true);
    else if (action === 'pause') localModel.pauseDownload();
    else localModel.startDownload();
  }

  function deleteModel(): void {
    setIsConfirming(false);
    localModel.deleteModel();
    messages.showToast({ text: t('scene.model.deleted'), tone: 'success' });
  }

  return (
    <View>
      <ListRow
        icon={icon}
        tone={state.status === 'error' ? 'warning' : 'primary'}
        title={t('scene.model.title')}
        subtitle={formatModelStatus(t, state, localModel.sizeBytes)}
      />
      <View style={styles.details}>
        {'receivedBytes' in state && (
          <DownloadProgress
            percent={getDownloadPercent(state.receivedBytes, localModel.sizeBytes)}
          />
        )}
        <ActionButtons
          actions={actions.map((action) => ({
            tone: action === 'delete' ? 'danger' : 'primary',
            icon: ACTION_ICONS[action],
            label: t(`scene.model.action.${action}`),
            accessibleName: t(`scene.model.actionName.${action}`),
            onPress: () => runAction(action),
          }))}
        />
      </View>
      {isConfirming && (
        <ConfirmDialog
          title={t('scene.model.deleteTitle')}
          message={t('scene.model.deleteMessage')}
          confirmLabel={t('scene.model.deleteConfirm')}
          onConfirm={deleteModel}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
});

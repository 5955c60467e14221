import { type ReactNode, useState } from 'react';

import ConfirmDialog from '@/components/common/ConfirmDialog';
import ControlTile from '@/components/common/ControlTile';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

export default function EndWalkControl(): ReactNode {
  const { t } = useFormatter();
  const { navigationSession } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ControlTile
        icon="close"
        tone="danger"
        label={t('walk.end.label')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('walk.end.title')}
          message={t('walk.end.message')}
          confirmLabel={t('walk.end.confirm')}
          cancelLabel={t('walk.end.cancel')}
          onConfirm={navigationSession.endWalk}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

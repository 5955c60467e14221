import { type ReactNode, useState } from 'react';

import Button from '@/components/common/Button';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import { useCurrentRecording } from '@/hooks/routes/useRecordings';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

/** Leaves a finished walk. It appears where Repeat was, so it asks before it drops a recording. */
export default function DoneButton(): ReactNode {
  const { t } = useFormatter();
  const { navigationSession } = useServices();
  const hasRecording = useCurrentRecording() !== undefined;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('common.done')}
        tone="neutral"
        icon="check"
        onPress={hasRecording ? () => setIsConfirming(true) : navigationSession.endWalk}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('routes.save.unsaved')}
          confirmLabel={t('routes.save.discard')}
          onConfirm={navigationSession.endWalk}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

import type { ReactNode } from 'react';

import Button from '@/components/common/Button';
import Dialog from '@/components/common/Dialog';
import { useFormatter } from '@/hooks/useFormatter';

type Props = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks before an action that destroys data or ends a walk. */
export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: Props): ReactNode {
  const { t } = useFormatter();
  return (
    <Dialog title={title} message={message} onDismiss={onCancel}>
      <Button label={confirmLabel} tone="danger" onPress={onConfirm} />
      <Button label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
    </Dialog>
  );
}

import type { ReactNode } from 'react';

import Button from '@/components/common/Button';
import StatusView from '@/components/common/StatusView';
import { useFormatter } from '@/hooks/useFormatter';

type Props = { title: string; onRetry: () => void };

export default function ReadFailureView({ title, onRetry }: Props): ReactNode {
  const { t } = useFormatter();
  return (
    <StatusView
      isSpoken
      icon="file-alert-outline"
      tone="warning"
      title={title}
      message={t('routes.book.failed.message')}
    >
      <Button label={t('common.tryAgain')} onPress={onRetry} />
    </StatusView>
  );
}

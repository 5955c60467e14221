import type { ReactNode } from 'react';

import Button from '@/components/common/Button';
import StatusView from '@/components/common/StatusView';
import { useFormatter } from '@/hooks/useFormatter';
import type { PositionStatus } from '@/hooks/usePositionStatus';
import { useServices } from '@/hooks/useServices';

type Props = { status: Exclude<PositionStatus, 'ready'> };

export default function PositionStatusView({ status }: Props): ReactNode {
  const { t } = useFormatter();
  const { permissions, adapters } = useServices();
  const texts = {
    title: t(`plan.position.${status}.title`),
    message: t(`plan.position.${status}.message`),
  };
  if (status === 'waiting') return <StatusView {...texts} />;

  return (
    <StatusView isSpoken icon="map-marker-off" tone="warning" {...texts}>
      {status === 'denied' ? (
        <Button label={t('plan.position.allow')} onPress={() => permissions.request('location')} />
      ) : (
        <Button
          label={t('common.openSystemSettings')}
          onPress={() => adapters.permissions.openSystemSettings()}
        />
      )}
    </StatusView>
  );
}

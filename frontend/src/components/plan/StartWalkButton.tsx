import { type ReactNode, useState } from 'react';

import Button from '@/components/common/Button';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import type { Destination, RoutePlan } from '@/domain/guidance/routePlan';
import { isWalkInProgress } from '@/domain/guidance/walk';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

type Props = { destination: Destination; plan: RoutePlan };

export default function StartWalkButton({ destination, plan }: Props): ReactNode {
  const { t } = useFormatter();
  const { navigationSession } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  function startWalk(): void {
    navigationSession.startWalk({ destination, plan, routeId: null });
  }

  function handlePress(): void {
    if (isWalkInProgress(navigationSession.store.getState().walk)) setIsConfirming(true);
    else startWalk();
  }

  return (
    <>
      <Button label={t('plan.preview.start')} icon="navigation" onPress={handlePress} />
      {isConfirming && (
        <ConfirmDialog
          title={t('routes.replaceWalk.title')}
          confirmLabel={t('routes.replaceWalk.confirm')}
          onConfirm={startWalk}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import Button from '@/components/common/Button';
import Sheet from '@/components/common/Sheet';
import ToastView from '@/components/common/ToastView';
import HazardQuestion from '@/components/routes/HazardQuestion';
import UtteranceCaption from '@/components/walk/UtteranceCaption';
import WalkControls from '@/components/walk/WalkControls';
import WalkProgress from '@/components/walk/WalkProgress';
import type { Walk } from '@/domain/guidance/walk';
import { useFormatter } from '@/hooks/useFormatter';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useServices } from '@/hooks/useServices';

type Props = { walk: Walk; canFinish: boolean; hasCaption: boolean };

/** What comes and goes is above the controls, so that they keep their position under the thumb. */
export default function WalkSheet({ walk, canFinish, hasCaption }: Props): ReactNode {
  const { t } = useFormatter();
  const { navigationSession, hazardQuestion, adapters } = useServices();
  const hasQuestion = useStore(hazardQuestion.store) !== null;
  const hasLargeText = useHasLargeText();

  return (
    <Sheet>
      <ToastView />
      {hasCaption && !hasQuestion && <UtteranceCaption />}
      <HazardQuestion />
      {walk.gpsStatus === 'revoked' && walk.plan && (
        <Button
          label={t('common.openSystemSettings')}
          icon="crosshairs-gps"
          onPress={() => adapters.permissions.openSystemSettings()}
        />
      )}
      {canFinish && (
        <Button
          label={t('walk.finishHere')}
          icon="flag-checkered"
          onPress={navigationSession.finishWalk}
        />
      )}
      {!hasLargeText && !hasQuestion && <WalkProgress walk={walk} />}
      <WalkControls hasArrived={walk.status === 'arrived'} />
    </Sheet>
  );
}

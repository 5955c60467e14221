import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import Button from '@/components/common/Button';
import ControlTile from '@/components/common/ControlTile';
import Sheet from '@/components/common/Sheet';
import WrapRow from '@/components/common/WrapRow';
import HazardQuestion from '@/components/routes/HazardQuestion';
import MarkHazardControl from '@/components/routes/MarkHazardControl';
import SaveRecordingButton from '@/components/routes/SaveRecordingButton';
import DescribeControl from '@/components/scene/DescribeControl';
import EndWalkControl from '@/components/walk/EndWalkControl';
import WalkProgress from '@/components/walk/WalkProgress';
import type { Walk } from '@/domain/guidance/walk';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/styles/theme';

type Props = { walk: Walk; canFinish: boolean };

export default function WalkSheet({ walk, canFinish }: Props): ReactNode {
  const { t } = useFormatter();
  const { navigationSession, hazardQuestion, adapters } = useServices();
  const hasQuestion = useStore(hazardQuestion.store) !== null;
  const { remainingM, etaAtMs } = walk;
  const hasArrived = walk.status === 'arrived';

  return (
    <Sheet>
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
      {!hasArrived && !hasQuestion && remainingM !== null && etaAtMs !== null && (
        <WalkProgress remainingM={remainingM} etaAtMs={etaAtMs} />
      )}
      <WrapRow gap={spacing.md}>
        <DescribeControl />
        <MarkHazardControl />
        {!hasArrived && (
          <>
            <ControlTile
              icon="replay"
              label={t('walk.repeat')}
              accessibleName={t('walk.repeatInstruction')}
              onPress={navigationSession.repeatInstruction}
            />
            <EndWalkControl />
          </>
        )}
      </WrapRow>
      {hasArrived && (
        <>
          <SaveRecordingButton />
          <Button
            label={t('common.done')}
            tone="neutral"
            icon="check"
            onPress={navigationSession.endWalk}
          />
        </>
      )}
    </Sheet>
  );
}

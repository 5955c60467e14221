import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import Chip from '@/components/common/Chip';
import WrapRow from '@/components/common/WrapRow';
import PerceptionChips from '@/components/perception/PerceptionChips';
import RecordingChip from '@/components/routes/RecordingChip';
import type { Walk } from '@/domain/guidance/walk';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

type Props = { walk: Walk };

export default function WalkChips({ walk }: Props): ReactNode {
  const { t } = useFormatter();
  const isOnline = useStore(useServices().adapters.isOnline);
  return (
    <WrapRow>
      <PerceptionChips />
      {walk.crossingMode && <Chip icon="walk" tone="warning" label={t('walk.chips.crossing')} />}
      {walk.gpsStatus === 'weak' && (
        <Chip icon="crosshairs-question" tone="warning" label={t('walk.chips.gpsWeak')} />
      )}
      {walk.gpsStatus === 'lost' && (
        <Chip icon="crosshairs-off" tone="danger" label={t('walk.chips.gpsLost')} />
      )}
      {walk.isReplanning && (
        <Chip icon="routes" tone="neutral" label={t('walk.chips.replanning')} />
      )}
      {!isOnline && (
        <Chip icon="cloud-off-outline" tone="neutral" label={t('walk.chips.offline')} />
      )}
      <RecordingChip />
    </WrapRow>
  );
}

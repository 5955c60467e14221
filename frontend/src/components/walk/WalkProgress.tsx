import type { ReactNode } from 'react';

import Metrics from '@/components/common/Metrics';
import type { Walk } from '@/domain/guidance/walk';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

type Props = { walk: Walk };

export default function WalkProgress({ walk: { status, remainingM, etaAtMs } }: Props): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const { clock } = useServices().adapters;
  if (status === 'arrived' || remainingM === null || etaAtMs === null) return null;

  const durationMs = etaAtMs - clock.getNowMs();
  const time = formatter.formatClockTime(etaAtMs);
  return (
    <Metrics
      label={t('walk.progress', {
        distance: formatter.formatSpokenDistance(remainingM),
        duration: formatter.formatSpokenDuration(durationMs),
        time,
      })}
      metrics={[
        { value: time, caption: t('walk.arrival') },
        { value: formatter.formatShortDuration(durationMs), caption: t('walk.timeLeft') },
        { value: formatter.formatShortDistance(remainingM), caption: t('walk.toGo') },
      ]}
    />
  );
}

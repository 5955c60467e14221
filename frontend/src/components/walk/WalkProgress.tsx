import type { ReactNode } from 'react';

import Metrics from '@/components/common/Metrics';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

type Props = { remainingM: number; etaAtMs: number };

export default function WalkProgress({ remainingM, etaAtMs }: Props): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const durationMs = etaAtMs - useServices().adapters.clock.getNowMs();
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

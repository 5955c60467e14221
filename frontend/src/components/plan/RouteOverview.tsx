import { type ReactNode, useState } from 'react';

import Chip from '@/components/common/Chip';
import Metrics from '@/components/common/Metrics';
import WrapRow from '@/components/common/WrapRow';
import { DEFAULT_SPEED_MPS } from '@/domain/guidance/motion';
import type { RoutePlan } from '@/domain/guidance/routePlan';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useSpokenMessage } from '@/hooks/useSpokenMessage';

type Props = { plan: RoutePlan };

/** Shows and speaks what matters before setting out. */
export default function RouteOverview({ plan }: Props): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const { clock } = useServices().adapters;
  const [plannedAtMs] = useState(() => clock.getNowMs());

  const durationMs = (plan.distanceM / DEFAULT_SPEED_MPS) * 1000;
  const time = formatter.formatClockTime(plannedAtMs + durationMs);
  const summary = t('plan.preview.summary', {
    distance: formatter.formatSpokenDistance(plan.distanceM),
    duration: formatter.formatSpokenDuration(durationMs),
    time,
    count: plan.steps.length,
  });
  const soundCount = plan.crossings.filter(({ hasAcousticSignal }) => hasAcousticSignal).length;
  const crossings =
    plan.crossings.length === 0
      ? t('plan.preview.noCrossings')
      : t(soundCount > 0 ? 'plan.preview.crossings' : 'plan.preview.silentCrossings', {
          count: plan.crossings.length,
          soundCount,
        });
  const stairs = plan.steps.some(({ maneuver }) => maneuver === 'stairs')
    ? t('plan.preview.stairs')
    : null;
  useSpokenMessage([summary, crossings, stairs].filter(Boolean).join('\n'));

  return (
    <>
      <Metrics
        label={summary}
        metrics={[
          {
            value: formatter.formatShortDistance(plan.distanceM),
            caption: t('plan.preview.distance'),
          },
          {
            value: time,
            caption: t('plan.preview.arrival', {
              duration: formatter.formatShortDuration(durationMs),
            }),
          },
          { value: String(plan.steps.length), caption: t('plan.preview.steps') },
        ]}
      />
      <WrapRow>
        <Chip icon={soundCount > 0 ? 'volume-high' : 'walk'} label={crossings} />
        {stairs && <Chip icon="stairs" label={stairs} />}
      </WrapRow>
    </>
  );
}

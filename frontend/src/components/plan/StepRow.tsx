import { memo, type ReactNode } from 'react';

import ListRow from '@/components/common/ListRow';
import { MANEUVER_ICONS } from '@/components/common/maneuverIcons';
import type { RoutePlan, RouteStep } from '@/domain/guidance/routePlan';
import { useFormatter } from '@/hooks/useFormatter';
import { formatStep } from '@/i18n/guidance/formatStep';

type Props = { plan: RoutePlan; step: RouteStep };

export default memo(function StepRow({ plan, step }: Props): ReactNode {
  const { instruction, detail } = formatStep(useFormatter(), plan, step.index);
  return <ListRow icon={MANEUVER_ICONS[step.maneuver]} title={instruction} subtitle={detail} />;
});

import type { ReactNode } from 'react';

import Card from '@/components/common/Card';
import ListRow from '@/components/common/ListRow';
import { MANEUVER_ICONS } from '@/components/common/maneuverIcons';
import Section from '@/components/common/Section';
import type { RoutePlan } from '@/domain/guidance/routePlan';
import { useFormatter } from '@/hooks/useFormatter';
import { formatStep } from '@/i18n/guidance/formatStep';

type Props = { plan: RoutePlan };

export default function StepList({ plan }: Props): ReactNode {
  const formatter = useFormatter();
  return (
    <Section title={formatter.t('plan.preview.allSteps')}>
      <Card>
        {plan.steps.map(({ maneuver }, stepIndex) => {
          const { instruction, detail } = formatStep(formatter, plan, stepIndex);
          return (
            <ListRow
              key={stepIndex}
              icon={MANEUVER_ICONS[maneuver]}
              title={instruction}
              subtitle={detail}
            />
          );
        })}
      </Card>
    </Section>
  );
}

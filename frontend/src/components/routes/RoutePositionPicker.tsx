import type { ReactNode } from 'react';

import type { Action } from '@/components/common/ActionButtons';
import ActionRow from '@/components/common/ActionRow';
import Card from '@/components/common/Card';
import { MANEUVER_ICONS } from '@/components/common/maneuverIcons';
import Section from '@/components/common/Section';
import type { RoutePlan } from '@/domain/guidance/routePlan';
import { clamp } from '@/domain/numeric';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { formatStep } from '@/i18n/guidance/formatStep';

/** Hazards are announced within 15 m, so a finer choice would change nothing. */
const INCREMENT_M = 10;

type Props = { plan: RoutePlan; offsetM: number; onChange: (offsetM: number) => void };

/** Chooses a position on a route by step and distance, which works without seeing a map. */
export default function RoutePositionPicker({ plan, offsetM, onChange }: Props): ReactNode {
  const formatter = useFormatter();
  const { t, formatShortDistance, formatSpokenDistance } = formatter;
  const { messages } = useServices();

  function describePosition(positionM: number): {
    stepIndex: number;
    title: string;
    subtitle: string;
  } {
    const stepIndex = Math.max(
      0,
      plan.steps.findLastIndex((step) => step.offsetM <= positionM),
    );
    const distanceM = positionM - plan.steps[stepIndex]!.offsetM;
    const distance = formatSpokenDistance(distanceM);
    return {
      stepIndex,
      title: formatStep(formatter, plan, stepIndex).instruction,
      subtitle: t(
        distanceM < 1 ? 'routes.hazard.position.atStep' : 'routes.hazard.position.afterStep',
        { distance },
      ),
    };
  }

  function createMove(targetM = offsetM): Pick<Action, 'isDisabled' | 'onPress'> {
    const positionM = clamp(targetM, 0, plan.distanceM);
    return {
      isDisabled: positionM === offsetM,
      onPress: () => {
        const { title, subtitle } = describePosition(positionM);
        onChange(positionM);
        messages.speak(`${title}\n${subtitle}`);
      },
    };
  }

  function createIncrement(direction: 'back' | 'forward', targetM: number): Action {
    const key = `routes.hazard.position.${direction}` as const;
    return {
      label: t(key, { distance: formatShortDistance(INCREMENT_M) }),
      icon: direction === 'back' ? 'minus' : 'plus',
      ...createMove(targetM),
    };
  }

  const { stepIndex, title, subtitle } = describePosition(offsetM);
  const stepOffsetsM = plan.steps.map((step) => step.offsetM);
  const actions: Action[] = [
    {
      label: t('routes.hazard.position.previous'),
      ...createMove(stepOffsetsM.findLast((stepOffsetM) => stepOffsetM < offsetM)),
    },
    {
      label: t('routes.hazard.position.next'),
      ...createMove(stepOffsetsM.find((stepOffsetM) => stepOffsetM > offsetM)),
    },
    createIncrement('back', offsetM - INCREMENT_M),
    createIncrement('forward', offsetM + INCREMENT_M),
  ];

  return (
    <Section title={t('routes.hazard.position.title')}>
      <Card>
        <ActionRow
          icon={MANEUVER_ICONS[plan.steps[stepIndex]!.maneuver]}
          title={title}
          subtitle={subtitle}
          actions={actions}
        />
      </Card>
    </Section>
  );
}

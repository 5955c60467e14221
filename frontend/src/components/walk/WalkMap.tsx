import type { ReactNode } from 'react';

import type { RoutePlan } from '@/domain/guidance/routePlan';
import type { Walk } from '@/domain/guidance/walk';
import { useServices } from '@/hooks/useServices';

type Props = { walk: Walk; plan: RoutePlan };

/** Frames the walker together with the next step. */
export default function WalkMap({ walk, plan }: Props): ReactNode {
  const { MapView } = useServices().adapters;
  const walker = walk.fix && { lat: walk.fix.lat, lon: walk.fix.lon, headingDeg: walk.headingDeg };
  const nextStep = plan.steps.find(({ offsetM }) => offsetM > (walk.offsetM ?? Infinity));
  const focus = walker ? [walker, nextStep ?? walker] : plan.points;
  return <MapView points={plan.points} hazards={[]} walker={walker} focus={focus} />;
}

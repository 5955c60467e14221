import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { getDistanceM } from '@/domain/geo/geodesy';
import type { RoutePlan } from '@/domain/guidance/routePlan';
import type { Walk } from '@/domain/guidance/walk';
import { useServices } from '@/hooks/useServices';

const HAZARD_RANGE_M = 500;

type Props = { walk: Walk; plan: RoutePlan };

/** Frames the walker together with the next step. */
export default function WalkMap({ walk, plan }: Props): ReactNode {
  const { adapters, routeRepository } = useServices();
  const routes = useStore(routeRepository.store, ({ visibleRoutes }) => visibleRoutes);
  const walker = walk.fix && { lat: walk.fix.lat, lon: walk.fix.lon, headingDeg: walk.headingDeg };
  const nextStep = plan.steps.find(({ offsetM }) => offsetM > (walk.offsetM ?? Infinity));
  const focus = walker ? [walker, nextStep ?? walker] : plan.points;
  const hazards = walker
    ? routes
        .flatMap(({ activeHazards }) => activeHazards)
        .filter((hazard) => getDistanceM(walker, hazard) <= HAZARD_RANGE_M)
    : [];
  return <adapters.MapView points={plan.points} hazards={hazards} walker={walker} focus={focus} />;
}

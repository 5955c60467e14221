import type { UseQueryResult } from '@tanstack/react-query';

import type { Coordinate } from '@/domain/geo/types';
import type { RoutePlan } from '@/domain/guidance/routePlan';
import { usePositionQuery } from '@/hooks/queries/usePositionQuery';
import { useServices } from '@/hooks/useServices';

export function useDirections(to: Coordinate, enabled: boolean): UseQueryResult<RoutePlan> {
  const { mapApi } = useServices();
  return usePositionQuery({
    queryKey: ['directions', to.lat, to.lon],
    enabled,
    request: (from, signal) => mapApi.getDirections({ from, to }, signal),
  });
}

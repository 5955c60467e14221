import type { UseQueryResult } from '@tanstack/react-query';

import type { Place, Surroundings } from '@/api/mapApi';
import { usePositionQuery } from '@/hooks/queries/usePositionQuery';
import { useServices } from '@/hooks/useServices';

const SURROUNDINGS_REFRESH_MS = 15_000;

export function usePlaceSearch(query: string, enabled: boolean): UseQueryResult<Place[]> {
  const { mapApi } = useServices();
  return usePositionQuery({
    queryKey: ['places', query],
    enabled,
    request: (origin, signal) => mapApi.searchPlaces(query, origin, signal),
  });
}

export function useSurroundings(enabled: boolean): UseQueryResult<Surroundings> {
  const { mapApi } = useServices();
  return usePositionQuery({
    queryKey: ['surroundings'],
    enabled,
    refetchInterval: SURROUNDINGS_REFRESH_MS,
    request: mapApi.getSurroundings,
  });
}

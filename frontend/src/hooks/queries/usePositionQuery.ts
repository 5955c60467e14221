import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Coordinate } from '@/domain/geo/types';
import { useServices } from '@/hooks/useServices';

type Options<Data> = {
  queryKey: QueryKey;
  enabled: boolean;
  refetchInterval?: number;
  request: (origin: Coordinate, signal: AbortSignal) => Promise<Data>;
};

/** A request from the current position. The position is not in the key, or every fix would refetch. */
export function usePositionQuery<Data>({
  request,
  ...options
}: Options<Data>): UseQueryResult<Data> {
  const { position } = useServices();
  return useQuery({
    ...options,
    queryFn: ({ signal }) => {
      const { fix } = position.store.getState();
      if (!fix) throw new Error(`Query ${String(options.queryKey[0])} ran without a location fix`);
      return request(fix, signal);
    },
  });
}

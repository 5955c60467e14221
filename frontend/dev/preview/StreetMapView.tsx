import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import {
  formatSvgPath,
  getViewport,
  type Projection,
  type Size,
} from '@/components/map/mapViewport';
import PlainMapView from '@/components/map/PlainMapView';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { MapViewProps } from '@/ports/core';

type Street = { isRoad: boolean; points: [number, number][] };

/** The plain map over the seeded streets, in place of Mapbox tiles. */
export default function StreetMapView(props: MapViewProps): ReactNode {
  const { httpClient } = useServices();
  const { colors } = useTheme();
  const { lat = 0, lon = 0 } = getViewport(props.focus)?.center ?? {};
  // Rounded to two decimals, so that a walk reuses one reply.
  const bbox = [lon - 0.02, lat - 0.01, lon + 0.02, lat + 0.01]
    .map((value) => value.toFixed(2))
    .join();
  const { data: streets = [] } = useQuery({
    queryKey: ['streets', bbox],
    queryFn: async () =>
      (await httpClient.get<{ streets: Street[] }>('/dev/streets', { params: { bbox } })).data
        .streets,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: Infinity,
  });

  function renderStreets(project: Projection, size: Size): ReactNode {
    return [false, true].map((isRoad) => (
      <Path
        key={String(isRoad)}
        d={streets
          .filter((street) => street.isRoad === isRoad)
          .map(({ points }) =>
            formatSvgPath(
              points.map(([x, y]) => project({ lon: x, lat: y })),
              size,
            ),
          )
          .join('')}
        fill="none"
        stroke={colors.mapStreet}
        strokeWidth={isRoad ? 9 : 2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    ));
  }

  return <PlainMapView {...props} renderGround={renderStreets} />;
}

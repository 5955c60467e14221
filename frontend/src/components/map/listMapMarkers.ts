import type { MapSymbolKind } from '@/components/map/MapSymbol';
import type { Coordinate } from '@/domain/geo/types';
import type { MapViewProps } from '@/ports/core';

type MapMarker = Coordinate & { key: string; kind: MapSymbolKind; headingDeg?: number | null };

/** Returns the markers in drawing order, the walker on top. */
export function listMapMarkers({ points, hazards, walker }: MapViewProps): MapMarker[] {
  const markers: MapMarker[] = hazards.map(({ lat, lon }, index) => ({
    lat,
    lon,
    key: `hazard-${index}`,
    kind: 'hazard',
  }));
  const destination = points.at(-1);
  if (destination) markers.push({ ...destination, key: 'destination', kind: 'destination' });
  if (walker) markers.push({ ...walker, key: 'walker', kind: 'walker' });
  return markers;
}

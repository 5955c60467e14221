import { encode } from '@mapbox/polyline';
import { type AxiosAdapter, AxiosError } from 'axios';

import type { DirectionsResponse, Place, Surroundings } from '@/api/mapApi';
import type { RoutePlan } from '@/domain/guidance/routePlan';

const FAKE_PLACES: Place[] = [
  {
    name: 'Central Library',
    lat: 52.52,
    lon: 13.4,
    distanceM: 340,
    category: 'library',
    address: '12 Market Street',
  },
  {
    name: 'Library Café',
    lat: 52.523,
    lon: 13.41,
    distanceM: 1100,
    category: 'cafe',
    address: null,
  },
];

function getPlaces(query: string | undefined): Surroundings {
  const places = query
    ? FAKE_PLACES.filter(({ name }) => name.toLowerCase().includes(query.toLowerCase()))
    : [];
  return { places, streetName: 'Mill Street', crossings: [] };
}

function getDirections({ points, ...plan }: RoutePlan): DirectionsResponse {
  return { ...plan, polyline: encode(points.map(({ lat, lon }) => [lat, lon])) };
}

/** Answers GET /places with fixed records, and GET /directions with `plan` or with `no_path`. */
export function createFakePlaces(plan?: RoutePlan): AxiosAdapter {
  return async (config) => {
    const response = { status: 200, statusText: '', headers: {}, config };
    if (config.url === '/places') return { ...response, data: getPlaces(config.params.q) };
    if (plan) return { ...response, data: getDirections(plan) };
    const refusal = { ...response, status: 422, data: { code: 'no_path' } };
    throw new AxiosError('No path', AxiosError.ERR_BAD_REQUEST, config, null, refusal);
  };
}

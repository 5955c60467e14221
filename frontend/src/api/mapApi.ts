import { decode } from '@mapbox/polyline';
import type { AxiosInstance } from 'axios';

import type { components, paths } from '@/api/schema';
import type { Coordinate } from '@/domain/geo/types';
import type { RoutePlan } from '@/domain/guidance/routePlan';
import type { Language } from '@/domain/settings/settings';

export type Place = components['schemas']['Place'];
export type PlaceCategory = Place['category'];
export type Surroundings = paths['/places']['get']['responses'][200]['content']['application/json'];
export type DirectionsResponse =
  paths['/directions']['get']['responses'][200]['content']['application/json'];
export type DirectionsRequest = { from: Coordinate; to: Coordinate; headingDeg?: number | null };

export interface MapApi {
  searchPlaces(query: string, origin: Coordinate, signal?: AbortSignal): Promise<Place[]>;
  /** Returns the current street, and the landmarks and crossings within 150 m. */
  getSurroundings(origin: Coordinate, signal?: AbortSignal): Promise<Surroundings>;
  getDirections(request: DirectionsRequest, signal?: AbortSignal): Promise<RoutePlan>;
}

export function parseDirections({ polyline, ...directions }: DirectionsResponse): RoutePlan {
  return { ...directions, points: decode(polyline).map(([lat, lon]) => ({ lat, lon })) };
}

export function createMapApi(httpClient: AxiosInstance, getLanguage: () => Language): MapApi {
  async function getPlaces(
    query: string | undefined,
    { lat, lon }: Coordinate,
    signal?: AbortSignal,
  ): Promise<Surroundings> {
    const params = { q: query, lat, lon, language: getLanguage() };
    return (await httpClient.get<Surroundings>('/places', { params, signal })).data;
  }

  return {
    searchPlaces: async (query, origin, signal) => (await getPlaces(query, origin, signal)).places,
    getSurroundings: (origin, signal) => getPlaces(undefined, origin, signal),
    getDirections: async ({ from, to, headingDeg }, signal) => {
      const params = {
        from: `${from.lat},${from.lon}`,
        to: `${to.lat},${to.lon}`,
        heading: headingDeg ?? undefined,
      };
      const response = await httpClient.get<DirectionsResponse>('/directions', { params, signal });
      return parseDirections(response.data);
    },
  };
}

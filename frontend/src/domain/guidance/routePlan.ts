import type { Coordinate } from '@/domain/geo/types';

export const MANEUVERS = [
  'depart',
  'straight',
  'slightLeft',
  'left',
  'sharpLeft',
  'slightRight',
  'right',
  'sharpRight',
  'uTurn',
  'cross',
  'stairs',
  'arrive',
] as const;

export const PATH_TYPES = [
  'sidewalk',
  'footway',
  'pedestrianStreet',
  'square',
  'path',
  'cycleway',
  'road',
  'serviceRoad',
  'crossing',
  'stairs',
  'tunnel',
  'bridge',
  'elevator',
] as const;

export type Maneuver = (typeof MANEUVERS)[number];
export type PathType = (typeof PATH_TYPES)[number];

export type RouteStep = Coordinate & {
  index: number;
  maneuver: Maneuver;
  /** Distance from the start of the route. */
  offsetM: number;
  /** Length and initial bearing of the leg after this step. */
  distanceM: number;
  bearingDeg: number;
  /** The street followed after this step; for `cross`, the street crossed. */
  streetName: string | null;
  nextStreetName: string | null;
  pathType: PathType | null;
  /** The leg runs along a road's centre line, so the walker's side is unknown. */
  followsCenterLine: boolean;
  forkBranch: 'left' | 'middle' | 'right' | null;
  stairsDirection: 'up' | 'down' | null;
};

/** What is mapped at a crossing. Null means unmapped, not absent. */
export type CrossingFeatures = {
  kind: 'road' | 'tram' | 'rail';
  streetName: string | null;
  controlType: 'signals' | 'marked' | 'unmarked' | null;
  hasAcousticSignal: boolean | null;
  hasTactilePaving: boolean | null;
  hasIsland: boolean | null;
};

export type Crossing = Coordinate &
  CrossingFeatures & {
    /** Distance from the start of the route to the near kerb. */
    offsetM: number;
    lengthM: number;
    secondStageDirection: 'left' | 'straight' | 'right' | null;
    /** Tram or rail tracks lie between the kerbs of a road. */
    hasTracks?: boolean | null;
    /** On a road's centre line: only a walker on this side of the road crosses here. */
    onlyOnSide?: 'left' | 'right' | null;
  };

/** A mapped intersection beside the route that the route does not cross. */
export type Intersection = Coordinate & { offsetM: number; streetName: string | null };

export type Destination = Coordinate & { name: string };

/** Everything needed to guide a walk offline and in any language. */
export type RoutePlan = {
  points: Coordinate[];
  distanceM: number;
  steps: RouteStep[];
  crossings: Crossing[];
  intersections: Intersection[];
};

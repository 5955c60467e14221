import { z } from 'zod';

import { MANEUVERS, PATH_TYPES, type RoutePlan } from '@/domain/guidance/routePlan';
import {
  type Hazard,
  HAZARD_TYPES,
  type RouteRecord,
  type SavedRoute,
} from '@/domain/routes/savedRoute';

const timestamp = z.iso.datetime({ offset: true });
const streetName = z.string().nullable();
const mappedFlag = z.boolean().nullable();

export const coordinateSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const destinationSchema = coordinateSchema.extend({ name: z.string() });

const stepSchema = coordinateSchema.extend({
  index: z.number(),
  maneuver: z.enum(MANEUVERS),
  offsetM: z.number(),
  distanceM: z.number(),
  bearingDeg: z.number(),
  streetName,
  nextStreetName: streetName,
  pathType: z.enum(PATH_TYPES).nullable(),
  followsCenterLine: z.boolean(),
  forkBranch: z.enum(['left', 'middle', 'right']).nullable(),
  stairsDirection: z.enum(['up', 'down']).nullable(),
});

const crossingSchema = coordinateSchema.extend({
  kind: z.enum(['road', 'tram', 'rail']),
  streetName,
  controlType: z.enum(['signals', 'marked', 'unmarked']).nullable(),
  hasAcousticSignal: mappedFlag,
  hasTactilePaving: mappedFlag,
  hasIsland: mappedFlag,
  offsetM: z.number(),
  lengthM: z.number(),
  secondStageDirection: z.enum(['left', 'straight', 'right']).nullable(),
  hasTracks: mappedFlag.optional(),
  onlyOnSide: z.enum(['left', 'right']).nullish(),
});

const routeFeatureShape = {
  steps: z.array(stepSchema),
  crossings: z.array(crossingSchema),
  intersections: z.array(coordinateSchema.extend({ offsetM: z.number(), streetName })),
};

export const routePlanSchema = z.object({
  points: z.array(coordinateSchema),
  distanceM: z.number(),
  ...routeFeatureShape,
}) satisfies z.ZodType<RoutePlan>;

export const hazardSchema = coordinateSchema.extend({
  id: z.string(),
  routeId: z.string(),
  type: z.enum(HAZARD_TYPES),
  note: z.string().nullable(),
  temporary: z.boolean(),
  status: z.enum(['active', 'resolved']),
  createdAt: timestamp,
  confirmedAt: timestamp,
  updatedAt: timestamp,
  deletedAt: timestamp.nullable(),
}) satisfies z.ZodType<Hazard>;

export const routeHeaderSchema = z.object({
  id: z.string(),
  ownerId: z.string().nullable(),
  name: z.string(),
  source: z.enum(['planned', 'recorded']),
  createdAt: timestamp,
  updatedAt: timestamp,
  lastWalkedAt: timestamp.nullable(),
  deletedAt: timestamp.nullable(),
  lengthM: z.number(),
  walkCount: z.number(),
});

export const savedRouteSchema = routeHeaderSchema.extend({
  destination: destinationSchema.nullable(),
  points: z.array(coordinateSchema.extend({ t: timestamp, accuracyM: z.number() })),
  ...routeFeatureShape,
  hazards: z.array(hazardSchema),
}) satisfies z.ZodType<SavedRoute>;

export const routeRecordSchema = z.object({
  route: savedRouteSchema,
  isSynced: z.boolean(),
}) satisfies z.ZodType<RouteRecord>;

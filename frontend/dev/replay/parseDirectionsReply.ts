import { z } from 'zod';

import { parseDirections } from '@/api/mapApi';
import { createRouteLine } from '@/domain/geo/routeLine';
import { PATH_TYPES, type RoutePlan } from '@/domain/guidance/routePlan';
import { routePlanSchema } from '@/domain/routes/routeSchemas';

/** A polyline of another precision, or of another route, differs by far more. */
const MAX_LENGTH_ERROR = 0.1;
const LENGTH_TOLERANCE_M = 5;

const UNKNOWN_STEP = {
  streetName: null,
  nextStreetName: null,
  pathType: null,
  followsCenterLine: false,
  forkBranch: null,
  stairsDirection: null,
};
const UNKNOWN_CROSSING = {
  kind: 'road',
  streetName: null,
  controlType: null,
  hasAcousticSignal: null,
  hasTactilePaving: null,
  hasIsland: null,
  secondStageDirection: null,
};

/** Returns the schema for a list of `item`, in which a missing or null field of `defaults` is unknown. */
function createListSchema<Item extends z.ZodType>(
  item: Item,
  defaults: object,
): z.ZodType<z.output<Item>[]> {
  const fillDefaults = (value: unknown): object => ({
    ...defaults,
    ...Object.fromEntries(Object.entries(value ?? {}).filter(([, field]) => field !== null)),
  });
  return z.array(z.preprocess(fillDefaults, item));
}

const { steps, crossings, intersections } = routePlanSchema.shape;
const replySchema = z.object({
  polyline: z.string().regex(/^[?-~]+$/, 'must be an encoded polyline'),
  distanceM: z.number().nonnegative(),
  // Another version of the server may know other path and control types.
  steps: createListSchema(
    steps.element.extend({ pathType: z.enum(PATH_TYPES).nullable().catch(null) }),
    UNKNOWN_STEP,
  ),
  crossings: createListSchema(
    crossings.element.extend({ controlType: crossings.element.shape.controlType.catch(null) }),
    UNKNOWN_CROSSING,
  ),
  intersections: intersections.nullish().transform((items) => items ?? []),
});

/** Guidance announces a crossing through its step, so a crossing without one gets one. */
function addMissingCrossSteps(plan: RoutePlan): RoutePlan {
  const missingSteps = plan.crossings
    .filter(({ offsetM }) =>
      plan.steps.every(
        (step) =>
          step.maneuver !== 'cross' || Math.abs(step.offsetM - offsetM) > LENGTH_TOLERANCE_M,
      ),
    )
    .map(({ lat, lon, offsetM, lengthM, streetName }) => ({
      ...UNKNOWN_STEP,
      index: -1,
      maneuver: 'cross' as const,
      lat,
      lon,
      offsetM,
      distanceM: lengthM,
      bearingDeg: 0,
      streetName,
    }));
  const innerSteps = [...plan.steps.slice(1, -1), ...missingSteps].sort(
    (first, second) => first.offsetM - second.offsetM,
  );
  return { ...plan, steps: [plan.steps[0]!, ...innerSteps, plan.steps.at(-1)!] };
}

function validatePlan({ points, distanceM, steps }: RoutePlan): void {
  if (steps[0]?.maneuver !== 'depart' || steps.at(-1)?.maneuver !== 'arrive') {
    throw new Error('steps must start with "depart" and end with "arrive"');
  }
  steps.forEach(({ offsetM }, index) => {
    if (offsetM < (steps[index - 1]?.offsetM ?? 0)) {
      throw new Error(`steps[${index}].offsetM is less than the one before it`);
    }
  });
  const hasValidCoordinates = points.every(
    ({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180,
  );
  const lengthM =
    hasValidCoordinates && points.length > 0 ? createRouteLine(points).lengthM : Infinity;
  if (Math.abs(lengthM - distanceM) > distanceM * MAX_LENGTH_ERROR + LENGTH_TOLERANCE_M) {
    throw new Error(`polyline (precision 5) is not a line of distanceM ${distanceM}`);
  }
}

/**
 * Returns the plan in a saved /directions reply. Each step's `index` stays that of the reply, and
 * is -1 for a step that was added.
 */
export function parseDirectionsReply(reply: unknown): RoutePlan {
  const result = replySchema.safeParse(reply);
  if (!result.success) {
    const { path, message } = result.error.issues[0]!;
    throw new Error(`not a /directions reply: ${z.core.toDotPath(path) || 'body'}: ${message}`);
  }
  const plan = parseDirections(result.data);
  validatePlan(plan);
  return addMissingCrossSteps(plan);
}

import { z } from 'zod';

import { hazardSchema, routeHeaderSchema } from '@/domain/routes/routeSchemas';
import { listHazards, type RouteRecord } from '@/domain/routes/savedRoute';

export const routeSummarySchema = routeHeaderSchema.extend({
  isSynced: z.boolean(),
  /** False for a draft that holds hazards but no line to follow. */
  isWalkable: z.boolean(),
  activeHazards: z.array(hazardSchema),
});

/** What lists and hazard alerts need of a route, without its geometry. */
export type RouteSummary = z.infer<typeof routeSummarySchema>;

export function summarizeRecord({ route, isSynced }: RouteRecord): RouteSummary {
  return {
    ...routeHeaderSchema.parse(route),
    isSynced,
    isWalkable: route.steps.length > 0,
    activeHazards: listHazards(route).filter(({ status }) => status === 'active'),
  };
}

/** Returns the routes that `ownerId` may see, the most recently walked or created first. */
export function selectVisibleRoutes(
  summaries: RouteSummary[],
  ownerId: string | null,
): RouteSummary[] {
  return summaries
    .filter((route) => route.deletedAt === null && [null, ownerId].includes(route.ownerId))
    .map((route) => ({ route, usedAtMs: Date.parse(route.lastWalkedAt ?? route.createdAt) }))
    .sort((first, second) => second.usedAtMs - first.usedAtMs)
    .map(({ route }) => route);
}

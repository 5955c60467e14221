import { type Breadcrumb, createBreadcrumb } from '@/domain/routes/breadcrumb';
import { MAX_POINT_COUNT } from '@/domain/routes/savedRoute';
import { formatRouteError } from '@/i18n/routes/formatRouteError';
import type { BaseServices } from '@/services/createBaseServices';
import type { GuidanceServices } from '@/services/guidance/createGuidanceServices';
import { reportWalkError } from '@/services/routes/reportWalkError';
import type { RouteBook } from '@/services/routes/routeBook';
import { observeWalks } from '@/services/routes/walkEvents';

/** Counts each walk of a saved route that arrives, and refines the route with it. */
export function watchCompletedWalks(
  services: BaseServices & GuidanceServices,
  routeBook: RouteBook,
): void {
  observeWalks(services.navigationSession, ({ routeId }) => {
    if (routeId === null) return {};
    const breadcrumbs: Breadcrumb[] = [];
    return {
      onFix: (fix) => {
        const breadcrumb = createBreadcrumb(fix, breadcrumbs.at(-1));
        if (breadcrumb && breadcrumbs.length < MAX_POINT_COUNT) breadcrumbs.push(breadcrumb);
      },
      onArrival: () =>
        routeBook.completeWalk(routeId, [...breadcrumbs]).catch((error: unknown) => {
          reportWalkError(services, formatRouteError(services.getFormatter(), error));
        }),
    };
  });
}

import { getDistanceM } from '@/domain/geo/geodesy';
import type { LocationFix } from '@/domain/geo/types';
import { findNearbyHazards, HAZARD_RADIUS_M } from '@/domain/routes/hazardWatch';
import type { Hazard } from '@/domain/routes/savedRoute';
import { formatHazardAlert } from '@/i18n/routes/formatHazard';
import type { BaseServices } from '@/services/createBaseServices';
import type { GuidanceServices } from '@/services/guidance/createGuidanceServices';
import type { RouteRepository } from '@/services/routes/routeRepository';
import { observeWalks } from '@/services/routes/walkEvents';

const KEY_PREFIX = 'hazard/';
/** An alert that waited in the queue until the walker is this far away is no longer true. */
const STALE_DISTANCE_M = 2 * HAZARD_RADIUS_M;

export interface HazardAlerts {
  /** Keeps a hazard that the walker has just marked from being announced on this walk. */
  skipHazard(hazardId: string): void;
}

/** Announces the active hazards of every route in the book, each once per walk. */
export function createHazardAlerts(
  { navigationSession, announcer, getFormatter }: BaseServices & GuidanceServices,
  repository: RouteRepository,
): HazardAlerts {
  const announcedIds = new Set<string>();

  function announceHazard(hazard: Hazard, fix: LocationFix): void {
    announcedIds.add(hazard.id);
    announcer.announce({
      key: KEY_PREFIX + hazard.id,
      kind: 'hazard',
      priority: 'turnPrompt',
      earcon: 'hazard',
      isAudibleWhileCrossing: true,
      getText: () => {
        const distanceM = getDistanceM(hazard, navigationSession.store.getState().walk?.fix ?? fix);
        return distanceM > STALE_DISTANCE_M
          ? null
          : formatHazardAlert(getFormatter(), hazard, distanceM);
      },
      // A dropped alert, as during a phone call, was not heard and so does not count.
      onFinish: (outcome) => {
        if (outcome === 'dropped') announcedIds.delete(hazard.id);
      },
    });
  }

  /** A walker who is used to hazard alerts would take their absence to mean a clear path. */
  async function reloadRoutesOrWarn(): Promise<void> {
    await repository.load();
    if (repository.store.getState().status === 'ready') return;
    announcer.announce({
      key: `${KEY_PREFIX}unavailable`,
      kind: 'hazard',
      priority: 'turnPrompt',
      getText: () => getFormatter().t('routes.book.hazardsUnavailable'),
    });
  }

  observeWalks(navigationSession, () => {
    announcedIds.clear();
    if (repository.store.getState().status === 'failed') void reloadRoutesOrWarn();
    return {
      onFix: (fix) => {
        for (const hazard of findNearbyHazards(repository.store.getState().visibleRoutes, fix)) {
          if (!announcedIds.has(hazard.id)) announceHazard(hazard, fix);
        }
      },
      onEnd: () => announcer.cancel(KEY_PREFIX),
    };
  });

  return { skipHazard: (hazardId) => void announcedIds.add(hazardId) };
}

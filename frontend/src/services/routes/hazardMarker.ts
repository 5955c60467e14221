import type { Coordinate } from '@/domain/geo/types';
import type { Walk } from '@/domain/guidance/walk';
import type { HazardInput } from '@/domain/routes/hazardEdits';
import type { CoreAdapters } from '@/ports/core';
import type { NavigationSession } from '@/services/guidance/navigationSession';
import type { DraftRoutes } from '@/services/routes/draftRoutes';
import type { HazardAlerts } from '@/services/routes/hazardAlerts';

/** The walk as it was when Mark hazard was pressed. The walker moves on while the form is open. */
export type HazardMark = { walk: Walk; position: Coordinate };

export interface HazardMarker {
  /** Returns null while the walker's position is unknown or out of date. */
  createMark(): HazardMark | null;
  saveMark(mark: HazardMark, input: HazardInput): Promise<void>;
}

export function createHazardMarker(
  { createUuid }: CoreAdapters,
  navigationSession: NavigationSession,
  draftRoutes: DraftRoutes,
  alerts: HazardAlerts,
): HazardMarker {
  return {
    createMark: () => {
      const { walk } = navigationSession.store.getState();
      if (!walk?.fix || walk.gpsStatus === 'lost' || walk.gpsStatus === 'revoked') return null;
      return { walk, position: { lat: walk.fix.lat, lon: walk.fix.lon } };
    },
    saveMark: ({ walk, position }, input) => {
      const hazardId = createUuid();
      alerts.skipHazard(hazardId);
      return draftRoutes.markHazard(walk, hazardId, { ...input, position });
    },
  };
}

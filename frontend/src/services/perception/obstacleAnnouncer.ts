import { isObstacle } from '@/domain/announcements/queue';
import {
  type Alert,
  type AlertOptions,
  type AlertPriority,
  getAlertPriority,
  getSpatialPosition,
  REPEAT_INTERVAL_MS,
  selectAlerts,
} from '@/domain/perception/obstacleAlerts';
import {
  INITIAL_TRACKER,
  isHanging,
  isTrackInView,
  type Motion,
  type Track,
  updateTracker,
} from '@/domain/perception/tracking';
import type { Sighting } from '@/domain/perception/types';
import { formatSighting } from '@/i18n/perception/formatPerception';
import type { PerceptionDependencies } from '@/services/perception/perceptionState';

const KEY_PREFIX = 'obstacle/';
/** An alert's pan and gain are fixed when it is queued, so it must not wait long. */
const ALERT_EXPIRY_MS = 2500;

export interface ObstacleAnnouncer {
  addSightings(sightings: Sighting[], isRoadsideMode: boolean): void;
  /** Returns the tracks in view that are near enough to be announced. */
  getObstacles(): Track[];
  /** Whether something in view that the walker is to be warned of lies in the path. */
  hasPathObstacle(): boolean;
  /** Drops the queued alerts and the tracks. */
  reset(): void;
}

export function createObstacleAnnouncer({
  adapters: { clock },
  announcer,
  settings,
  navigationSession,
  getFormatter,
}: PerceptionDependencies): ObstacleAnnouncer {
  const describedTrackIds = new Set<number>();
  let tracker = INITIAL_TRACKER;
  let recentAlerts: Alert[] = [];
  let motion: Motion = { timeMs: clock.getNowMs(), odometerM: 0, speedMps: 0 };

  function advanceMotion(): void {
    const timeMs = clock.getNowMs();
    const speedMps = navigationSession.store.getState().walk?.speedMps ?? 0;
    const odometerM = motion.odometerM + (speedMps * (timeMs - motion.timeMs)) / 1000;
    motion = { timeMs, odometerM, speedMps };
  }

  function getTracksInView(): Track[] {
    return tracker.tracks.filter((track) => isTrackInView(track, clock.getNowMs()));
  }

  function announceAlert({ track, priority, hasWords, timeMs }: Alert): void {
    describedTrackIds.add(track.id);
    announcer.announce({
      key: `${KEY_PREFIX}${track.id}`,
      kind: priority,
      priority,
      earcon: isHanging(track) ? 'hangingObstacle' : 'obstacle',
      position: getSpatialPosition(track),
      expiresAtMs: timeMs + ALERT_EXPIRY_MS,
      isAudibleWhileCrossing: priority !== 'object',
      getText: () => {
        const current = getTracksInView().find(({ id }) => id === track.id);
        if (!current) return null;
        if (!hasWords) return '';
        const distanceM = Number.isFinite(current.distanceM) ? current.distanceM : null;
        return formatSighting(
          getFormatter(),
          { ...current, distanceM },
          settings.store.getState().verbosity,
        );
      },
      onFinish: (outcome) => {
        if (hasWords && outcome === 'dropped') describedTrackIds.delete(track.id);
      },
    });
  }

  function getOptions(isRoadsideMode: boolean): AlertOptions {
    const { sensitivity, hangingAlerts } = settings.store.getState();
    return { sensitivity, hangingAlerts, isRoadsideMode };
  }

  function getPriority(track: Track): AlertPriority | null {
    return getAlertPriority(track, getOptions(false));
  }

  function addSightings(sightings: Sighting[], isRoadsideMode: boolean): void {
    advanceMotion();
    tracker = updateTracker(tracker, sightings, motion);
    for (const id of describedTrackIds) {
      if (!tracker.tracks.some((track) => track.id === id)) describedTrackIds.delete(id);
    }
    recentAlerts = recentAlerts.filter(({ timeMs }) => motion.timeMs - timeMs < REPEAT_INTERVAL_MS);
    const history = { recentAlerts, describedTrackIds };
    const alerts = selectAlerts(tracker.tracks, history, getOptions(isRoadsideMode), motion.timeMs);
    recentAlerts.push(...alerts);
    alerts.forEach(announceAlert);
  }

  return {
    addSightings,
    getObstacles: () => getTracksInView().filter((track) => getPriority(track) !== null),
    hasPathObstacle: () => getTracksInView().some((track) => isObstacle(getPriority(track))),
    reset: () => {
      tracker = { ...tracker, tracks: [] };
      announcer.cancel(KEY_PREFIX);
    },
  };
}

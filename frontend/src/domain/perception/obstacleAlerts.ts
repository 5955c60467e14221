import { RADIANS_PER_DEGREE } from '@/domain/geo/geodesy';
import type { SpatialPosition } from '@/domain/announcements/announcement';
import { clamp } from '@/domain/numeric';
import { ASSUMED_DISTANCE_M } from '@/domain/perception/cameraGeometry';
import { OBJECT_CLASSES } from '@/domain/perception/objectClasses';
import {
  isHanging,
  isTrackConfirmed,
  SAME_BEARING_DEG,
  type Track,
} from '@/domain/perception/tracking';
import type { Side, Sighting } from '@/domain/perception/types';
import type { Settings } from '@/domain/settings/settings';

export const RANGES_M: Record<Settings['sensitivity'], number> = { low: 3, normal: 4, high: 5 };
const HANGING_RANGE_M = 2.5;
const ROADSIDE_RANGE_M = 12;
export const REPEAT_INTERVAL_MS = 3000;
/** Half a body's width, with a margin. */
const PATH_HALF_WIDTH_M = 0.45;
const MAX_AHEAD_BEARING_DEG = 10;
const SILENT_DISTANCE_M = 5;
const MIN_GAIN = 0.2;

/** From most to least urgent. */
const ALERT_PRIORITIES = ['hangingObstacle', 'pathObstacle', 'object'] as const;

export type AlertPriority = (typeof ALERT_PRIORITIES)[number];
export type AlertOptions = Pick<Settings, 'sensitivity' | 'hangingAlerts'> & {
  /** A crossing has just ended, so roadside objects are named from farther away. */
  isRoadsideMode: boolean;
};

export type Alert = { track: Track; priority: AlertPriority; hasWords: boolean; timeMs: number };

export function getSpatialPosition({ bearingDeg, distanceM }: Sighting): SpatialPosition {
  return {
    pan: clamp(bearingDeg / 90, -1, 1),
    gain: clamp(1 - (distanceM ?? ASSUMED_DISTANCE_M) / SILENT_DISTANCE_M, MIN_GAIN, 1),
  };
}

export function getSide(bearingDeg: number): Side {
  if (Math.abs(bearingDeg) <= MAX_AHEAD_BEARING_DEG) return 'center';
  return bearingDeg < 0 ? 'left' : 'right';
}

function isInPath({ bearingDeg, widthDeg, distanceM }: Sighting): boolean {
  const nearEdgeRad = (Math.abs(bearingDeg) - widthDeg / 2) * RADIANS_PER_DEGREE;
  return (distanceM ?? ASSUMED_DISTANCE_M) * Math.sin(nearEdgeRad) <= PATH_HALF_WIDTH_M;
}

function getRangeM({ label }: Track, { sensitivity, isRoadsideMode }: AlertOptions): number {
  const isRoadside = label !== 'obstacle' && 'isRoadside' in OBJECT_CLASSES[label];
  return isRoadsideMode && isRoadside ? ROADSIDE_RANGE_M : RANGES_M[sensitivity];
}

/** Returns how urgent `track` is, or null when it is not to be announced. */
export function getAlertPriority(track: Track, options: AlertOptions): AlertPriority | null {
  const distanceM = track.distanceM ?? ASSUMED_DISTANCE_M;
  if (!isTrackConfirmed(track) || track.isCompanion) return null;
  if (distanceM > getRangeM(track, options)) return null;
  if (isHanging(track)) {
    if (!options.hangingAlerts) return null;
    if (distanceM <= HANGING_RANGE_M) return 'hangingObstacle';
  }
  return isInPath(track) && distanceM <= RANGES_M[options.sensitivity] ? 'pathObstacle' : 'object';
}

function isRepeat(alert: Alert, earlier: Alert): boolean {
  // An object that becomes a danger to the head is a new warning, however recent the last one.
  if (alert.priority === 'hangingObstacle' && earlier.priority !== 'hangingObstacle') return false;
  const isSameObject =
    earlier.track.id === alert.track.id ||
    (earlier.track.label === alert.track.label &&
      Math.abs(earlier.track.bearingDeg - alert.track.bearingDeg) <= SAME_BEARING_DEG);
  return isSameObject && alert.timeMs - earlier.timeMs < REPEAT_INTERVAL_MS;
}

function compareUrgency(first: Alert, second: Alert): number {
  return (
    ALERT_PRIORITIES.indexOf(first.priority) - ALERT_PRIORITIES.indexOf(second.priority) ||
    (first.track.distanceM ?? 0) - (second.track.distanceM ?? 0)
  );
}

/**
 * Returns the alerts that are due for the tracks seen at `nowMs`, most urgent first. A track
 * outside `describedTrackIds` gets words; one inside gets an earcon, and only while in the way.
 */
export function selectAlerts(
  tracks: Track[],
  history: { recentAlerts: Alert[]; describedTrackIds: ReadonlySet<number> },
  options: AlertOptions,
  nowMs: number,
): Alert[] {
  const candidates = tracks.flatMap((track) => {
    const priority = track.seenAtMs === nowMs ? getAlertPriority(track, options) : null;
    const hasWords = !history.describedTrackIds.has(track.id);
    if (!priority || (priority === 'object' && !hasWords)) return [];
    return [{ track, priority, hasWords, timeMs: nowMs }];
  });
  const alerts: Alert[] = [];
  for (const alert of candidates.sort(compareUrgency)) {
    const earlierAlerts = [...history.recentAlerts, ...alerts];
    if (!earlierAlerts.some((earlier) => isRepeat(alert, earlier))) alerts.push(alert);
  }
  return alerts;
}

import { getDistanceM } from '@/domain/geo/geodesy';
import {
  type LineProjection,
  projectOntoLine,
  projectOntoRange,
  type RouteLine,
} from '@/domain/geo/routeLine';
import { clamp, getMedian } from '@/domain/numeric';
import type { Breadcrumb } from '@/domain/routes/breadcrumb';

/** The off-route distance: nearer than this, GPS cannot tell a detour from its own error. */
const MIN_DETOUR_DISTANCE_M = 20;
/** With poor accuracy a detour starts farther out, but a parallel street is always one. */
const DETOUR_ACCURACY_FACTOR = 2.5;
const MAX_DETOUR_DISTANCE_M = 35;
/** Matching near the progress so far keeps the two sides of a hairpin apart. */
const SEARCH_BEHIND_M = 15;
const SEARCH_AHEAD_M = 20;
/** Across a gap in the fixes, the line may be this many times longer than the straight distance. */
const MAX_GAP_DETOUR_FACTOR = 3;
/** A shorter absence from the line is a GPS outlier. */
const MIN_DETOUR_DURATION_MS = 10_000;
/** With less progress the walker only touched the line, or walked it backwards. */
const MIN_RUN_LENGTH_M = 15;

export type Match = LineProjection & { breadcrumb: Breadcrumb; breadcrumbIndex: number };

/** Consecutive breadcrumbs that follow a line forwards. Never empty. */
export type Run = Match[];

function getDetourDistanceM({ accuracyM }: Breadcrumb): number {
  return clamp(accuracyM * DETOUR_ACCURACY_FACTOR, MIN_DETOUR_DISTANCE_M, MAX_DETOUR_DISTANCE_M);
}

function splitIntoRuns(line: RouteLine, breadcrumbs: Breadcrumb[]): Run[] {
  const runs: Run[] = [];
  let progressM = 0;
  breadcrumbs.forEach((breadcrumb, breadcrumbIndex) => {
    const previous = runs.at(-1)?.at(-1);
    const isConsecutive = previous?.breadcrumbIndex === breadcrumbIndex - 1;
    const gapM = isConsecutive ? getDistanceM(previous.breadcrumb, breadcrumb) : 0;
    const searchEndM = progressM + SEARCH_AHEAD_M + gapM * MAX_GAP_DETOUR_FACTOR;
    const nearby = projectOntoRange(line, breadcrumb, progressM - SEARCH_BEHIND_M, searchEndM);
    const detourDistanceM = getDetourDistanceM(breadcrumb);
    const isNearProgress = nearby.distanceM <= detourDistanceM;
    const projection = isNearProgress ? nearby : projectOntoLine(line, breadcrumb);
    if (projection.distanceM > detourDistanceM) return;

    const absenceMs = breadcrumb.timestampMs - (previous?.breadcrumb.timestampMs ?? -Infinity);
    const continuesRun = isNearProgress && (isConsecutive || absenceMs < MIN_DETOUR_DURATION_MS);
    if (!continuesRun) runs.push([]);
    runs.at(-1)!.push({ ...projection, breadcrumb, breadcrumbIndex });
    progressM = continuesRun ? Math.max(progressM, projection.offsetM) : projection.offsetM;
  });
  return runs;
}

/** Removes the matches at which the walker was already leaving, or still approaching, the line. */
function trimRun(run: Run, breadcrumbCount: number): Run {
  const typicalDistanceM = getMedian(run.map(({ distanceM }) => distanceM));
  const isOnLine = ({ distanceM, breadcrumb, breadcrumbIndex }: Match): boolean =>
    distanceM <= Math.max(typicalDistanceM, breadcrumb.accuracyM) ||
    breadcrumbIndex === 0 ||
    breadcrumbIndex === breadcrumbCount - 1;
  const flags = run.map(isOnLine);
  return run.slice(flags.indexOf(true), flags.lastIndexOf(true) + 1);
}

/** Returns the parts of `breadcrumbs` that follow `line`; the other breadcrumbs are detours. */
export function matchTrack(line: RouteLine, breadcrumbs: Breadcrumb[]): Run[] {
  return splitIntoRuns(line, breadcrumbs)
    .map((run) => trimRun(run, breadcrumbs.length))
    .filter((run) => run.at(-1)!.offsetM - run[0]!.offsetM >= MIN_RUN_LENGTH_M);
}

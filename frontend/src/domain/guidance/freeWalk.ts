import { getAngleBetweenDeg, getBearingDeg, getDistanceM } from '@/domain/geo/geodesy';
import type { Coordinate } from '@/domain/geo/types';
import { isWeakFix } from '@/domain/guidance/gpsSignal';
import type { FixContext, FreeWalkPhase, PhaseUpdate } from '@/domain/guidance/guidanceState';
import { getCourseDeg } from '@/domain/guidance/motion';
import type { NearbyCrossing } from '@/domain/guidance/prompt';
import { CROSSING_NOTICE_DISTANCE_M } from '@/domain/guidance/stepTiming';
import type { CrossingMode } from '@/domain/guidance/walk';

const MAX_AHEAD_ANGLE_DEG = 60;
/** Only a crossing's midpoint is known: half a typical road's width, plus the kerb's margin. */
const CROSSING_RADIUS_M = 10;
const LEAVING_RADIUS_M = 15;
const MAX_APPROACH_RADIUS_M = 35;
/** The crossings of one junction share a notice. */
const JUNCTION_RADIUS_M = 25;
/** A walker who returns from further away hears the notice again. */
const NOTICE_RESET_RADIUS_M = 60;

export const INITIAL_FREE_WALK: FreeWalkPhase = {
  name: 'freeWalk',
  route: null,
  streetName: null,
  crossings: [],
  hasMap: true,
  announcedCrossings: [],
  current: null,
};

function findCrossingAhead(
  { crossings }: FreeWalkPhase,
  { fix, motion }: FixContext,
): NearbyCrossing | undefined {
  const courseDeg = getCourseDeg(motion);
  if (courseDeg === null || isWeakFix(fix)) return undefined;
  return crossings
    .filter(
      (crossing) =>
        getDistanceM(fix, crossing) <= CROSSING_NOTICE_DISTANCE_M &&
        getAngleBetweenDeg(courseDeg, getBearingDeg(fix, crossing)) <= MAX_AHEAD_ANGLE_DEG,
    )
    .sort((first, second) => getDistanceM(fix, first) - getDistanceM(fix, second))[0];
}

function updateCurrent({ current }: FreeWalkPhase, fix: Coordinate): FreeWalkPhase['current'] {
  if (!current) return null;
  const distanceM = getDistanceM(fix, current.crossing);
  if (distanceM > (current.isReached ? LEAVING_RADIUS_M : MAX_APPROACH_RADIUS_M)) return null;
  return { ...current, isReached: current.isReached || distanceM <= CROSSING_RADIUS_M };
}

export function advanceFreeWalk(phase: FreeWalkPhase, context: FixContext): PhaseUpdate {
  const { fix } = context;
  const announcedCrossings = phase.announcedCrossings.filter(
    (announced) => getDistanceM(fix, announced) <= NOTICE_RESET_RADIUS_M,
  );
  const crossing = findCrossingAhead(phase, context);
  const current = updateCurrent(phase, fix) ?? (crossing ? { crossing, isReached: false } : null);
  const isNew =
    crossing &&
    announcedCrossings.every((announced) => getDistanceM(announced, crossing) > JUNCTION_RADIUS_M);
  if (!isNew) return { phase: { ...phase, announcedCrossings, current }, prompts: [] };
  return {
    phase: { ...phase, announcedCrossings: [...announcedCrossings, crossing], current },
    prompts: [{ kind: 'nearbyCrossing', crossing }],
  };
}

export function getFreeWalkCrossingMode(
  { current }: FreeWalkPhase,
  position: Coordinate,
): CrossingMode | null {
  if (!current) return null;
  const { crossing, isReached } = current;
  const outerPhase = isReached ? 'leaving' : 'approaching';
  const isInside = getDistanceM(position, crossing) <= CROSSING_RADIUS_M;
  return { phase: isInside ? 'crossing' : outerPhase, crossing, bearingDeg: null };
}

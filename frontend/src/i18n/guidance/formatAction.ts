import type { CrossingFeatures, Maneuver, RouteStep } from '@/domain/guidance/routePlan';
import type { Formatter } from '@/i18n/formatter';

const FORK_KEYS = { left: 'forkLeft', middle: 'forkMiddle', right: 'forkRight' } as const;
const STAIRS_KEYS = { up: 'stairsUp', down: 'stairsDown' } as const;
const CROSSING_KEYS = { road: 'crossRoad', tram: 'crossTram', rail: 'crossRail' } as const;

type TurnKey =
  | Exclude<Maneuver, 'depart' | 'cross' | 'stairs' | 'arrive'>
  | (typeof FORK_KEYS)[keyof typeof FORK_KEYS];
type LevelChangeKey = 'stairs' | 'stairsUp' | 'stairsDown' | 'elevator';
type CrossingKey = 'crossStreet' | 'crossRoad' | 'crossTram' | 'crossRail';

export type ActionStep = RouteStep & { crossing: CrossingFeatures | null };

export function getCrossingKey({
  kind,
  streetName,
}: Pick<CrossingFeatures, 'kind' | 'streetName'>): CrossingKey {
  return kind === 'road' && streetName ? 'crossStreet' : CROSSING_KEYS[kind];
}

/** Returns the crossing that a `cross` step enters, as far as it is known. */
export function getStepCrossing(step: ActionStep): Pick<CrossingFeatures, 'kind' | 'streetName'> {
  return step.crossing ?? { kind: 'road', streetName: step.streetName };
}

function getLevelChangeKey(step: RouteStep): LevelChangeKey | null {
  if (step.pathType === 'elevator') return 'elevator';
  if (step.maneuver !== 'stairs') return null;
  return step.stairsDirection ? STAIRS_KEYS[step.stairsDirection] : 'stairs';
}

export function getTurnKey({
  maneuver,
  forkBranch,
}: Pick<RouteStep, 'maneuver' | 'forkBranch'>): TurnKey {
  if (forkBranch) return FORK_KEYS[forkBranch];
  const isTurn =
    maneuver !== 'depart' && maneuver !== 'cross' && maneuver !== 'stairs' && maneuver !== 'arrive';
  return isTurn ? maneuver : 'straight';
}

/** Returns the key of a step that is neither a crossing nor the arrival. */
export function getActionKey(step: RouteStep): TurnKey | LevelChangeKey {
  return getLevelChangeKey(step) ?? getTurnKey(step);
}

/** Returns what to do at `step` as a clause, for example "turn right". */
export function formatAction({ t }: Formatter, step: ActionStep): string {
  if (step.maneuver === 'arrive') return t('guidance.action.arrive');
  if (step.maneuver !== 'cross') return t(`guidance.action.${getActionKey(step)}`);
  const crossing = getStepCrossing(step);
  return t(`guidance.action.${getCrossingKey(crossing)}`, { street: crossing.streetName });
}

/** Returns the clause with the street that it leads onto: "turn right onto Abbey Lane". */
export function formatNamedAction(formatter: Formatter, step: ActionStep): string {
  const isTurn =
    step.maneuver !== 'cross' && step.maneuver !== 'arrive' && !getLevelChangeKey(step);
  if (!isTurn || !step.streetName || step.pathType === 'crossing') {
    return formatAction(formatter, step);
  }
  return formatter.t(`guidance.actionOnto.${getTurnKey(step)}`, { street: step.streetName });
}

/** Returns the clause for the leg after `step`: "follow Abbey Lane for 210 metres". */
export function formatFollow(formatter: Formatter, step: RouteStep, distanceM: number): string {
  const { pathType, streetName: street } = step;
  const distance = formatter.formatSpokenDistance(distanceM);
  // These types describe the first metres of the leg only.
  if (pathType === 'crossing' || pathType === 'stairs' || pathType === 'elevator') {
    return formatter.t('guidance.follow.unknown', { distance });
  }
  if (street) return formatter.t('guidance.follow.street', { street, distance });
  return formatter.t(`guidance.follow.${pathType ?? 'unknown'}`, { distance });
}

import { getDistanceM } from '@/domain/geo/geodesy';
import {
  createRouteLine,
  getPointAtOffset,
  projectOntoRange,
  type RouteLine,
} from '@/domain/geo/routeLine';
import type { RoutePlan } from '@/domain/guidance/routePlan';
import type { Breadcrumb } from '@/domain/routes/breadcrumb';
import { listLegs, type Recording } from '@/domain/routes/recording';
import { matchTrack } from '@/domain/routes/trackMatching';

/** A walker who leaves or joins a plan this near one of its steps did so at that step. */
const SNAP_DISTANCE_M = 10;
/** A walk that starts or ends this near a plan adds no track before or after it. */
const END_TOLERANCE_M = 25;
/** Plans come from one map, so they share a path when they are this near each other. */
export const SAME_PATH_DISTANCE_M = 1.5;
const REJOIN_SEARCH_M = 20;

/** The part of `plan` that the walker followed, and the breadcrumbs that led to it. */
export type PlanSection = {
  approach: Breadcrumb[];
  plan: RoutePlan;
  line: RouteLine;
  fromM: number;
  toM: number;
};

/** A walk as planned sections in order. `tail` holds the breadcrumbs after the last of them. */
export type WalkSections = { sections: PlanSection[]; tail: Breadcrumb[] };

/** Moves a section's end to a step nearby, and never leaves it in the middle of a crossing. */
function snapOffset({ steps, crossings }: RoutePlan, offsetM: number): number {
  const crossing = crossings.find(
    (candidate) => offsetM > candidate.offsetM && offsetM < candidate.offsetM + candidate.lengthM,
  );
  const candidatesM = crossing
    ? [crossing.offsetM, crossing.offsetM + crossing.lengthM]
    : steps
        .map((step) => step.offsetM)
        .filter((stepM) => Math.abs(stepM - offsetM) <= SNAP_DISTANCE_M);
  candidatesM.sort((first, second) => Math.abs(first - offsetM) - Math.abs(second - offsetM));
  return candidatesM[0] ?? offsetM;
}

/** Joins `next` to `previous` when the walker came back to where they left, as after a wrong turn. */
function removeExcursion(previous: PlanSection, next: PlanSection): PlanSection[] {
  for (let searchM = 0; searchM <= REJOIN_SEARCH_M; searchM++) {
    for (const toM of [previous.toM - searchM, previous.toM + searchM]) {
      if (toM <= previous.fromM || toM > previous.line.lengthM) continue;
      const exit = getPointAtOffset(previous.line, toM);
      const entry = projectOntoRange(next.line, exit, next.fromM - REJOIN_SEARCH_M, next.toM);
      if (entry.distanceM > SAME_PATH_DISTANCE_M) continue;
      if (previous.plan === next.plan) return [{ ...previous, toM: Math.max(toM, next.toM) }];
      return [
        { ...previous, toM },
        { ...next, approach: [], fromM: entry.offsetM },
      ];
    }
  }
  return [previous, next];
}

function matchLegs(recording: Recording): WalkSections {
  const sections: PlanSection[] = [];
  let unmatched: Breadcrumb[] = [];
  for (const { plan, breadcrumbs } of listLegs(recording)) {
    const line = plan && createRouteLine(plan.points);
    let nextIndex = 0;
    for (const run of line ? matchTrack(line, breadcrumbs) : []) {
      const [first, last] = [run[0]!, run.at(-1)!];
      const [fromM, toM] = [snapOffset(plan!, first.offsetM), snapOffset(plan!, last.offsetM)];
      if (toM <= fromM) continue;
      const approach = unmatched.concat(breadcrumbs.slice(nextIndex, first.breadcrumbIndex));
      const section = { approach, plan: plan!, line: line!, fromM, toM };
      const previous = sections.pop();
      sections.push(...(previous ? removeExcursion(previous, section) : [section]));
      unmatched = [];
      nextIndex = last.breadcrumbIndex + 1;
    }
    unmatched = unmatched.concat(breadcrumbs.slice(nextIndex));
  }
  return { sections, tail: unmatched };
}

function areAllNearOffset(breadcrumbs: Breadcrumb[], line: RouteLine, offsetM: number): boolean {
  const point = getPointAtOffset(line, offsetM);
  return breadcrumbs.every((breadcrumb) => getDistanceM(breadcrumb, point) <= END_TOLERANCE_M);
}

/** Splits `recording` into the parts that followed a plan and the tracks between them. */
export function splitWalk(recording: Recording): WalkSections {
  const { sections, tail } = matchLegs(recording);
  const [first, last] = [sections[0], sections.at(-1)];
  if (!first || !last) return { sections, tail };

  if (areAllNearOffset(first.approach, first.line, first.fromM)) {
    first.approach = [];
    if (first.fromM <= END_TOLERANCE_M) first.fromM = 0;
  }
  if (!areAllNearOffset(tail, last.line, last.toM)) return { sections, tail };
  if (recording.hasArrived && last.line.lengthM - last.toM <= END_TOLERANCE_M) {
    last.toM = last.line.lengthM;
  }
  return { sections, tail: [] };
}

import type { Maneuver } from '@/domain/guidance/routePlan';

const MAX_STRAIGHT_DEG = 20;
export const MAX_SLIGHT_DEG = 45;
export const MAX_TURN_DEG = 135;
const MAX_SHARP_DEG = 160;

/** Returns the maneuver for a rotation of `angleDeg`; right is positive. */
export function classifyTurn(angleDeg: number): Maneuver {
  const magnitudeDeg = Math.abs(angleDeg);
  const isRight = angleDeg > 0;
  if (magnitudeDeg <= MAX_STRAIGHT_DEG) return 'straight';
  if (magnitudeDeg <= MAX_SLIGHT_DEG) return isRight ? 'slightRight' : 'slightLeft';
  if (magnitudeDeg <= MAX_TURN_DEG) return isRight ? 'right' : 'left';
  if (magnitudeDeg <= MAX_SHARP_DEG) return isRight ? 'sharpRight' : 'sharpLeft';
  return 'uTurn';
}

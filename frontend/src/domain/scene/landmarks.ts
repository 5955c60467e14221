import { getBearingDeg, getDistanceM, getTurnAngleDeg } from '@/domain/geo/geodesy';
import type { Coordinate } from '@/domain/geo/types';

const MAX_LANDMARK_COUNT = 3;
const MAX_LANDMARK_DISTANCE_M = 150;
const AHEAD_HALF_ANGLE_DEG = 30;
const BEHIND_FROM_DEG = 135;

export type Viewpoint = Coordinate & { accuracyM: number; headingDeg: number | null };
export type LandmarkSide = 'ahead' | 'left' | 'right' | 'behind' | 'unknown';
export type Landmark<Category> = {
  name: string;
  category: Category;
  distanceM: number;
  side: LandmarkSide;
};

type NamedPlace<Category> = Coordinate & { name: string; category: Category };

function getSide(viewpoint: Viewpoint, place: Coordinate, distanceM: number): LandmarkSide {
  // Within the GPS error the place may lie in any direction.
  if (viewpoint.headingDeg === null || distanceM <= viewpoint.accuracyM) return 'unknown';
  const angleDeg = getTurnAngleDeg(viewpoint.headingDeg, getBearingDeg(viewpoint, place));
  if (Math.abs(angleDeg) <= AHEAD_HALF_ANGLE_DEG) return 'ahead';
  if (Math.abs(angleDeg) >= BEHIND_FROM_DEG) return 'behind';
  return angleDeg < 0 ? 'left' : 'right';
}

/** Returns the first differently named `places` in range, nearest first. */
export function selectLandmarks<Category>(
  places: NamedPlace<Category>[],
  viewpoint: Viewpoint,
): Landmark<Category>[] {
  return places
    .map((place) => {
      const distanceM = getDistanceM(viewpoint, place);
      const side = getSide(viewpoint, place, distanceM);
      return { name: place.name, category: place.category, distanceM, side };
    })
    .filter(({ distanceM }) => distanceM <= MAX_LANDMARK_DISTANCE_M)
    .filter(({ name }, index, all) => all.findIndex((other) => other.name === name) === index)
    .slice(0, MAX_LANDMARK_COUNT)
    .sort((first, second) => first.distanceM - second.distanceM);
}

import { RADIANS_PER_DEGREE } from '@/domain/geo/geodesy';
import {
  ASSUMED_DISTANCE_M,
  getAngularExtent,
  getCoveredFraction,
  getGroundDistanceM,
  getHeightAtM,
  getHeightBand,
} from '@/domain/perception/cameraGeometry';
import { createDepthGrid } from '@/domain/perception/depthGrid';
import {
  createPointCloud,
  findGroundObstacles,
  type GroundObstacle,
} from '@/domain/perception/groundObstacles';
import { findHangingRegions } from '@/domain/perception/hangingObstacles';
import {
  isStanding,
  locateObject,
  MIN_CONFIDENCE,
  selectConfidentBoxes,
} from '@/domain/perception/namedObjects';
import { OBJECT_CLASSES } from '@/domain/perception/objectClasses';
import { getSideBand } from '@/domain/perception/surfaces';
import type { Box, CameraView, LabeledBox, Sighting, SquareMap } from '@/domain/perception/types';
import {
  BAND_DISTANCE_M,
  measureOccupancy,
  type Occupancy,
} from '@/domain/perception/walkableSide';

/** A region that lies this far inside another is the same object. */
const SAME_OBJECT_COVERAGE = 0.6;
/** A lower object cannot be what is seen at chest height: the detector calls some boards benches. */
const MIN_TALL_OBJECT_HEIGHT_M = 1;
/** A camera that is tilted up so far that its ground begins beyond this shows too little to fit. */
const MAX_HIDDEN_GROUND_DISTANCE_M = 5;

export type DepthAnalysis = {
  /** The obstacles that the detector has no name for. */
  sightings: Sighting[];
  occupancy: Occupancy;
};

function isCovered(box: Box, covers: Box[]): boolean {
  return covers.some((cover) => getCoveredFraction(box, cover) >= SAME_OBJECT_COVERAGE);
}

function describeRegion(view: CameraView, box: Box): Sighting {
  return {
    ...getAngularExtent(view, box),
    label: 'obstacle',
    confidence: MIN_CONFIDENCE,
    distanceM: null,
    heightBand: getHeightBand(getHeightAtM(view, box.bottom, ASSUMED_DISTANCE_M)),
  };
}

function describeGroundObstacle(view: CameraView, obstacle: GroundObstacle): Sighting {
  const sighting = describeRegion(view, obstacle);
  return {
    ...sighting,
    distanceM: obstacle.forwardDistanceM / Math.cos(sighting.bearingDeg * RADIANS_PER_DEGREE),
    heightBand: getHeightBand(obstacle.lowestEdgeM),
  };
}

/** Where the nearest ground should show and does not, something stands in front of it. */
function inferObstacleFromHiddenGround(view: CameraView): GroundObstacle[] {
  const forwardDistanceM = getGroundDistanceM(view, 1);
  if (forwardDistanceM > MAX_HIDDEN_GROUND_DISTANCE_M) return [];
  return [{ ...getSideBand('center', 0.5), forwardDistanceM, lowestEdgeM: 0 }];
}

/** Finds unnamed obstacles and the free ground in one depth map. `boxes` are the detector's. */
export function analyzeDepth(
  view: CameraView,
  inverseDepth: SquareMap<Float32Array>,
  boxes: LabeledBox[],
): DepthAnalysis {
  const grid = createDepthGrid(view, inverseDepth);
  const cloud = grid.groundFit && createPointCloud(grid, grid.groundFit);
  const groundObstacles = cloud ? findGroundObstacles(cloud) : inferObstacleFromHiddenGround(view);
  const namedBoxes = selectConfidentBoxes(boxes).filter(isStanding);
  const tallBoxes = namedBoxes.filter(
    ({ label }) => OBJECT_CLASSES[label].heightM >= MIN_TALL_OBJECT_HEIGHT_M,
  );
  const nearBoxes = namedBoxes.filter(
    (box) => locateObject(view, box).distanceM <= BAND_DISTANCE_M,
  );

  const hangingBoxes = findHangingRegions(grid).filter((box) => {
    const standingParts = groundObstacles.filter(
      (obstacle) => obstacle.lowestEdgeM === 0 && isCovered(obstacle, [box]),
    );
    return !isCovered(box, [...tallBoxes, ...standingParts]);
  });
  const unnamedObstacles = groundObstacles.filter(
    (obstacle) => !isCovered(obstacle, [...namedBoxes, ...hangingBoxes]),
  );
  return {
    sightings: [
      ...hangingBoxes.map((box) => describeRegion(view, box)),
      ...unnamedObstacles.map((obstacle) => describeGroundObstacle(view, obstacle)),
    ],
    occupancy: measureOccupancy(grid, cloud, [...nearBoxes, ...hangingBoxes, ...groundObstacles]),
  };
}

import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';

import { getBearingDeg, getDistanceM } from '@/domain/geo/geodesy';
import type { Coordinate } from '@/domain/geo/types';
import { clamp, findFloorIndex } from '@/domain/numeric';

type Segment = {
  start: Coordinate;
  end: Coordinate;
  offsetM: number;
  lengthM: number;
  bearingDeg: number;
};

/** A polyline prepared for queries by offset (distance from its start) and by position. */
export type RouteLine = {
  points: Coordinate[];
  /** The offset of each of `points`. */
  offsetsM: number[];
  lengthM: number;
  segments: Segment[];
  segmentOffsetsM: number[];
  segmentIndex: Flatbush;
  ruler: CheapRuler;
};

export type LineProjection = {
  /** The point on the line. */
  point: Coordinate;
  offsetM: number;
  /** Distance from the projected coordinate to `point`. */
  distanceM: number;
  /** The line's direction at `point`. */
  bearingDeg: number;
};

function toPosition({ lat, lon }: Coordinate): [number, number] {
  return [lon, lat];
}

function createSegment(start: Coordinate, end: Coordinate, offsetM: number): Segment {
  const lengthM = getDistanceM(start, end);
  return { start, end, offsetM, lengthM, bearingDeg: getBearingDeg(start, end) };
}

function createSegmentIndex(segments: Segment[]): Flatbush {
  const index = new Flatbush(segments.length);
  for (const { start, end } of segments) {
    const [west, east] = [Math.min(start.lon, end.lon), Math.max(start.lon, end.lon)];
    index.add(west, Math.min(start.lat, end.lat), east, Math.max(start.lat, end.lat));
  }
  index.finish();
  return index;
}

export function createRouteLine(points: Coordinate[]): RouteLine {
  const [firstPoint] = points;
  if (!firstPoint) throw new RangeError('points must contain at least one coordinate');

  const segments: Segment[] = [];
  let lengthM = 0;
  const offsetsM = points.map((point, index) => {
    const segment = createSegment(points[index - 1] ?? point, point, lengthM);
    // A repeated point has no direction, so it makes no segment.
    if (segment.lengthM > 0) segments.push(segment);
    lengthM += segment.lengthM;
    return lengthM;
  });
  if (segments.length === 0) segments.push(createSegment(firstPoint, firstPoint, 0));

  const ruler = new CheapRuler(firstPoint.lat, 'meters');
  return {
    points,
    offsetsM,
    lengthM,
    segments,
    segmentOffsetsM: segments.map(({ offsetM }) => offsetM),
    segmentIndex: createSegmentIndex(segments),
    ruler,
  };
}

/** Returns the index of the segment that contains `offsetM`. */
function findSegmentIndex(line: RouteLine, offsetM: number): number {
  return findFloorIndex(line.segmentOffsetsM, offsetM);
}

function clampToSegment(segment: Segment, offsetM: number): number {
  return clamp(offsetM, segment.offsetM, segment.offsetM + segment.lengthM);
}

function interpolateSegment({ ruler }: RouteLine, segment: Segment, offsetM: number): Coordinate {
  const ends = [toPosition(segment.start), toPosition(segment.end)];
  const fraction = segment.lengthM === 0 ? 0 : (offsetM - segment.offsetM) / segment.lengthM;
  const [lon, lat] = ruler.along(ends, fraction * ruler.lineDistance(ends));
  return { lat, lon };
}

/** Returns the point at `offsetM`, which is clamped to the line. */
export function getPointAtOffset(line: RouteLine, offsetM: number): Coordinate {
  return interpolateSegment(line, line.segments[findSegmentIndex(line, offsetM)]!, offsetM);
}

/** Returns the bearing of the chord from `fromM` to `toM`, which ignores small wiggles. */
export function getChordBearingDeg(line: RouteLine, fromM: number, toM: number): number {
  const isEmpty = Math.min(toM, line.lengthM) <= Math.max(fromM, 0);
  if (isEmpty) return line.segments[findSegmentIndex(line, fromM)]!.bearingDeg;
  return getBearingDeg(getPointAtOffset(line, fromM), getPointAtOffset(line, toM));
}

/** Returns the points of the line from `fromM` to `toM`. */
export function sliceLine(line: RouteLine, fromM: number, toM: number): Coordinate[] {
  const innerPoints = line.points.filter(
    (_, index) => line.offsetsM[index]! > fromM && line.offsetsM[index]! < toM,
  );
  return [getPointAtOffset(line, fromM), ...innerPoints, getPointAtOffset(line, toM)];
}

function projectOntoSegment(
  line: RouteLine,
  segment: Segment,
  coordinate: Coordinate,
  fromM = 0,
  toM = line.lengthM,
): LineProjection {
  const position = toPosition(coordinate);
  const { t } = line.ruler.pointOnLine([segment.start, segment.end].map(toPosition), position);
  const nearestM = segment.offsetM + t * segment.lengthM;
  const offsetM = clampToSegment(segment, clamp(nearestM, fromM, toM));
  const point = interpolateSegment(line, segment, offsetM);
  const distanceM = line.ruler.distance(position, toPosition(point));
  return { point, offsetM, distanceM, bearingDeg: segment.bearingDeg };
}

/** Returns one projection of `coordinate` for each segment from `fromM` to `toM`. */
export function projectOntoSegments(
  line: RouteLine,
  coordinate: Coordinate,
  fromM: number,
  toM: number,
): LineProjection[] {
  return line.segments
    .slice(findSegmentIndex(line, fromM), findSegmentIndex(line, toM) + 1)
    .map((segment) => projectOntoSegment(line, segment, coordinate, fromM, toM));
}

function selectNearest(projections: LineProjection[]): LineProjection {
  return projections.reduce((nearest, projection) =>
    projection.distanceM < nearest.distanceM ? projection : nearest,
  );
}

/** Returns the nearest point to `coordinate` on the part of the line from `fromM` to `toM`. */
export function projectOntoRange(
  line: RouteLine,
  coordinate: Coordinate,
  fromM: number,
  toM: number,
): LineProjection {
  return selectNearest(projectOntoSegments(line, coordinate, fromM, toM));
}

/** Returns the nearest point from `fromM` on that is within `radiusM` of `coordinate`, or null. */
export function projectWithinRadius(
  line: RouteLine,
  coordinate: Coordinate,
  radiusM: number,
  fromM: number,
): LineProjection | null {
  const firstIndex = findSegmentIndex(line, fromM);
  const projections = line.segmentIndex
    .search(...line.ruler.bufferPoint(toPosition(coordinate), radiusM))
    .filter((index) => index >= firstIndex)
    // Of two equally near points, as on an out-and-back route, the earlier one is chosen.
    .sort((first, second) => first - second)
    .map((index) => projectOntoSegment(line, line.segments[index]!, coordinate, fromM))
    .filter(({ distanceM }) => distanceM <= radiusM);
  return projections.length > 0 ? selectNearest(projections) : null;
}

/** Returns the nearest point to `coordinate` on the line from `fromM` on, by the spatial index. */
export function projectOntoLine(
  line: RouteLine,
  coordinate: Coordinate,
  fromM = 0,
): LineProjection {
  const firstIndex = findSegmentIndex(line, fromM);
  const isInRange = (index: number): boolean => index >= firstIndex;
  // The segment with the nearest bounding box gives an upper bound for the search radius.
  const [index] = line.segmentIndex.neighbors(
    coordinate.lon,
    coordinate.lat,
    1,
    Infinity,
    isInRange,
  );
  const bound = projectOntoSegment(line, line.segments[index!]!, coordinate, fromM);
  return projectWithinRadius(line, coordinate, bound.distanceM, fromM) ?? bound;
}

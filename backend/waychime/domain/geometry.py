"""Plane geometry for distances of a walk. Points are (lon, lat); positions are metres."""

import math
from bisect import bisect_right
from collections.abc import Iterable, Sequence
from itertools import pairwise

Point = tuple[float, float]
Position = tuple[float, float]

# The mean radius, which the app's Turf uses too, so that both measure the same offsets.
EARTH_RADIUS_M = 6_371_008.8
METRES_PER_DEGREE = math.radians(EARTH_RADIUS_M)
_RADIANS_PER_HALF_DEGREE = math.pi / 360


class Projection:
    """An equirectangular projection to metres east and north of `origin`."""

    def __init__(self, origin: Point) -> None:
        self.origin = origin
        self.metres_per_lon_degree = METRES_PER_DEGREE * math.cos(math.radians(origin[1]))

    def to_positions(self, points: Iterable[Point]) -> list[Position]:
        (origin_lon, origin_lat), lon_scale = self.origin, self.metres_per_lon_degree
        return [
            ((lon - origin_lon) * lon_scale, (lat - origin_lat) * METRES_PER_DEGREE)
            for lon, lat in points
        ]

    def to_point(self, position: Position) -> Point:
        return (
            self.origin[0] + position[0] / self.metres_per_lon_degree,
            self.origin[1] + position[1] / METRES_PER_DEGREE,
        )


def measure_displacement(start: Point, end: Point) -> Position:
    lon_scale = METRES_PER_DEGREE * math.cos((start[1] + end[1]) * _RADIANS_PER_HALF_DEGREE)
    return (end[0] - start[0]) * lon_scale, (end[1] - start[1]) * METRES_PER_DEGREE


def measure_distance(start: Point, end: Point) -> float:
    return math.hypot(*measure_displacement(start, end))


def measure_bearing(start: Point, end: Point) -> float:
    return math.degrees(math.atan2(*measure_displacement(start, end))) % 360


def measure_turn(from_bearing_deg: float, to_bearing_deg: float) -> float:
    """Return the turn in [-180, 180) degrees; positive is to the right."""
    return (to_bearing_deg - from_bearing_deg + 180) % 360 - 180


def measure_offsets(points: Sequence[Point]) -> list[float]:
    """Return each point's distance along the line."""
    offsets_m = [0.0]
    offset_m = 0.0
    # This is measure_distance() inlined: it runs for every point of every route.
    for (lon, lat), (next_lon, next_lat) in pairwise(points):
        east_deg = (next_lon - lon) * math.cos((lat + next_lat) * _RADIANS_PER_HALF_DEGREE)
        offset_m += math.hypot(east_deg, next_lat - lat) * METRES_PER_DEGREE
        offsets_m.append(offset_m)
    return offsets_m


def interpolate_point(start: Point, end: Point, fraction: float) -> Point:
    return start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction


class Line:
    """A polyline of at least two points, addressed by offset in metres."""

    def __init__(self, points: Sequence[Point]) -> None:
        self.points = points
        self.offsets_m = measure_offsets(points)
        self.length_m = self.offsets_m[-1]

    def get_point(self, offset_m: float) -> Point:
        """Return the point at offset_m, which is clamped to the line."""
        if offset_m <= 0:
            return self.points[0]
        if offset_m >= self.length_m:
            return self.points[-1]
        index = bisect_right(self.offsets_m, offset_m)
        start_m, end_m = self.offsets_m[index - 1], self.offsets_m[index]
        fraction = (offset_m - start_m) / (end_m - start_m)
        return interpolate_point(self.points[index - 1], self.points[index], fraction)

    def get_bearing(self, start_m: float, end_m: float) -> float:
        return measure_bearing(self.get_point(start_m), self.get_point(end_m))

    def get_points_between(self, start_m: float, end_m: float) -> list[Point]:
        inner_points = [
            point
            for point, offset_m in zip(self.points, self.offsets_m, strict=True)
            if start_m < offset_m < end_m
        ]
        return [self.get_point(start_m), *inner_points, self.get_point(end_m)]

    def locate_point(self, point: Point) -> tuple[float, float]:
        """Return (distance_m, offset_m) of the line's nearest point to `point`."""
        nearest = (math.inf, 0.0)
        segments = pairwise(Projection(point).to_positions(self.points))
        for ((x, y), (end_x, end_y)), (start_m, end_m) in zip(
            segments, pairwise(self.offsets_m), strict=True
        ):
            east, north = end_x - x, end_y - y
            squared_length = east * east + north * north
            fraction = -(x * east + y * north) / squared_length if squared_length else 0.0
            fraction = min(max(fraction, 0.0), 1.0)
            distance_m = math.hypot(x + east * fraction, y + north * fraction)
            nearest = min(nearest, (distance_m, start_m + (end_m - start_m) * fraction))
        return nearest

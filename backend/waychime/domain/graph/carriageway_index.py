"""Spatial queries against the roads and tracks of one block."""

import math
from collections import Counter
from collections.abc import Iterator
from itertools import pairwise
from typing import NamedTuple

import shapely

from waychime.domain.geometry import Line, Position, Projection, measure_bearing, measure_turn
from waychime.domain.graph.model import Carriageway, UnjoinedCrossing
from waychime.domain.graph.passages import is_street
from waychime.domain.graph.ways import Node, Way

SAMPLE_SPACING_M = 8
MAX_PARALLEL_ANGLE_DEG = 25
# The fraction of a path that must run along one street to take its name.
MIN_PARALLEL_FRACTION = 0.7
# Two streets whose distances differ by less than this are equally plausible.
AMBIGUOUS_DISTANCE_M = 2
# A sidewalk continues this far past the end of a road segment, as on the outside of a bend.
MAX_OVERHANG_M = 3
# A tram line in the street weaves over the centre line at a smaller angle without being crossed.
MIN_CENTER_LINE_CROSSING_ANGLE_DEG = 30


class Segment(NamedTuple):
    way: Way
    carriageway: Carriageway
    node_ids: tuple[int, int]
    start: Position
    end: Position
    bearing_deg: float


class ParallelStreet(NamedTuple):
    name: str | None
    # For each sample along the path, the segment that it lies beside.
    segments: list[Segment]


class CarriagewayIndex:
    def __init__(self, ways: list[Way], projection: Projection) -> None:
        self._projection = projection
        self._segments = []
        for way in ways:
            if carriageway := way.profile.carriageway:
                for start, end in pairwise(way.nodes):
                    if start.point != end.point:
                        first, last = projection.to_positions((start.point, end.point))
                        bearing_deg = measure_bearing(start.point, end.point)
                        self._segments.append(
                            Segment(way, carriageway, (start.id, end.id), first, last, bearing_deg)
                        )
        self._tree = shapely.STRtree(
            [shapely.LineString((segment.start, segment.end)) for segment in self._segments]
        )

    def find_parallel_street(
        self, line: Line, level: int, max_distance_m: float
    ) -> ParallelStreet | None:
        """Return the street that most of `line` runs along, if it is unambiguous."""
        shape = shapely.LineString(self._projection.to_positions(line.points))
        indexes = self._tree.query(shape, predicate="dwithin", distance=max_distance_m)
        candidates = [
            segment
            for segment in map(self._segments.__getitem__, indexes)
            if segment.way.profile.level == level and is_street(segment.carriageway)
        ]
        sample_count = math.ceil(line.length_m / SAMPLE_SPACING_M)
        matches = []
        for index in range(sample_count if candidates else 0):
            start_m, middle_m, end_m = (
                line.length_m * (index + fraction) / sample_count for fraction in (0, 0.5, 1)
            )
            [position] = self._projection.to_positions([line.get_point(middle_m)])
            bearing_deg = line.get_bearing(start_m, end_m)
            if match := _match_segment(position, bearing_deg, candidates, max_distance_m):
                matches.append(match)
        for name, count in Counter(match.carriageway.name for match in matches).most_common(1):
            if count >= MIN_PARALLEL_FRACTION * sample_count:
                return ParallelStreet(name, matches)
        return None

    def find_unjoined_crossings(
        self, way: Way, nodes: tuple[Node, ...], line: Line
    ) -> Iterator[UnjoinedCrossing]:
        """Yield the carriageways that intersect `nodes`, a part of `way`, between its nodes."""
        # Tunnels that share a layer but no node are separate tubes.
        if way.profile.level < 0:
            return
        shape = shapely.LineString(self._projection.to_positions(line.points))
        node_ids = {node.id for node in nodes}
        for index in self._tree.query(shape, predicate="intersects"):
            segment = self._segments[index]
            if segment.way.profile.level != way.profile.level or node_ids & {*segment.node_ids}:
                continue
            intersection = shape.intersection(self._tree.geometries[index])
            for x, y in shapely.get_coordinates(intersection).tolist():
                _, offset_m = line.locate_point(self._projection.to_point((x, y)))
                bearing_deg = line.get_bearing(offset_m - 1, offset_m + 1)
                angle_deg = _measure_axis_angle(bearing_deg, segment.bearing_deg)
                if not way.profile.carriageway or angle_deg >= MIN_CENTER_LINE_CROSSING_ANGLE_DEG:
                    yield UnjoinedCrossing(offset_m, segment.carriageway)


def _match_segment(
    position: Position, bearing_deg: float, candidates: list[Segment], max_distance_m: float
) -> Segment | None:
    """Return the nearest parallel segment that is adjacent to `position`."""
    adjacent = []
    for segment in candidates:
        if _measure_axis_angle(bearing_deg, segment.bearing_deg) > MAX_PARALLEL_ANGLE_DEG:
            continue
        east, north = segment.end[0] - segment.start[0], segment.end[1] - segment.start[1]
        x, y = position[0] - segment.start[0], position[1] - segment.start[1]
        length_m = math.hypot(east, north)
        along_m, across_m = (x * east + y * north) / length_m, abs(x * north - y * east) / length_m
        overhang_m = max(-along_m, along_m - length_m, 0)
        if across_m <= max_distance_m and overhang_m <= MAX_OVERHANG_M:
            adjacent.append((across_m + overhang_m, segment))
    if not adjacent:
        return None
    nearest_m, nearest = min(adjacent, key=lambda candidate: candidate[0])
    is_ambiguous = any(
        distance_m - nearest_m < AMBIGUOUS_DISTANCE_M
        and segment.carriageway.name not in (None, nearest.carriageway.name)
        for distance_m, segment in adjacent
    )
    return None if is_ambiguous else nearest


def _measure_axis_angle(first_bearing_deg: float, second_bearing_deg: float) -> float:
    """Return the angle between two undirected lines, 0 to 90 degrees."""
    turn_deg = abs(measure_turn(first_bearing_deg, second_bearing_deg))
    return min(turn_deg, 180 - turn_deg)

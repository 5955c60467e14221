"""A route as one line, with the edges and junctions along it."""

from bisect import bisect_left, bisect_right
from collections import defaultdict
from itertools import pairwise
from typing import NamedTuple

from msgspec import Struct

from waychime.domain.geometry import Line, Point
from waychime.domain.graph.model import Edge
from waychime.domain.graph.passages import DirectedEdge, Passage, is_street

# An end this close to a junction is at the junction.
MIN_END_SECTION_LENGTH_M = 0.5


class Section(Struct, frozen=True):
    """The part of the route that lies on one edge."""

    edge: Edge
    is_forward: bool
    start_m: float
    end_m: float
    # The offset on the edge at which the section starts.
    edge_start_m: float

    def measure_overlap(self, start_m: float, end_m: float) -> float:
        return min(self.end_m, end_m) - max(self.start_m, start_m)

    def to_route_offset(self, edge_offset_m: float) -> float:
        """The result lies outside the section if the route omits that part of the edge."""
        distance_m = edge_offset_m - self.edge_start_m
        return self.start_m + (distance_m if self.is_forward else -distance_m)


class RouteJunction(NamedTuple):
    offset_m: float
    passage: Passage


class Route:
    def __init__(
        self, path: list[DirectedEdge], start_offset_m: float, end_offset_m: float
    ) -> None:
        """The offsets locate the route's ends on the first and the last edge of `path`."""
        parts = _list_parts(path, start_offset_m, end_offset_m)
        self.sections: list[Section] = []
        points: list[Point] = []
        offset_m = 0.0
        for part in parts:
            end_m = offset_m + part.length_m
            self.sections.append(Section(*part.directed, offset_m, end_m, part.from_m))
            points[-1:] = _get_points(part)
            offset_m = end_m
        self.line = Line(points)
        self.junctions = [
            RouteJunction(section.end_m, Passage(before.directed, after.directed))
            for section, (before, after) in zip(self.sections, pairwise(parts), strict=False)
        ]
        self._junction_offsets_m = [junction.offset_m for junction in self.junctions]

    def get_section(self, offset_m: float) -> Section:
        return self.sections[bisect_right(self._junction_offsets_m, offset_m)]

    def find_junctions(self, start_m: float, end_m: float) -> list[RouteJunction]:
        offsets_m = self._junction_offsets_m
        return self.junctions[bisect_left(offsets_m, start_m) : bisect_right(offsets_m, end_m)]

    def find_sections(self, start_m: float, end_m: float) -> list[Section]:
        """Return at least the section at start_m."""
        first = bisect_right(self._junction_offsets_m, start_m)
        last = bisect_left(self._junction_offsets_m, end_m)
        return self.sections[first : max(first, last) + 1]

    def get_main_name(self, start_m: float, end_m: float) -> str | None:
        """Return the name that covers most of the named length between the offsets."""
        lengths_m: dict[str | None, float] = defaultdict(float)
        for section in self.find_sections(start_m, end_m):
            if section.edge.name:
                lengths_m[section.edge.name] += section.measure_overlap(start_m, end_m)
        return max(lengths_m, key=lengths_m.__getitem__, default=None)


class _Part(Struct):
    """The offsets on an edge between which the route uses it."""

    directed: DirectedEdge
    from_m: float
    to_m: float

    @property
    def length_m(self) -> float:
        return abs(self.to_m - self.from_m)


def _list_parts(
    path: list[DirectedEdge], start_offset_m: float, end_offset_m: float
) -> list[_Part]:
    parts = [
        _Part(item, 0, item.edge.length_m)
        if item.is_forward
        else _Part(item, item.edge.length_m, 0)
        for item in path
    ]
    parts[0].from_m, parts[-1].to_m = start_offset_m, end_offset_m
    for index in (0, -1):
        if len(parts) > 1 and parts[index].length_m < MIN_END_SECTION_LENGTH_M:
            del parts[index]
    _stop_at_kerb(parts)
    return parts


def _stop_at_kerb(parts: list[_Part]) -> None:
    """Shorten a route that would end where its path meets a street: in the middle of traffic."""
    last = parts[-1]
    street = last.directed.edge.carriageway
    if street and is_street(street):
        has_just_joined = len(parts) > 1 and not is_street(parts[-2].directed.edge.carriageway)
        if not has_just_joined or last.length_m > street.width_m / 2:
            return
        parts.pop()
        last = parts[-1]
    carriageways = (arm.carriageway for arm in last.directed.end.arms)
    setback_m = max(
        (item.width_m / 2 for item in carriageways if item and is_street(item)), default=0
    )
    edge, is_forward = last.directed
    if is_forward:
        last.to_m = max(min(last.to_m, edge.length_m - setback_m), last.from_m)
    else:
        last.to_m = min(max(last.to_m, setback_m), last.from_m)


def _get_points(part: _Part) -> list[Point]:
    edge, is_forward = part.directed
    if part.length_m == edge.length_m:
        points = list(edge.points)
    else:
        points = Line(edge.points).get_points_between(*sorted((part.from_m, part.to_m)))
    return points if is_forward else points[::-1]

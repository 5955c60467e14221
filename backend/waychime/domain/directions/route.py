"""A route as one line, with the edges and junctions along it."""

from bisect import bisect_left, bisect_right
from collections import defaultdict
from itertools import pairwise
from typing import NamedTuple

from msgspec import Struct

from waychime.domain.directions.edge_parts import EdgePart
from waychime.domain.geometry import Line, Point
from waychime.domain.graph.model import Edge
from waychime.domain.graph.passages import Passage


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
    def __init__(self, parts: list[EdgePart]) -> None:
        self.sections: list[Section] = []
        points: list[Point] = []
        offset_m = 0.0
        for part in parts:
            end_m = offset_m + part.length_m
            self.sections.append(Section(*part.directed, offset_m, end_m, part.from_m))
            points[-1:] = part.list_points()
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

"""Finds the road intersections beside an edge."""

from collections.abc import Iterator
from typing import NamedTuple

import shapely

from waychime.domain.geometry import Line, Point, Projection
from waychime.domain.graph.model import NearbyIntersection
from waychime.domain.graph.network import Network
from waychime.domain.graph.passages import is_street

MAX_INTERSECTION_DISTANCE_M = 25
MIN_INTERSECTION_ARM_COUNT = 3


class _RoadIntersection(NamedTuple):
    point: Point
    levels: set[int]
    street_names: tuple[str, ...]


class IntersectionIndex:
    def __init__(self, network: Network, projection: Projection) -> None:
        self._projection = projection
        self._intersections = []
        for links in network.links.values():
            streets = [
                link.way.profile for link in links if is_street(link.way.profile.carriageway)
            ]
            names = {street.name for street in streets}
            # Where all arms have one name, the street only divides into two carriageways.
            if len(streets) >= MIN_INTERSECTION_ARM_COUNT and (len(names) > 1 or None in names):
                levels = {street.level for street in streets}
                street_names = tuple(sorted(filter(None, names)))
                self._intersections.append(
                    _RoadIntersection(links[0].start.point, levels, street_names)
                )
        positions = projection.to_positions(item.point for item in self._intersections)
        self._tree = shapely.STRtree([shapely.Point(position) for position in positions])

    def find_nearby(self, line: Line, level: int) -> Iterator[NearbyIntersection]:
        shape = shapely.LineString(self._projection.to_positions(line.points))
        for index in self._tree.query(shape, "dwithin", distance=MAX_INTERSECTION_DISTANCE_M):
            point, levels, street_names = self._intersections[index]
            if level in levels:
                distance_m, offset_m = line.locate_point(point)
                yield NearbyIntersection(point, offset_m, distance_m, street_names)

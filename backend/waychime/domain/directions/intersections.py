"""Finds the road intersections that a route passes without crossing."""

from typing import NamedTuple

from waychime.domain.directions.crossings import RouteCrossing, find_overlapping_crossings
from waychime.domain.directions.route import Route
from waychime.domain.geometry import Point

# Within this distance along the route, one notice covers an intersection's other nodes too.
MIN_SPACING_M = 30


class RouteIntersection(NamedTuple):
    offset_m: float
    point: Point
    street_name: str | None


def find_intersections(route: Route, crossings: list[RouteCrossing]) -> list[RouteIntersection]:
    nearest: dict[Point, tuple[float, float, tuple[str, ...]]] = {}
    for section in route.sections:
        for item in section.edge.intersections:
            if item.point not in nearest or item.distance_m < nearest[item.point][0]:
                offset_m = section.to_route_offset(item.offset_m)
                if -1 <= offset_m <= route.line.length_m + 1:
                    nearest[item.point] = item.distance_m, offset_m, item.street_names

    intersections: list[RouteIntersection] = []
    for point, (_, offset_m, street_names) in sorted(nearest.items(), key=lambda item: item[1][1]):
        if intersections and offset_m - intersections[-1].offset_m < MIN_SPACING_M:
            continue
        if not find_overlapping_crossings(
            crossings, offset_m - MIN_SPACING_M, offset_m + MIN_SPACING_M
        ):
            followed_name = route.get_main_name(offset_m - MIN_SPACING_M, offset_m)
            name = next((name for name in street_names if name != followed_name), None)
            intersections.append(RouteIntersection(offset_m, point, name))
    return intersections

"""Turns a route into directions: crossings, then turns, then the legs between them."""

from itertools import groupby

import numpy as np
import polyline

from waychime.domain.directions.actions import Action, list_actions
from waychime.domain.directions.crossings import (
    RouteCrossing,
    find_crossings,
    get_second_stage_direction,
)
from waychime.domain.directions.intersections import find_intersections
from waychime.domain.directions.legs import describe_leg
from waychime.domain.directions.model import Crossing, Directions, Intersection, Step
from waychime.domain.directions.route import Route
from waychime.domain.geometry import Line

POLYLINE_PRECISION = 5
COORDINATE_PRECISION = 6


class _EncodedLine:
    """The line as the client decodes it. Rounding its points changes the offsets along it."""

    def __init__(self, line: Line) -> None:
        scale = 10**POLYLINE_PRECISION
        points = (np.round(np.array(line.points) * scale) / scale).tolist()
        self._rounded = Line(points)
        self._exact_offsets_m = np.array(line.offsets_m)
        self._rounded_offsets_m = np.array(self._rounded.offsets_m)
        distinct_points = [point for point, _ in groupby(points)]
        self.polyline: str = polyline.encode(
            distinct_points if len(distinct_points) > 1 else distinct_points * 2,
            POLYLINE_PRECISION,
            geojson=True,
        )

    def convert_offset(self, exact_offset_m: float) -> float:
        offset_m = np.interp(exact_offset_m, self._exact_offsets_m, self._rounded_offsets_m)
        return round(float(offset_m), 1)

    def get_lat_lon(self, offset_m: float) -> tuple[float, float]:
        lon, lat = self._rounded.get_point(offset_m)
        return round(lat, COORDINATE_PRECISION), round(lon, COORDINATE_PRECISION)


def describe_route(route: Route) -> Directions:
    encoded = _EncodedLine(route.line)
    crossings = find_crossings(route)
    steps = _build_steps(route, list_actions(route, crossings), encoded)
    return Directions(
        polyline=encoded.polyline,
        distance_m=steps[-1].offset_m,
        steps=steps,
        crossings=[_build_crossing(route, crossing, encoded) for crossing in crossings],
        intersections=[
            Intersection(lat, lon, encoded.convert_offset(offset_m), street_name)
            for offset_m, (lon, lat), street_name in find_intersections(route, crossings)
        ],
    )


def _build_steps(route: Route, actions: list[Action], encoded: _EncodedLine) -> list[Step]:
    offsets_m = [encoded.convert_offset(action.offset_m) for action in actions]
    end_offsets_m = [*offsets_m[1:], offsets_m[-1]]
    steps = []
    for index, action in enumerate(actions):
        lat, lon = encoded.get_lat_lon(offsets_m[index])
        leg = describe_leg(route, actions, index)
        steps.append(
            Step(
                index=index,
                maneuver=action.maneuver,
                lat=lat,
                lon=lon,
                offset_m=offsets_m[index],
                distance_m=round(end_offsets_m[index] - offsets_m[index], 1),
                bearing_deg=round(action.bearing_deg) % 360,
                street_name=leg.street_name,
                next_street_name=leg.next_street_name,
                path_type=leg.path_type,
                follows_center_line=leg.follows_center_line,
                fork_branch=action.fork_branch,
                stairs_direction=action.stairs_direction,
            )
        )
    return steps


def _build_crossing(route: Route, crossing: RouteCrossing, encoded: _EncodedLine) -> Crossing:
    offset_m = encoded.convert_offset(crossing.near_m)
    lat, lon = encoded.get_lat_lon(offset_m)
    facilities = crossing.facilities
    return Crossing(
        lat=lat,
        lon=lon,
        offset_m=offset_m,
        length_m=round(encoded.convert_offset(crossing.far_m) - offset_m, 1),
        street_name=crossing.carriageway.name,
        kind=crossing.carriageway.kind,
        control_type=facilities.control_type,
        has_acoustic_signal=facilities.has_acoustic_signal,
        has_tactile_paving=facilities.has_tactile_paving,
        has_island=facilities.has_island,
        has_tracks=crossing.has_tracks or None,
        second_stage_direction=get_second_stage_direction(route, crossing),
        only_on_side=crossing.only_on_side,
    )

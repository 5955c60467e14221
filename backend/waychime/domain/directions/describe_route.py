"""Turns a route into directions: crossings, then turns, then the legs between them."""

from waychime.domain.directions.actions import Action, list_actions
from waychime.domain.directions.crossings import (
    RouteCrossing,
    find_crossings,
    get_second_stage_direction,
)
from waychime.domain.directions.encoded_line import EncodedLine
from waychime.domain.directions.intersections import find_intersections
from waychime.domain.directions.legs import describe_legs
from waychime.domain.directions.model import Crossing, Directions, Intersection, Step
from waychime.domain.directions.route import Route


def describe_route(route: Route) -> Directions:
    encoded = EncodedLine(route.line)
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


def _build_steps(route: Route, actions: list[Action], encoded: EncodedLine) -> list[Step]:
    offsets_m = [encoded.convert_offset(action.offset_m) for action in actions]
    end_offsets_m = [*offsets_m[1:], offsets_m[-1]]
    steps = []
    for index, (action, leg) in enumerate(zip(actions, describe_legs(route, actions), strict=True)):
        lat, lon = encoded.get_lat_lon(offsets_m[index])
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


def _build_crossing(route: Route, crossing: RouteCrossing, encoded: EncodedLine) -> Crossing:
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

"""Derives the street name and path type of the leg after each action."""

from collections import defaultdict
from typing import NamedTuple

from waychime.domain.directions.actions import Action
from waychime.domain.directions.model import Maneuver
from waychime.domain.directions.route import Route
from waychime.domain.graph.model import PathType, TrafficClass

# A leg is described by its beginning, which is what the walker has to find.
DESCRIBED_LENGTH_M = 40
MIN_NAMED_FRACTION = 0.4


class Leg(NamedTuple):
    street_name: str | None = None
    next_street_name: str | None = None
    path_type: PathType | None = None
    follows_center_line: bool = False


def describe_leg(route: Route, actions: list[Action], index: int) -> Leg:
    action = actions[index]
    if action.maneuver is Maneuver.ARRIVE:
        return Leg()
    # Past a crossing, the walker is still following the same street.
    end_m = next(later.offset_m for later in actions[index + 1 :] if not later.crossing)
    if action.crossing:
        onward = _describe_span(route, action.crossing.far_m, end_m)
        name = action.crossing.carriageway.name
        return Leg(name, onward.street_name, PathType.CROSSING, onward.follows_center_line)
    leg = _describe_span(route, action.offset_m, end_m)
    next_name = None if leg.street_name else _find_next_name(route, actions, index)
    path_type = action.path_type or leg.path_type
    return Leg(leg.street_name, next_name, path_type, leg.follows_center_line)


def _describe_span(route: Route, start_m: float, end_m: float) -> Leg:
    end_m = min(end_m, start_m + DESCRIBED_LENGTH_M)
    sections = route.find_sections(start_m, end_m)
    parts = [(section, section.measure_overlap(start_m, end_m)) for section in sections]
    paths = [part for part in parts if part[0].edge.path_type is not PathType.CROSSING]
    named = [part for part in paths if part[0].edge.name]
    if sum(length_m for _, length_m in named) < MIN_NAMED_FRACTION * sum(
        length_m for _, length_m in paths
    ):
        named, paths = [], [part for part in paths if not part[0].edge.name]

    lengths_m: dict[tuple[str | None, PathType, bool], float] = defaultdict(float)
    for section, length_m in named or paths or parts:
        edge = section.edge
        is_center_line = bool(
            edge.carriageway and edge.carriageway.traffic_class is not TrafficClass.DRIVEWAY
        )
        lengths_m[edge.name, edge.path_type, is_center_line] += length_m
    name, path_type, is_center_line = max(lengths_m, key=lengths_m.__getitem__)
    return Leg(name, None, path_type, is_center_line)


def _find_next_name(route: Route, actions: list[Action], index: int) -> str | None:
    """Return the next street that the route follows or crosses."""
    start_m = actions[index].offset_m
    crossed_m, crossed_name = next(
        (
            (later.offset_m, later.crossing.carriageway.name)
            for later in actions[index + 1 :]
            if later.crossing and later.crossing.carriageway.name
        ),
        (route.line.length_m, None),
    )
    names = (section.edge.name for section in route.find_sections(start_m, crossed_m))
    return next(filter(None, names), crossed_name)

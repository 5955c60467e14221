"""Derives the street name and path type of the leg after each action."""

from collections import defaultdict
from typing import NamedTuple

from waychime.domain.directions.actions import Action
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


def describe_legs(route: Route, actions: list[Action]) -> list[Leg]:
    """Return one leg for each action. The last action is the arrival."""
    legs = [Leg()]
    end_m = crossed_m = route.line.length_m
    crossed_name = None
    # In reverse, because a leg depends on the next turn and the next named crossing.
    for action in reversed(actions[:-1]):
        if action.crossing:
            # Past a crossing the walker follows the same street, so end_m stays.
            onward = _describe_span(route, action.crossing.far_m, end_m)
            name = action.crossing.carriageway.name
            legs.append(
                Leg(name, onward.street_name, PathType.CROSSING, onward.follows_center_line)
            )
            if name:
                crossed_m, crossed_name = action.offset_m, name
            continue
        name, _, path_type, follows_center_line = _describe_span(route, action.offset_m, end_m)
        next_name = (
            None if name else _find_first_name(route, action.offset_m, crossed_m) or crossed_name
        )
        legs.append(Leg(name, next_name, action.path_type or path_type, follows_center_line))
        end_m = action.offset_m
    return legs[::-1]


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


def _find_first_name(route: Route, start_m: float, end_m: float) -> str | None:
    names = (section.edge.name for section in route.find_sections(start_m, end_m))
    return next(filter(None, names), None)

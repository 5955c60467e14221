"""Decides which corners and forks of a route are decisions."""

from bisect import bisect_left
from collections.abc import Iterator
from operator import attrgetter
from typing import NamedTuple

from waychime.domain.directions.alternatives import (
    find_fork_branch,
    has_competing_arm,
    leaves_street,
    list_alternatives,
)
from waychime.domain.directions.corners import Corner, find_corners
from waychime.domain.directions.crossings import RouteCrossing, find_overlapping_crossings
from waychime.domain.directions.model import ForkBranch, Maneuver
from waychime.domain.directions.route import Route
from waychime.domain.graph.angles import (
    BEARING_DISTANCE_M,
    MAX_SHARP_ANGLE_DEG,
    MAX_SLIGHT_ANGLE_DEG,
    MAX_STRAIGHT_ANGLE_DEG,
    MAX_TURN_ANGLE_DEG,
)
from waychime.domain.graph.model import PathType

# A junction this close to a corner belongs to it.
JUNCTION_DISTANCE_M = 5
# A corner this close to a kerb aims the walker at the crossing, or leads away from it.
KERB_DISTANCE_M = 6
MIN_KERB_TURN_ANGLE_DEG = 30
NAME_DISTANCE_M = 20
# Flights that are joined by a shorter landing are one staircase.
MAX_LANDING_LENGTH_M = 10
# A link this short between a sidewalk and its road's centre line exists only on the map.
MAX_CENTER_LINE_LINK_M = 15


class Turn(NamedTuple):
    offset_m: float
    turn_deg: float
    exit_bearing_deg: float
    fork_branch: ForkBranch | None = None

    @property
    def maneuver(self) -> Maneuver:
        angle_deg, is_right = round(abs(self.turn_deg)), self.turn_deg > 0
        if angle_deg <= MAX_STRAIGHT_ANGLE_DEG:
            return Maneuver.STRAIGHT
        if angle_deg <= MAX_SLIGHT_ANGLE_DEG:
            return Maneuver.SLIGHT_RIGHT if is_right else Maneuver.SLIGHT_LEFT
        if angle_deg <= MAX_TURN_ANGLE_DEG:
            return Maneuver.RIGHT if is_right else Maneuver.LEFT
        if angle_deg <= MAX_SHARP_ANGLE_DEG:
            return Maneuver.SHARP_RIGHT if is_right else Maneuver.SHARP_LEFT
        return Maneuver.U_TURN


def find_turns(route: Route, crossings: list[RouteCrossing]) -> list[Turn]:
    all_corners = find_corners(route.line)
    turns = [
        turn
        for corner in _drop_center_line_links(route, all_corners, crossings)
        if (turn := _decide_turn(route, corner, crossings))
    ]
    turns += _find_straight_decisions(route, all_corners, crossings)
    return sorted(turns, key=lambda turn: turn.offset_m)


def _drop_center_line_links(
    route: Route, corners: list[Corner], crossings: list[RouteCrossing]
) -> Iterator[Corner]:
    """Where a mapped sidewalk begins or ends, the real one runs straight on."""
    index = 0
    while index < len(corners):
        pair = corners[index : index + 2]
        if len(pair) == 2 and _is_center_line_link(route, pair[0], pair[1], crossings):
            index += 2
        else:
            yield corners[index]
            index += 1


def _is_center_line_link(
    route: Route, first: Corner, second: Corner, crossings: list[RouteCrossing]
) -> bool:
    if (
        second.start_m - first.end_m > MAX_CENTER_LINE_LINK_M
        or abs(first.turn_deg + second.turn_deg) > MIN_KERB_TURN_ANGLE_DEG
    ):
        return False
    before = route.get_section(first.start_m - BEARING_DISTANCE_M).edge
    after = route.get_section(second.end_m + BEARING_DISTANCE_M).edge
    is_link = {before.path_type, after.path_type} == {PathType.SIDEWALK, PathType.ROAD}
    names = {before.name, after.name} - {None}
    # To cross the street that they follow, the walker does have to turn.
    changes_side = any(
        crossing.carriageway.name in (before.name, after.name)
        for crossing in find_overlapping_crossings(crossings, first.start_m, second.end_m)
    )
    return is_link and len(names) <= 1 and not changes_side


def _decide_turn(route: Route, corner: Corner, crossings: list[RouteCrossing]) -> Turn | None:
    start_m, end_m, angle_deg = corner.start_m, corner.end_m, abs(corner.turn_deg)
    junctions = route.find_junctions(start_m - JUNCTION_DISTANCE_M, end_m + JUNCTION_DISTANCE_M)
    choices = [junction for junction in junctions if list_alternatives(junction.passage)]
    nearest = min(choices, key=lambda item: abs(item.offset_m - corner.apex_m), default=None)
    is_at_nearest = nearest and start_m - 1 <= nearest.offset_m <= end_m + 1
    turn = Turn(
        nearest.offset_m if nearest and is_at_nearest else corner.apex_m,
        corner.turn_deg,
        corner.exit_bearing_deg,
    )

    is_slight = angle_deg <= MAX_SLIGHT_ANGLE_DEG
    is_at_kerb = bool(
        find_overlapping_crossings(crossings, start_m - KERB_DISTANCE_M, end_m + KERB_DISTANCE_M)
    )
    is_on_center_line = bool(nearest and nearest.passage.continues_along_street)
    if is_at_kerb and not is_on_center_line:
        return turn if angle_deg >= MIN_KERB_TURN_ANGLE_DEG else None
    if nearest and is_slight and (fork_branch := find_fork_branch(nearest.passage)):
        return turn._replace(fork_branch=fork_branch)

    is_on_square = _has_path_type(route, start_m - 1, end_m + 1, PathType.SQUARE)
    if not (choices if is_slight else junctions) and not is_on_square:
        return None
    name_before = route.get_main_name(start_m - NAME_DISTANCE_M, start_m)
    name_after = route.get_main_name(end_m, end_m + NAME_DISTANCE_M)
    keeps_name = name_before is not None and name_before == name_after
    # A bend on a landing is no decision, but the one that faces the first flight is.
    starts_stairs = _has_path_type(
        route, end_m, end_m + JUNCTION_DISTANCE_M, PathType.STAIRS
    ) and not _has_path_type(route, start_m - MAX_LANDING_LENGTH_M, start_m - 1, PathType.STAIRS)
    changes_street = bool(name_before and name_after) and not keeps_name
    is_decision = (
        any(has_competing_arm(passage, keeps_name) for _, passage in choices)
        or (is_on_square and angle_deg >= MIN_KERB_TURN_ANGLE_DEG)
        or (changes_street and (bool(choices) or not is_slight))
        or (not is_slight and (starts_stairs or (bool(choices) and not keeps_name)))
    )
    return turn if is_decision else None


def _has_path_type(route: Route, start_m: float, end_m: float, path_type: PathType) -> bool:
    return any(item.edge.path_type is path_type for item in route.find_sections(start_m, end_m))


def _find_straight_decisions(
    route: Route, corners: list[Corner], crossings: list[RouteCrossing]
) -> Iterator[Turn]:
    """Find the junctions at which the walker must choose to go straight on."""
    # Up to this offset, the departure or the previous decision covers the junctions.
    covered_m: float = JUNCTION_DISTANCE_M
    for offset_m, passage in route.junctions:
        start_m, end_m = offset_m - JUNCTION_DISTANCE_M, offset_m + JUNCTION_DISTANCE_M
        if (
            not passage.other_arms
            or offset_m <= covered_m
            or end_m >= route.line.length_m
            or _has_corner(corners, start_m, end_m)
        ):
            continue
        fork_branch = find_fork_branch(passage)
        if not fork_branch and not leaves_street(passage):
            continue
        # On a crosswalk, the other branches are the road and its other crosswalks.
        if passage.continues_along_street or not find_overlapping_crossings(
            crossings, start_m, end_m
        ):
            covered_m = end_m + BEARING_DISTANCE_M
            bearing_deg = route.line.get_bearing(offset_m, offset_m + BEARING_DISTANCE_M)
            yield Turn(offset_m, 0, bearing_deg, fork_branch)


def _has_corner(corners: list[Corner], start_m: float, end_m: float) -> bool:
    index = bisect_left(corners, start_m, key=attrgetter("end_m"))
    return index < len(corners) and corners[index].start_m <= end_m

"""Decides which corners and forks of a route are decisions."""

from collections.abc import Iterator
from typing import NamedTuple

from waychime.domain.directions.corners import (
    BEARING_DISTANCE_M,
    MAX_STRAIGHT_ANGLE_DEG,
    Corner,
    find_corners,
)
from waychime.domain.directions.crossings import RouteCrossing
from waychime.domain.directions.model import ForkBranch, Maneuver
from waychime.domain.directions.route import Route
from waychime.domain.graph.model import Arm, PathType, TrafficClass
from waychime.domain.graph.passages import Passage

MAX_SLIGHT_ANGLE_DEG = 45
MAX_TURN_ANGLE_DEG = 135
MAX_SHARP_ANGLE_DEG = 160

# A junction this close to a corner belongs to it.
JUNCTION_DISTANCE_M = 5
# A corner this close to a kerb aims the walker at the crossing, or leads away from it.
KERB_DISTANCE_M = 6
MIN_KERB_TURN_ANGLE_DEG = 30
NAME_DISTANCE_M = 20
# The route is the obvious way on if every other way bends by this much more.
OBVIOUS_MARGIN_DEG = 35
MAX_FORK_ANGLE_DEG = 50
MAX_FORK_SPREAD_DEG = 50
# A line this straight is not mistaken for a branch that leaves at OBVIOUS_MARGIN_DEG.
MAX_OBVIOUS_FORK_ANGLE_DEG = 10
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
    turns += _find_straight_forks(route, all_corners, crossings)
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
        and crossing.near_m <= second.end_m
        and first.start_m <= crossing.far_m
        for crossing in crossings
    )
    return is_link and len(names) <= 1 and not changes_side


def _decide_turn(route: Route, corner: Corner, crossings: list[RouteCrossing]) -> Turn | None:
    start_m, end_m, angle_deg = corner.start_m, corner.end_m, abs(corner.turn_deg)
    junctions = route.find_junctions(start_m - JUNCTION_DISTANCE_M, end_m + JUNCTION_DISTANCE_M)
    choices = [junction for junction in junctions if _list_alternatives(junction.passage)]
    nearest = min(choices, key=lambda item: abs(item.offset_m - corner.apex_m), default=None)
    is_at_nearest = nearest and start_m - 1 <= nearest.offset_m <= end_m + 1
    turn = Turn(
        nearest.offset_m if nearest and is_at_nearest else corner.apex_m,
        corner.turn_deg,
        corner.exit_bearing_deg,
    )

    is_slight = angle_deg <= MAX_SLIGHT_ANGLE_DEG
    is_at_kerb = any(
        crossing.near_m - KERB_DISTANCE_M <= end_m and start_m <= crossing.far_m + KERB_DISTANCE_M
        for crossing in crossings
    )
    is_on_center_line = bool(nearest and nearest.passage.continues_along_street)
    if is_at_kerb and not is_on_center_line:
        return turn if angle_deg >= MIN_KERB_TURN_ANGLE_DEG else None
    if nearest and is_slight and (fork_branch := _find_fork_branch(nearest.passage)):
        return turn._replace(fork_branch=fork_branch)

    nearby_types = {
        section.edge.path_type
        for section in route.find_sections(start_m - 1, end_m + JUNCTION_DISTANCE_M)
    }
    is_on_square = PathType.SQUARE in nearby_types
    if is_slight and not choices and not is_on_square:
        return None
    name_before = route.get_main_name(start_m - NAME_DISTANCE_M, start_m)
    name_after = route.get_main_name(end_m, end_m + NAME_DISTANCE_M)
    keeps_name = name_before is not None and name_before == name_after
    starts_stairs = PathType.STAIRS in nearby_types and len(nearby_types) > 1
    changes_street = bool(name_before and name_after) and not keeps_name
    has_rival = any(
        abs(passage.measure_turn_to(arm)) < abs(passage.turn_deg) + OBVIOUS_MARGIN_DEG
        and not (keeps_name and _is_minor(arm))
        for _, passage in choices
        for arm in _list_alternatives(passage)
    )
    is_decision = (
        has_rival
        or (is_on_square and angle_deg >= MIN_KERB_TURN_ANGLE_DEG)
        or (changes_street and (bool(choices) or not is_slight))
        or (not is_slight and (starts_stairs or (bool(choices) and not keeps_name)))
        or angle_deg > MAX_SHARP_ANGLE_DEG
    )
    return turn if is_decision else None


def _find_straight_forks(
    route: Route, corners: list[Corner], crossings: list[RouteCrossing]
) -> Iterator[Turn]:
    """Find the forks at which the route itself does not bend."""
    spans_m = [(corner.start_m, corner.end_m) for corner in corners]
    spans_m += [(crossing.near_m, crossing.far_m) for crossing in crossings]
    for offset_m, passage in route.junctions:
        fork_branch = _find_fork_branch(passage) if passage.other_arms else None
        if fork_branch and not any(
            start_m - JUNCTION_DISTANCE_M <= offset_m <= end_m + JUNCTION_DISTANCE_M
            for start_m, end_m in spans_m
        ):
            spans_m.append((offset_m, offset_m + BEARING_DISTANCE_M))
            bearing_deg = route.line.get_bearing(offset_m, offset_m + BEARING_DISTANCE_M)
            yield Turn(offset_m, 0, bearing_deg, fork_branch)


def _find_fork_branch(passage: Passage) -> ForkBranch | None:
    turns_deg = [
        (arm, turn_deg)
        for arm in _list_alternatives(passage)
        if abs(turn_deg := passage.measure_turn_to(arm)) <= MAX_FORK_ANGLE_DEG
    ]
    if not turns_deg or passage.outgoing.edge.path_type is PathType.SQUARE:
        return None
    own_deg = passage.turn_deg
    name = passage.outgoing.edge.name
    keeps_name = name is not None and name == passage.incoming.edge.name
    is_straight = abs(own_deg) <= MAX_OBVIOUS_FORK_ANGLE_DEG
    max_spread_deg = OBVIOUS_MARGIN_DEG if is_straight else MAX_FORK_SPREAD_DEG
    rivals_deg = [
        turn_deg
        for arm, turn_deg in turns_deg
        if abs(turn_deg - own_deg) <= max_spread_deg
        # A walker who follows a street stays on it past a branch that bends more.
        and not (keeps_name and (abs(turn_deg) > abs(own_deg) or _is_minor(arm)))
        # Both carriageways of a divided street have the same sidewalks.
        and not (keeps_name and arm.carriageway and arm.name == name)
    ]
    if not rivals_deg or abs(own_deg) > MAX_FORK_ANGLE_DEG:
        return None
    if min(rivals_deg) > own_deg:
        return ForkBranch.LEFT
    return ForkBranch.RIGHT if max(rivals_deg) < own_deg else ForkBranch.MIDDLE


def _list_alternatives(passage: Passage) -> list[Arm]:
    return [arm for arm in passage.other_arms if arm.is_walkable]


def _is_minor(arm: Arm) -> bool:
    return arm.carriageway is not None and arm.carriageway.traffic_class in (
        TrafficClass.DRIVEWAY,
        TrafficClass.SERVICE,
    )

"""Merges a route's turns, crossings and stairs into one list, sorted by offset."""

from collections.abc import Iterator
from typing import NamedTuple

from waychime.domain.directions.corners import END_DISTANCE_M
from waychime.domain.directions.crossings import RouteCrossing, find_overlapping_crossings
from waychime.domain.directions.model import ForkBranch, Maneuver, StairsDirection
from waychime.domain.directions.route import Route, Section
from waychime.domain.directions.turns import MAX_LANDING_LENGTH_M, Turn, find_turns
from waychime.domain.geometry import measure_turn
from waychime.domain.graph.angles import BEARING_DISTANCE_M, MAX_STRAIGHT_ANGLE_DEG
from waychime.domain.graph.model import PathType

# A turn this far onto the stairs is the turn that faces them.
STAIRS_ENTRY_DISTANCE_M = 2
MIN_TUNNEL_LENGTH_M = 15
# A turn this close to a tunnel's entry announces the tunnel itself.
TUNNEL_ENTRY_DISTANCE_M = 10
ON_CENTER_TOLERANCE_M = 0.5


class Action(NamedTuple):
    offset_m: float
    maneuver: Maneuver
    bearing_deg: float
    fork_branch: ForkBranch | None = None
    stairs_direction: StairsDirection | None = None
    crossing: RouteCrossing | None = None
    # Set where the action is about the kind of path, not about a direction.
    path_type: PathType | None = None


def list_actions(route: Route, crossings: list[RouteCrossing]) -> list[Action]:
    line = route.line
    turns = _move_turns_off_crossings(find_turns(route, crossings), crossings)
    stairs = list(_find_stairs(route, turns, crossings))
    actions = [
        Action(
            _move_before_stairs(turn.offset_m, stairs),
            turn.maneuver,
            turn.exit_bearing_deg,
            turn.fork_branch,
        )
        for turn in turns
    ]
    actions += [*stairs, *_find_level_changes(route, turns)]
    for crossing in crossings:
        middle_m = crossing.stages[0].offset_m
        bearing_deg = line.get_bearing(min(crossing.near_m, middle_m - 1), middle_m)
        actions.append(Action(crossing.near_m, Maneuver.CROSS, bearing_deg, crossing=crossing))
    # The sort is stable: at one offset, a turn precedes the stairs or crossing that it faces.
    actions.sort(key=lambda action: action.offset_m)

    # A corner within END_DISTANCE_M is no step, so the departure has to point past it.
    first_turn_m = max(turns[0].offset_m, 1) if turns else line.length_m
    end_m = min(END_DISTANCE_M + BEARING_DISTANCE_M, first_turn_m)
    departure_deg = line.get_bearing(min(END_DISTANCE_M, end_m / 2), end_m)
    arrival_deg = line.get_bearing(line.length_m - BEARING_DISTANCE_M, line.length_m)
    return [
        Action(0, Maneuver.DEPART, departure_deg),
        *actions,
        Action(line.length_m, Maneuver.ARRIVE, arrival_deg),
    ]


def _move_turns_off_crossings(turns: list[Turn], crossings: list[RouteCrossing]) -> list[Turn]:
    """Move a turn between the kerbs to the kerb. One on an island is the second stage's."""
    moved: list[Turn] = []
    for turn in turns:
        if crossing := _find_crossing_at(crossings, turn.offset_m):
            if turn.offset_m < crossing.stages[0].offset_m - ON_CENTER_TOLERANCE_M:
                turn = turn._replace(offset_m=crossing.near_m)
            elif turn.offset_m >= crossing.main_stages[-1].offset_m - ON_CENTER_TOLERANCE_M:
                turn = turn._replace(offset_m=crossing.far_m)
            else:
                continue
        if moved and moved[-1].offset_m == turn.offset_m:
            turn = turn._replace(turn_deg=measure_turn(0, moved.pop().turn_deg + turn.turn_deg))
            if abs(turn.turn_deg) <= MAX_STRAIGHT_ANGLE_DEG:
                continue
        moved.append(turn)
    return moved


def _find_crossing_at(crossings: list[RouteCrossing], offset_m: float) -> RouteCrossing | None:
    candidates = find_overlapping_crossings(crossings, offset_m, offset_m)
    return next((item for item in candidates if item.near_m < offset_m < item.far_m), None)


def _find_stairs(
    route: Route, turns: list[Turn], crossings: list[RouteCrossing]
) -> Iterator[Action]:
    previous: Section | None = None
    for section in route.sections:
        if section.edge.path_type is not PathType.STAIRS:
            continue
        direction = _get_stairs_direction(section)
        start_m = _find_stairs_entry(route, section, crossings)
        continues_staircase = (
            previous is not None
            and section.start_m - previous.end_m <= MAX_LANDING_LENGTH_M
            and direction == _get_stairs_direction(previous)
            and not any(previous.end_m <= item.far_m <= start_m for item in crossings)
            and not any(previous.end_m < turn.offset_m <= section.start_m for turn in turns)
        )
        if not continues_staircase:
            end_m = min(section.end_m, section.start_m + BEARING_DISTANCE_M)
            bearing_deg = route.line.get_bearing(section.start_m, end_m)
            yield Action(
                start_m,
                Maneuver.STAIRS,
                bearing_deg,
                stairs_direction=direction,
                path_type=PathType.STAIRS,
            )
        previous = section


def _find_stairs_entry(route: Route, section: Section, crossings: list[RouteCrossing]) -> float:
    """Stairs that are drawn from a road's centre line begin at its far kerb."""
    for crossing in find_overlapping_crossings(crossings, section.start_m, section.start_m):
        if section.start_m < crossing.far_m:
            is_past_road = section.start_m >= crossing.stages[0].offset_m - ON_CENTER_TOLERANCE_M
            previous_edge = route.get_section(section.start_m - ON_CENTER_TOLERANCE_M).edge
            return crossing.far_m if is_past_road or previous_edge.carriageway else crossing.near_m
    return section.start_m


def _get_stairs_direction(section: Section) -> StairsDirection | None:
    if section.edge.is_ascending is None:
        return None
    is_up = section.edge.is_ascending == section.is_forward
    return StairsDirection.UP if is_up else StairsDirection.DOWN


def _move_before_stairs(offset_m: float, stairs: list[Action]) -> float:
    entry_offsets_m = (
        item.offset_m for item in stairs if 0 < offset_m - item.offset_m < STAIRS_ENTRY_DISTANCE_M
    )
    return next(entry_offsets_m, offset_m)


def _find_level_changes(route: Route, turns: list[Turn]) -> Iterator[Action]:
    """Find the elevators, and the tunnels that no turn leads into."""
    for offset_m, passage in route.junctions:
        before, after = passage.incoming.edge, passage.outgoing.edge
        path_type = None
        if passage.junction.is_elevator or after.path_type is PathType.ELEVATOR:
            path_type = None if before.path_type is PathType.ELEVATOR else PathType.ELEVATOR
        elif (
            after.path_type is PathType.TUNNEL
            and before.path_type is not PathType.TUNNEL
            and before.level >= 0
        ):
            is_long = route.get_section(offset_m + MIN_TUNNEL_LENGTH_M).edge.level < 0
            has_turn = any(
                abs(turn.offset_m - offset_m) <= TUNNEL_ENTRY_DISTANCE_M for turn in turns
            )
            path_type = PathType.TUNNEL if is_long and not has_turn else None
        if path_type:
            bearing_deg = route.line.get_bearing(offset_m, offset_m + BEARING_DISTANCE_M)
            yield Action(offset_m, Maneuver.STRAIGHT, bearing_deg, path_type=path_type)

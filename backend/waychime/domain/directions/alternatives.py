"""Finds the arms of a junction that a walker could mistake for the route's."""

from waychime.domain.directions.model import ForkBranch
from waychime.domain.graph.model import Arm, PathType, TrafficClass
from waychime.domain.graph.passages import Passage

# An arm that turns this much more than the route does not compete with it.
MIN_DISTINCT_ANGLE_DEG = 35
MAX_FORK_ANGLE_DEG = 50
MAX_FORK_SPREAD_DEG = 50
# A route this straight is not mistaken for a branch that leaves at MIN_DISTINCT_ANGLE_DEG.
MAX_STRAIGHT_BRANCH_ANGLE_DEG = 10


def has_competing_arm(passage: Passage, keeps_name: bool) -> bool:
    return any(
        abs(passage.measure_turn_to(arm)) < abs(passage.turn_deg) + MIN_DISTINCT_ANGLE_DEG
        and not (keeps_name and _is_service_road(arm))
        for arm in list_alternatives(passage)
    )


def leaves_street(passage: Passage) -> bool:
    """Return whether the road that the walker follows continues, and the route does not take it."""
    name = passage.entry_arm.name
    return (
        passage.arrives_on_street
        and name not in (None, passage.exit_arm.name)
        and any(arm.name == name and arm.carriageway for arm in list_alternatives(passage))
    )


def find_fork_branch(passage: Passage) -> ForkBranch | None:
    turns_deg = [
        (arm, turn_deg)
        for arm in list_alternatives(passage)
        if abs(turn_deg := passage.measure_turn_to(arm)) <= MAX_FORK_ANGLE_DEG
    ]
    if not turns_deg or passage.outgoing.edge.path_type is PathType.SQUARE:
        return None
    own_deg = passage.turn_deg
    name = passage.outgoing.edge.name
    keeps_name = name is not None and name == passage.incoming.edge.name
    is_straight = abs(own_deg) <= MAX_STRAIGHT_BRANCH_ANGLE_DEG
    max_spread_deg = MIN_DISTINCT_ANGLE_DEG if is_straight else MAX_FORK_SPREAD_DEG
    competing_turns_deg = [
        turn_deg
        for arm, turn_deg in turns_deg
        if abs(turn_deg - own_deg) <= max_spread_deg
        # A walker who follows a street stays on it past a branch that bends more.
        and not (keeps_name and (abs(turn_deg) > abs(own_deg) or _is_service_road(arm)))
        # Both carriageways of a divided street have the same sidewalks.
        and not (keeps_name and arm.carriageway and arm.name == name)
    ]
    if not competing_turns_deg or abs(own_deg) > MAX_FORK_ANGLE_DEG:
        return None
    if min(competing_turns_deg) > own_deg:
        return ForkBranch.LEFT
    return ForkBranch.RIGHT if max(competing_turns_deg) < own_deg else ForkBranch.MIDDLE


def list_alternatives(passage: Passage) -> list[Arm]:
    return [arm for arm in passage.other_arms if arm.is_walkable]


def _is_service_road(arm: Arm) -> bool:
    return arm.carriageway is not None and arm.carriageway.traffic_class in (
        TrafficClass.DRIVEWAY,
        TrafficClass.SERVICE,
    )

"""Judges whether a walker could take another way at a junction for the route."""

from waychime.domain.directions.model import ForkBranch
from waychime.domain.graph.model import Arm, PathType, TrafficClass
from waychime.domain.graph.passages import Passage

# The route is the obvious way on if every other way bends by this much more.
OBVIOUS_MARGIN_DEG = 35
MAX_FORK_ANGLE_DEG = 50
MAX_FORK_SPREAD_DEG = 50
# A line this straight is not mistaken for a branch that leaves at OBVIOUS_MARGIN_DEG.
MAX_OBVIOUS_FORK_ANGLE_DEG = 10


def has_rival(passage: Passage, keeps_name: bool) -> bool:
    return any(
        abs(passage.measure_turn_to(arm)) < abs(passage.turn_deg) + OBVIOUS_MARGIN_DEG
        and not (keeps_name and _is_minor(arm))
        for arm in list_alternatives(passage)
    )


def leaves_street(passage: Passage) -> bool:
    """Tell whether the road that the walker follows continues, and the route does not take it."""
    name = passage.entry_arm.name
    return (
        passage.arrives_on_street
        and name not in (None, passage.exit_arm.name)
        and any(arm.name == name and arm.carriageway for arm in list_alternatives(passage))
    )


def find_fork_branch(passage: Passage) -> ForkBranch | None:
    turns_deg = [
        (arm, turn_deg)
        for arm in passage.other_arms
        if arm.is_walkable and abs(turn_deg := passage.measure_turn_to(arm)) <= MAX_FORK_ANGLE_DEG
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


def list_alternatives(passage: Passage) -> list[Arm]:
    return [arm for arm in passage.other_arms if arm.is_walkable]


def _is_minor(arm: Arm) -> bool:
    return arm.carriageway is not None and arm.carriageway.traffic_class in (
        TrafficClass.DRIVEWAY,
        TrafficClass.SERVICE,
    )

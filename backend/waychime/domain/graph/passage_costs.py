"""The cost of crossings, turns and stairs, in metres of footway."""

from waychime.domain.graph.angles import MAX_SLIGHT_ANGLE_DEG, MAX_STRAIGHT_ANGLE_DEG
from waychime.domain.graph.model import (
    Arm,
    Carriageway,
    ControlType,
    CrossingFacilities,
    CrossingKind,
    Edge,
    PathType,
    TrafficClass,
)
from waychime.domain.graph.passages import Passage, is_announced_crossing

ACOUSTIC_SIGNAL_COST_M = 3
SIGNAL_COST_M = 16
PROHIBITED_CROSSING_COST_M = 500
STAIRS_COST_M = 60
ELEVATOR_COST_M = 40
# Between a path and a centre line, the map does not say where the walker's sidewalk runs.
CENTER_LINE_CHANGE_COST_M = 10
# On a centre line, a street on one side is crossed by half of all walkers.
ONE_SIDED_COST_FACTOR = 0.5

TURN_COST_M = 35
SLIGHT_TURN_COST_M = 12

_TRACK_COSTS_M = {CrossingKind.TRAM: 6, CrossingKind.RAIL: 40}
# Marked, and unmarked or unknown.
_UNCONTROLLED_COSTS_M = {
    TrafficClass.DRIVEWAY: (2, 2),
    TrafficClass.SERVICE: (4, 6),
    TrafficClass.MINOR: (16, 24),
    TrafficClass.MEDIUM: (35, 90),
    TrafficClass.MAJOR: (60, 240),
}


def get_edge_cost(edge: Edge) -> float:
    return edge.length_m * edge.cost_per_m + sum(
        _get_crossing_cost(crossing.carriageway, edge.facilities)
        for crossing in edge.unjoined_crossings
        if is_announced_crossing(crossing.carriageway, (edge,), edge.facilities is not None)
    )


def get_passage_cost(passage: Passage) -> float:
    before, after = passage.incoming.edge, passage.outgoing.edge
    cost_m = 0.0
    if after.path_type is PathType.STAIRS and before.path_type is not PathType.STAIRS:
        cost_m += STAIRS_COST_M
    if passage.junction.is_elevator:
        cost_m += ELEVATOR_COST_M
    if passage.arrives_on_street != passage.leaves_on_street:
        cost_m += CENTER_LINE_CHANGE_COST_M
    if passage.other_arms or after.path_type is PathType.SQUARE:
        cost_m += _get_turn_cost(abs(passage.turn_deg))
    if any(arm.carriageway for arm in passage.other_arms):
        cost_m += _get_arms_cost(passage, is_road=True) + _get_arms_cost(passage, is_road=False)
    return cost_m


def _get_turn_cost(angle_deg: float) -> float:
    if angle_deg > MAX_SLIGHT_ANGLE_DEG:
        return TURN_COST_M
    return SLIGHT_TURN_COST_M if angle_deg > MAX_STRAIGHT_ANGLE_DEG else 0


def _get_arms_cost(passage: Passage, is_road: bool) -> float:
    is_on_center_line = passage.arrives_on_street and passage.leaves_on_street

    def get_arm_cost(arm: Arm) -> float:
        assert arm.carriageway is not None
        facilities = passage.facilities or (arm.facilities if is_on_center_line else None)
        return _get_crossing_cost(arm.carriageway, facilities)

    side_costs_m = [
        max(map(get_arm_cost, arms)) for arms in passage.find_arms_by_side(is_road).values()
    ]
    if len(side_costs_m) == 2:
        return max(side_costs_m)
    touches_center_line = passage.arrives_on_street or passage.leaves_on_street
    return sum(side_costs_m) * ONE_SIDED_COST_FACTOR if is_road and touches_center_line else 0


def _get_crossing_cost(carriageway: Carriageway, facilities: CrossingFacilities | None) -> float:
    facilities = facilities or CrossingFacilities()
    if facilities.is_prohibited:
        return PROHIBITED_CROSSING_COST_M
    if carriageway.kind is not CrossingKind.ROAD:
        return _TRACK_COSTS_M[carriageway.kind]
    if facilities.control_type is ControlType.SIGNALS:
        return ACOUSTIC_SIGNAL_COST_M if facilities.has_acoustic_signal else SIGNAL_COST_M
    marked_cost_m, unmarked_cost_m = _UNCONTROLLED_COSTS_M[carriageway.traffic_class]
    return marked_cost_m if facilities.control_type is ControlType.MARKED else unmarked_cost_m

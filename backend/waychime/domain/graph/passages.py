"""The move through a junction from one edge to the next, and the carriageways that it meets."""

from typing import NamedTuple

from waychime.domain.geometry import measure_turn
from waychime.domain.graph.model import (
    Arm,
    Carriageway,
    ControlType,
    CrossingFacilities,
    CrossingKind,
    Edge,
    Junction,
    PathType,
    Side,
    TrafficClass,
)

MAX_CONTINUATION_ANGLE_DEG = 45
# An arm of the same name within this angle of the route is the street's other carriageway.
MAX_DIVIDED_STREET_ANGLE_DEG = 50


def is_street(carriageway: Carriageway | None) -> bool:
    """Return True for a public road; False for a track, a driveway or an unnamed service road."""
    if carriageway is None or carriageway.kind is not CrossingKind.ROAD:
        return False
    if carriageway.traffic_class is TrafficClass.SERVICE:
        return carriageway.name is not None
    return carriageway.traffic_class is not TrafficClass.DRIVEWAY


def is_announced_crossing(
    carriageway: Carriageway, edges: tuple[Edge, ...], is_mapped_crossing: bool
) -> bool:
    """Return whether a route on `edges` lists a crossing where it intersects `carriageway`.

    Along a street, the vehicles of a service road cross the sidewalk and must give way.
    """
    if is_mapped_crossing or is_street(carriageway) or carriageway.kind is not CrossingKind.ROAD:
        return True
    return carriageway.traffic_class is TrafficClass.SERVICE and not any(
        edge.carriageway or edge.path_type is PathType.SIDEWALK for edge in edges
    )


class DirectedEdge(NamedTuple):
    edge: Edge
    is_forward: bool

    @property
    def is_allowed(self) -> bool:
        return self.edge.allows_forward if self.is_forward else self.edge.allows_backward

    @property
    def start(self) -> Junction:
        return self.edge.source if self.is_forward else self.edge.target

    @property
    def end(self) -> Junction:
        return self.edge.target if self.is_forward else self.edge.source


class Passage:
    """The move from `incoming` to `outgoing` at the junction between them."""

    def __init__(self, incoming: DirectedEdge, outgoing: DirectedEdge) -> None:
        self.incoming, self.outgoing = incoming, outgoing
        before, after = incoming.edge, outgoing.edge
        self.junction = before.target if incoming.is_forward else before.source
        self.arrives_on_street = is_street(before.carriageway)
        self.leaves_on_street = is_street(after.carriageway)
        self.entry_arm = before.target_arm if incoming.is_forward else before.source_arm
        self.exit_arm = after.source_arm if outgoing.is_forward else after.target_arm
        own_ids = (self.entry_arm.next_node_id, self.exit_arm.next_node_id)
        self.other_arms = [arm for arm in self.junction.arms if arm.next_node_id not in own_ids]

    @property
    def turn_deg(self) -> float:
        return self.measure_turn_to(self.exit_arm)

    @property
    def continues_along_street(self) -> bool:
        before, after = self.entry_arm.carriageway, self.exit_arm.carriageway
        if not (before and after and self.arrives_on_street and self.leaves_on_street):
            return False
        # A walker goes around a roundabout on its outside, whichever side they came on.
        if before.is_roundabout != after.is_roundabout:
            return False
        keeps_name = before.name is not None and before.name == after.name
        return keeps_name or abs(self.turn_deg) <= MAX_CONTINUATION_ANGLE_DEG

    @property
    def facilities(self) -> CrossingFacilities | None:
        """The node's tags, completed by those of the crossing's way."""
        at_node = self.junction.facilities
        on_way = self.incoming.edge.facilities or self.outgoing.edge.facilities
        if not at_node or not on_way:
            return at_node or on_way
        # One way can span a signalled carriageway and a slip road without signals.
        if at_node.control_type in (ControlType.MARKED, ControlType.UNMARKED):
            on_way = on_way._replace(has_acoustic_signal=None)
        values = zip(at_node, on_way, strict=True)
        return CrossingFacilities._make(way if node is None else node for node, way in values)

    def measure_turn_to(self, arm: Arm) -> float:
        return measure_turn(self.entry_arm.onward_bearing_deg + 180, arm.onward_bearing_deg)

    def find_arms_by_side(self, is_road: bool) -> dict[Side, list[Arm]]:
        """Group the road arms, or else the track arms, by the side of the route they lie on.

        The route crosses a carriageway exactly if there are arms on both of its sides.
        """
        arms_by_side: dict[Side, list[Arm]] = {}
        exit_deg = self.exit_arm.bearing_deg
        right_sector_deg = (self.entry_arm.bearing_deg - exit_deg) % 360
        for arm in self.other_arms:
            carriageway = arm.carriageway
            if (
                carriageway
                and (carriageway.kind is CrossingKind.ROAD) == is_road
                and (not is_road or self._is_relevant_road(arm, carriageway))
            ):
                is_right = (arm.bearing_deg - exit_deg) % 360 < right_sector_deg
                arms_by_side.setdefault(Side.RIGHT if is_right else Side.LEFT, []).append(arm)
        return arms_by_side

    def _is_relevant_road(self, arm: Arm, carriageway: Carriageway) -> bool:
        if not (self.arrives_on_street and self.leaves_on_street):
            if is_street(carriageway):
                return True
            edges = (self.incoming.edge, self.outgoing.edge)
            # A mapped crossing over a street says nothing about a driveway at the same node.
            has_street = any(is_street(other.carriageway) for other in self.junction.arms)
            is_mapped = self.facilities is not None and not has_street
            return is_announced_crossing(carriageway, edges, is_mapped)
        is_divided_street = any(
            arm.name == own.name
            and abs(measure_turn(own.onward_bearing_deg, arm.onward_bearing_deg))
            <= MAX_DIVIDED_STREET_ANGLE_DEG
            for own in (self.entry_arm, self.exit_arm)
            if own.name
        )
        return is_street(carriageway) and not is_divided_street

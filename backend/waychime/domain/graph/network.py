"""The topology of the ways in one block: which ways meet at a node, and in which directions."""

from collections import defaultdict
from collections.abc import Iterator
from typing import NamedTuple

from waychime.domain.geometry import Line, measure_bearing, measure_distance
from waychime.domain.graph.angles import BEARING_DISTANCE_M
from waychime.domain.graph.model import Arm, CrossingFacilities, Junction
from waychime.domain.graph.node_tags import UNTAGGED_NODE, NodeProfile
from waychime.domain.graph.ways import Node, TaggedNode, Way

# A crossing further into a side street than this does not belong to the junction.
MAX_CROSSING_SETBACK_M = 16


class Link(NamedTuple):
    """One segment of a way, from nodes[node_index] to nodes[node_index + step]."""

    way: Way
    node_index: int
    step: int

    @property
    def start(self) -> Node:
        return self.way.nodes[self.node_index]

    @property
    def end(self) -> Node:
        return self.way.nodes[self.node_index + self.step]


class Network:
    def __init__(self, ways: list[Way], tagged_nodes: list[TaggedNode]) -> None:
        self._profiles = {node.id: node.profile for node in tagged_nodes}
        self._junctions: dict[int, Junction] = {}
        self.links: dict[int, list[Link]] = defaultdict(list)
        for way in ways:
            for node_index in range(len(way.nodes) - 1):
                for link in (Link(way, node_index, 1), Link(way, node_index + 1, -1)):
                    self.links[link.start.id].append(link)

    def get_profile(self, node_id: int) -> NodeProfile:
        return self._profiles.get(node_id, UNTAGGED_NODE)

    def is_junction(self, node_id: int) -> bool:
        profile = self.get_profile(node_id)
        return len(self.links[node_id]) != 2 or profile.is_blocked or profile.is_elevator

    def get_junction(self, node_id: int) -> Junction:
        if node_id not in self._junctions:
            profile = self.get_profile(node_id)
            arms = (self.build_arm(link) for link in self.links[node_id] if not link.way.is_chord)
            self._junctions[node_id] = Junction(
                node_id, tuple(arms), profile.facilities, profile.is_blocked, profile.is_elevator
            )
        return self._junctions[node_id]

    def build_arm(self, link: Link) -> Arm:
        profile = link.way.profile
        nodes = list(self._trace_nodes(link))
        line = Line([link.start.point, *(node.point for node in nodes)])
        return Arm(
            next_node_id=link.end.id,
            bearing_deg=measure_bearing(link.start.point, link.end.point),
            onward_bearing_deg=line.get_bearing(0, BEARING_DISTANCE_M),
            is_walkable=profile.path_type is not None,
            name=profile.name,
            carriageway=profile.carriageway,
            facilities=self._find_facilities(nodes, line) if profile.carriageway else None,
        )

    def _find_facilities(self, nodes: list[Node], line: Line) -> CrossingFacilities | None:
        for node, offset_m in zip(nodes, line.offsets_m[1:], strict=True):
            facilities = self.get_profile(node.id).facilities
            if facilities and offset_m <= MAX_CROSSING_SETBACK_M:
                return facilities
        return None

    def _trace_nodes(self, link: Link) -> Iterator[Node]:
        """Follow a link for MAX_CROSSING_SETBACK_M, or until its continuation is ambiguous."""
        length_m = 0.0
        visited_ids = {link.start.id}
        is_carriageway = link.way.profile.carriageway is not None
        while True:
            yield link.end
            visited_ids.add(link.end.id)
            length_m += measure_distance(link.start.point, link.end.point)
            if length_m >= MAX_CROSSING_SETBACK_M:
                return
            onward = [other for other in self.links[link.end.id] if other.end.id not in visited_ids]
            continuations = [other for other in onward if other.way is link.way] or [
                other
                for other in onward
                if (other.way.profile.carriageway is not None) == is_carriageway
            ]
            if len(continuations) != 1:
                return
            link = continuations[0]

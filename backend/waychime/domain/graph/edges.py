"""Turns the ways of one block into edges."""

from collections import defaultdict
from collections.abc import Iterator
from itertools import pairwise

from msgspec.structs import asdict, replace

from waychime.domain.geometry import Line, Projection, measure_turn
from waychime.domain.graph.carriageway_index import CarriagewayIndex, ParallelStreet
from waychime.domain.graph.intersection_index import IntersectionIndex
from waychime.domain.graph.model import Edge, MappedCrossing, PathType
from waychime.domain.graph.network import Link, Network
from waychime.domain.graph.passages import is_street
from waychime.domain.graph.way_costs import SEPARATE_SIDEWALK_COST_PER_M
from waychime.domain.graph.ways import TaggedNode, Way

MAX_SIDEWALK_DISTANCE_M = 25
# Without a sidewalk tag, a path further from the road may lie in a park or behind a building.
MAX_UNTAGGED_SIDEWALK_DISTANCE_M = 16
MAX_UNTAGGED_CROSSING_LENGTH_M = 15
# A sidewalk that turns this much has rounded the block and runs along another street.
MIN_CORNER_ANGLE_DEG = 40
CORNER_DISTANCE_M = 5
MIN_SEPARATE_SIDEWALK_FRACTION = 0.5

_SIDEWALK_CANDIDATES = (PathType.FOOTWAY, PathType.PATH, PathType.CYCLEWAY, PathType.BRIDGE)


class EdgeBuilder:
    """`ways` holds the block's own ways and every way within about 50 m of them."""

    def __init__(self, ways: list[Way], tagged_nodes: list[TaggedNode]) -> None:
        projection = Projection(ways[0].nodes[0].point)
        self._network = Network(ways, tagged_nodes)
        self._carriageways = CarriagewayIndex(ways, projection)
        self._intersections = IntersectionIndex(self._network, projection)
        # Both are keyed by id(way): hashing a way would hash all of its nodes.
        self._streets: dict[tuple[int, int], ParallelStreet] = {}
        self._sidewalk_lengths_m: dict[int, float] = defaultdict(float)
        for way in ways:
            for first_index, last_index in self._split_way(way):
                self._match_street(way, first_index, last_index)

    def build_edges(self, way: Way) -> Iterator[Edge]:
        for first_index, last_index in self._split_way(way):
            yield self._build_edge(way, first_index, last_index)

    def find_mapped_crossing(self, node: TaggedNode) -> MappedCrossing | None:
        facilities = node.profile.facilities
        carriageways = [
            link.way.profile.carriageway
            for link in self._network.links.get(node.id, ())
            if link.way.profile.carriageway
        ]
        if not facilities or facilities.is_prohibited or not carriageways:
            return None
        widest = max(carriageways, key=lambda item: (is_street(item), item.width_m))
        return MappedCrossing(node.point, widest, facilities)

    def _split_way(self, way: Way) -> Iterator[tuple[int, int]]:
        """Yield the node indexes at which each of a walkable way's edges starts and ends."""
        if way.profile.path_type is None:
            return
        line = Line([node.point for node in way.nodes])
        node_indexes = [
            node_index
            for node_index in range(1, len(way.nodes) - 1)
            if self._network.is_junction(way.nodes[node_index].id)
            or (_may_be_sidewalk(way) and _is_corner(line, node_index))
        ]
        yield from pairwise([0, *node_indexes, len(way.nodes) - 1])

    def _match_street(self, way: Way, first_index: int, last_index: int) -> None:
        if not _may_be_sidewalk(way):
            return
        line = Line([node.point for node in way.nodes[first_index : last_index + 1]])
        is_tagged = way.profile.path_type is PathType.SIDEWALK
        max_distance_m = MAX_SIDEWALK_DISTANCE_M if is_tagged else MAX_UNTAGGED_SIDEWALK_DISTANCE_M
        street = self._carriageways.find_parallel_street(line, way.profile.level, max_distance_m)
        if street is None:
            return
        self._streets[id(way), first_index] = street
        for segment in street.segments:
            self._sidewalk_lengths_m[id(segment.way)] += line.length_m / len(street.segments)

    def _build_edge(self, way: Way, first_index: int, last_index: int) -> Edge:
        profile, nodes = way.profile, way.nodes[first_index : last_index + 1]
        line = Line(tuple(node.point for node in nodes))
        source, target = (self._network.get_junction(nodes[end].id) for end in (0, -1))

        path_type, name = profile.path_type, profile.name
        street = self._streets.get((id(way), first_index))
        ends_at_crossing = any(
            end.facilities and any(is_street(arm.carriageway) for arm in end.arms)
            for end in (source, target)
        )
        is_short = line.length_m <= MAX_UNTAGGED_CROSSING_LENGTH_M
        if path_type in _SIDEWALK_CANDIDATES and ends_at_crossing and is_short:
            path_type, name = PathType.CROSSING, None
        elif street:
            name = name or street.name
            path_type = path_type if path_type is PathType.CYCLEWAY else PathType.SIDEWALK

        has_separate_sidewalk = profile.has_separate_sidewalk or self._has_mapped_sidewalk(way)
        min_cost_per_m = SEPARATE_SIDEWALK_COST_PER_M if has_separate_sidewalk else 0
        edge_profile = replace(
            profile,
            path_type=path_type,
            name=name,
            cost_per_m=max(profile.cost_per_m, min_cost_per_m),
            has_separate_sidewalk=has_separate_sidewalk,
        )
        return Edge(
            **asdict(edge_profile),
            points=tuple(line.points),
            length_m=line.length_m,
            source=source,
            target=target,
            source_arm=self._network.build_arm(Link(way, first_index, 1)),
            target_arm=self._network.build_arm(Link(way, last_index, -1)),
            kerb_offsets_m=tuple(
                offset_m
                for node, offset_m in zip(nodes, line.offsets_m, strict=True)
                if self._network.get_profile(node.id).is_kerb
            ),
            unjoined_crossings=tuple(self._carriageways.find_unjoined_crossings(way, nodes, line)),
            intersections=tuple(self._intersections.find_nearby(line, profile.level)),
        )

    def _has_mapped_sidewalk(self, way: Way) -> bool:
        sidewalk_length_m = self._sidewalk_lengths_m.get(id(way))
        if not sidewalk_length_m:
            return False
        length_m = Line([node.point for node in way.nodes]).length_m
        return sidewalk_length_m >= MIN_SEPARATE_SIDEWALK_FRACTION * length_m


def _may_be_sidewalk(way: Way) -> bool:
    profile = way.profile
    return profile.path_type is PathType.SIDEWALK or (
        profile.path_type in _SIDEWALK_CANDIDATES and profile.name is None
    )


def _is_corner(line: Line, node_index: int) -> bool:
    offset_m = line.offsets_m[node_index]
    turn_deg = measure_turn(
        line.get_bearing(offset_m - CORNER_DISTANCE_M, offset_m),
        line.get_bearing(offset_m, offset_m + CORNER_DISTANCE_M),
    )
    return abs(turn_deg) >= MIN_CORNER_ANGLE_DEG

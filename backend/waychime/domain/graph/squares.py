"""Makes a pedestrian square walkable: along its outline, and straight between its entrances."""

from collections.abc import Iterable, Iterator
from itertools import pairwise
from typing import NamedTuple

import shapely
from msgspec.structs import replace

from waychime.domain.geometry import Projection, measure_distance
from waychime.domain.graph.model import PathType, WayProfile
from waychime.domain.graph.way_costs import OPEN_SQUARE_COST_PER_M
from waychime.domain.graph.ways import Node, Way, split_way

# Bounds the chords of a square to a multiple of its entrances.
MAX_CHORDS_PER_ENTRANCE = 12
MIN_CHORD_LENGTH_M = 5
OUTLINE_TOLERANCE_M = 0.3


class Square(NamedTuple):
    # The outer ring, then the holes. Each ring is closed.
    rings: tuple[tuple[Node, ...], ...]
    profile: WayProfile


def build_square_ways(
    square: Square, ways: list[Way], synthetic_ids: Iterator[int]
) -> Iterator[Way]:
    """`ways` holds at least the mapped ways that touch the square."""
    profile = replace(square.profile, path_type=PathType.SQUARE, facilities=None)
    # An outline is often drawn on the nodes of a road, where it is that road's centre line.
    mapped_segments = {
        frozenset((start.id, end.id)) for way in ways for start, end in pairwise(way.nodes)
    }
    for ring in square.rings:
        for nodes in split_way(_omit_mapped_segments(ring, mapped_segments), synthetic_ids):
            yield Way(nodes, profile)
    chord_profile = replace(profile, cost_per_m=profile.cost_per_m * OPEN_SQUARE_COST_PER_M)
    for chord in _find_chords(square, ways, mapped_segments):
        for nodes in split_way(chord, synthetic_ids):
            yield Way(nodes, chord_profile, is_chord=True)


def _omit_mapped_segments(
    ring: Iterable[Node], mapped_segments: set[frozenset[int]]
) -> Iterator[Node | None]:
    for start, end in pairwise(ring):
        if frozenset((start.id, end.id)) in mapped_segments:
            yield None
        else:
            yield from (start, end)


def _find_chords(
    square: Square, ways: list[Way], mapped_segments: set[frozenset[int]]
) -> list[tuple[Node, ...]]:
    projection = Projection(square.rings[0][0].point)

    def project_nodes(nodes: Iterable[Node]) -> list[tuple[float, float]]:
        return projection.to_positions(node.point for node in nodes)

    shell, *holes = map(project_nodes, square.rings)
    area = shapely.Polygon(shell, holes).buffer(OUTLINE_TOLERANCE_M)
    shapely.prepare(area)
    ring_nodes = {node for ring in square.rings for node in ring}
    entrances = {
        node for way in ways if way.profile.path_type for node in way.nodes if node in ring_nodes
    }
    chords: set[tuple[Node, ...]] = set()
    for start in entrances:
        ends = sorted((measure_distance(start.point, end.point), end) for end in entrances)
        candidates = [
            end
            for length_m, end in ends
            if length_m >= MIN_CHORD_LENGTH_M
            and frozenset((start.id, end.id)) not in mapped_segments
            and area.covers(shapely.LineString(project_nodes((start, end))))
        ]
        # An even sample keeps far entrances as well as near ones.
        stride = len(candidates) // MAX_CHORDS_PER_ENTRANCE + 1
        chords.update(tuple(sorted((start, end))) for end in candidates[::-stride])
    return sorted(chords)

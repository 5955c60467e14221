"""Splits OpenStreetMap ways to a bounded length, so that the graph can be built block by block."""

import math
from collections.abc import Iterable, Iterator
from itertools import groupby, pairwise
from typing import NamedTuple

from waychime.domain.geometry import Point, interpolate_point, measure_distance
from waychime.domain.graph.model import WayProfile
from waychime.domain.graph.node_tags import NodeProfile

MAX_WAY_LENGTH_M = 150
# No street has a longer straight segment: it spans the antimeridian or has a misplaced node.
MAX_SEGMENT_LENGTH_M = 50_000


class Node(NamedTuple):
    id: int
    point: Point


class TaggedNode(NamedTuple):
    id: int
    point: Point
    profile: NodeProfile


class Way(NamedTuple):
    nodes: tuple[Node, ...]
    profile: WayProfile
    # A straight line that was added across a square. It is not a mapped path.
    is_chord: bool = False


def split_way(
    nodes: Iterable[Node | None], synthetic_ids: Iterator[int]
) -> Iterator[tuple[Node, ...]]:
    """Yield consecutive parts of at most MAX_WAY_LENGTH_M.

    None stands for a node that the extract lacks; no part joins the nodes around it.
    Nodes that are inserted into a long segment take their ids from synthetic_ids.
    """
    for is_missing, run in groupby(nodes, key=lambda node: node is None):
        if not is_missing:
            yield from _split_run([node for node, _ in groupby(run) if node], synthetic_ids)


def _split_run(nodes: list[Node], synthetic_ids: Iterator[int]) -> Iterator[tuple[Node, ...]]:
    part, part_length_m = [nodes[0]], 0.0
    for start, end in pairwise(nodes):
        length_m = measure_distance(start.point, end.point)
        if length_m > MAX_SEGMENT_LENGTH_M:
            if len(part) > 1:
                yield tuple(part)
            part, part_length_m = [end], 0.0
            continue
        segment_count = max(math.ceil(length_m / MAX_WAY_LENGTH_M), 1)
        inserted_nodes = [
            Node(
                next(synthetic_ids),
                interpolate_point(start.point, end.point, index / segment_count),
            )
            for index in range(1, segment_count)
        ]
        for node in (*inserted_nodes, end):
            if part_length_m + length_m / segment_count > MAX_WAY_LENGTH_M and len(part) > 1:
                yield tuple(part)
                part, part_length_m = [part[-1]], 0.0
            part.append(node)
            part_length_m += length_m / segment_count
    if len(part) > 1:
        yield tuple(part)

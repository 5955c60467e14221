"""Finds the connected components of the graph, block by block."""

from collections import defaultdict
from collections.abc import Iterable

from scipy.cluster.hierarchy import DisjointSet

from waychime.domain.graph.model import Edge

# A smaller component is an isolated fragment, such as a courtyard or a platform.
MIN_COMPONENT_LENGTH_M = 1000
# On a very small map, the limit is this fraction of the largest component instead.
MIN_FRACTION_OF_LARGEST = 0.5


def get_passable_node_ids(edge: Edge) -> tuple[int | None, int | None]:
    """Return the ids of source and target, with None for an end that is blocked."""
    source, target = edge.source, edge.target
    return (
        None if source.is_blocked else source.node_id,
        None if target.is_blocked else target.node_id,
    )


def label_block_components(edges: list[Edge]) -> list[int]:
    """Return for each edge the index of an edge that represents its component in the block."""
    components = DisjointSet(range(len(edges)))
    first_edge_indexes: dict[int, int] = {}
    for index, edge in enumerate(edges):
        for node_id in get_passable_node_ids(edge):
            if node_id is not None:
                components.merge(index, first_edge_indexes.setdefault(node_id, index))
    return [components[index] for index in range(len(edges))]


def find_routable_components(
    label_lengths_m: dict[int, float], joined_labels: Iterable[tuple[int, int]]
) -> dict[int, int]:
    """Map each label to its component in the region, omitting isolated fragments."""
    components = DisjointSet(label_lengths_m)
    for first_label, second_label in joined_labels:
        components.merge(first_label, second_label)
    lengths_m: dict[int, float] = defaultdict(float)
    for label, length_m in label_lengths_m.items():
        lengths_m[components[label]] += length_m
    min_length_m = min(MIN_COMPONENT_LENGTH_M, MIN_FRACTION_OF_LARGEST * max(lengths_m.values()))
    return {
        label: components[label]
        for label in label_lengths_m
        if lengths_m[components[label]] >= min_length_m
    }

"""Packs the graph into tiles that a request joins without touching single edges.

The search runs on states: state 2i walks a tile's edge i forwards, state 2i + 1 backwards.
A transition leads from one state to the next and costs the passage plus the next edge.
"""

from collections import defaultdict
from functools import lru_cache
from typing import NamedTuple

import msgspec
import numpy as np

from waychime.domain.graph.grid import get_bounds
from waychime.domain.graph.model import Edge
from waychime.domain.graph.passage_costs import get_edge_cost, get_passage_cost
from waychime.domain.graph.passages import DirectedEdge, Passage

SUMMARY_DTYPE = np.dtype([("bounds", "<f8", 4), ("component", "<i4")])
TRANSITION_DTYPE = np.dtype(
    [("source", "<i4"), ("target_tile", "<i8"), ("target", "<i4"), ("cost", "<f4")]
)
# SciPy drops entries of zero cost from a sparse graph.
MIN_COST = 0.01
# A decoded edge takes about 4 KB. Requests share it, so nothing may modify it.
EDGE_CACHE_SIZE = 8192

_EDGE_DECODER = msgspec.msgpack.Decoder(Edge)
_decode_edge = lru_cache(EDGE_CACHE_SIZE)(_EDGE_DECODER.decode)


class IndexedEdge(NamedTuple):
    tile_key: int
    edge_index: int
    component: int
    record: bytes


class PackedTile(NamedTuple):
    key: int
    summaries: bytes
    transitions: bytes
    records: list[bytes]


def pack_tile(key: int, edges: list[IndexedEdge]) -> PackedTile:
    """`edges` holds the tile's own edges in order of edge_index, and all edges that touch them."""
    own_edges = []
    departures = defaultdict(list)
    for item in edges:
        edge = _EDGE_DECODER.decode(item.record)
        if item.tile_key == key:
            own_edges.append((item, edge))
        for is_forward in (True, False):
            directed = DirectedEdge(edge, is_forward)
            if directed.is_allowed and not directed.start.is_blocked:
                state = get_state(item.edge_index, is_forward)
                departures[directed.start.node_id].append((item.tile_key, state, directed))

    transitions = []
    for item, edge in own_edges:
        for is_forward in (True, False):
            incoming, source = (
                DirectedEdge(edge, is_forward),
                get_state(item.edge_index, is_forward),
            )
            for tile_key, target, outgoing in departures[incoming.end.node_id]:
                if outgoing.edge is not edge:
                    passage = Passage(incoming, outgoing)
                    cost = get_passage_cost(passage) + get_edge_cost(outgoing.edge)
                    transitions.append((source, tile_key, target, max(cost, MIN_COST)))

    summaries = [(get_bounds(edge.points), item.component) for item, edge in own_edges]
    return PackedTile(
        key,
        np.array(summaries, SUMMARY_DTYPE).tobytes(),
        np.array(transitions, TRANSITION_DTYPE).tobytes(),
        [item.record for item, _ in own_edges],
    )


def get_state(edge_index: int, is_forward: bool) -> int:
    return 2 * edge_index + (not is_forward)


class Tile:
    """An unpacked tile. It is immutable, so requests share it."""

    def __init__(self, packed: PackedTile) -> None:
        self.key = packed.key
        self.state_count = 2 * len(packed.records)
        self._records = packed.records
        self.byte_count = sum(map(len, (packed.summaries, packed.transitions, *packed.records)))
        summaries = np.frombuffer(packed.summaries, SUMMARY_DTYPE)
        self.edge_bounds = np.ascontiguousarray(summaries["bounds"].T)
        self.bounds = get_bounds(summaries["bounds"].reshape(-1, 2).tolist())
        self.components = summaries["component"].copy()

        transitions = np.frombuffer(packed.transitions, TRANSITION_DTYPE)
        self.transition_counts = np.bincount(
            transitions["source"], minlength=self.state_count
        ).astype(np.int32)
        self.targets = transitions["target"].copy()
        self.costs = transitions["cost"].copy()
        # For each transition into another tile: its index, that tile's key and the state in it.
        indexes = np.flatnonzero(transitions["target_tile"] != self.key)
        self.exits = np.column_stack(
            (indexes, transitions["target_tile"][indexes], self.targets[indexes])
        )

    def get_edge(self, edge_index: int) -> Edge:
        return _decode_edge(self._records[edge_index])

"""Finds the cheapest sequence of edges between two snaps."""

from bisect import bisect_right
from itertools import accumulate

import numpy as np
from numpy.typing import ArrayLike
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra

from waychime.domain.directions.snapping import Snap
from waychime.domain.geometry import Line, measure_turn
from waychime.domain.graph.passage_costs import get_edge_cost
from waychime.domain.graph.passages import DirectedEdge
from waychime.domain.graph.tiles import MIN_COST, Tile, get_state

# Turning back must save this much; it is disorienting, and dangerous on a crossing.
TURN_BACK_COST_M = 60
MIN_TURN_BACK_ANGLE_DEG = 110


def find_path(
    tiles: list[Tile], start: Snap, end: Snap, heading_deg: float | None
) -> list[DirectedEdge] | None:
    """`tiles` belong to one region and are sorted by key."""
    if (start.tile, start.edge_index) == (end.tile, end.edge_index):
        return [DirectedEdge(start.edge, end.offset_m >= start.offset_m)]

    first_states = list(accumulate((tile.state_count for tile in tiles), initial=0))

    def get_global_state(snap: Snap, is_forward: bool) -> int:
        return first_states[tiles.index(snap.tile)] + get_state(snap.edge_index, is_forward)

    start_costs = {
        get_global_state(start, is_forward): _get_start_cost(start, is_forward, heading_deg)
        for is_forward in (True, False)
    }
    graph = _join_tiles(tiles, first_states, start_costs)
    source = graph.shape[0] - 1
    [costs], [predecessors] = dijkstra(graph, indices=[source], return_predecessors=True)

    # A state's cost includes its whole edge, but the route stops at the snap.
    cost, state = min(
        (
            costs[get_global_state(end, is_forward)] - _get_remaining_cost(end, is_forward),
            get_global_state(end, is_forward),
        )
        for is_forward in (True, False)
    )
    if np.isinf(cost):
        return None
    path = []
    while state != source:
        tile_index = bisect_right(first_states, state) - 1
        edge_index, is_backward = divmod(state - first_states[tile_index], 2)
        path.append(DirectedEdge(tiles[tile_index].get_edge(edge_index), not is_backward))
        state = predecessors.item(state)
    return path[::-1]


def _join_tiles(
    tiles: list[Tile], first_states: list[int], start_costs: dict[int, float]
) -> csr_array:
    """Append two states: a sink for transitions that leave `tiles`, and the source."""
    sink = first_states[-1]
    transition_counts = [len(tile.targets) for tile in tiles]
    tile_first_states = np.array(first_states[:-1], np.int32)
    targets = np.concatenate([*(tile.targets for tile in tiles), [*start_costs]], dtype=np.int32)
    targets[: -len(start_costs)] += tile_first_states.repeat(transition_counts)
    costs = np.concatenate([*(tile.costs for tile in tiles), [*start_costs.values()]])
    row_lengths: list[ArrayLike] = [
        [0],
        *(tile.transition_counts for tile in tiles),
        [0, len(start_costs)],
    ]
    row_starts = np.concatenate(row_lengths, dtype=np.int32).cumsum(dtype=np.int32)

    exit_indexes, exit_keys, exit_targets = np.concatenate([tile.exits for tile in tiles]).T
    first_transitions = np.array([0, *accumulate(transition_counts[:-1])])
    exit_indexes += first_transitions.repeat([len(tile.exits) for tile in tiles])
    keys = np.array([tile.key for tile in tiles])
    tile_indexes = keys[:-1].searchsorted(exit_keys)
    targets[exit_indexes] = np.where(
        keys[tile_indexes] == exit_keys, tile_first_states[tile_indexes] + exit_targets, sink
    )
    return csr_array((costs, targets, row_starts), shape=(sink + 2, sink + 2))


def _get_start_cost(start: Snap, is_forward: bool, heading_deg: float | None) -> float:
    cost = max(_get_remaining_cost(start, is_forward), MIN_COST)
    if heading_deg is None:
        return cost
    step_m = 1 if is_forward else -1
    line = Line(start.edge.points)
    bearing_deg = line.get_bearing(start.offset_m - step_m, start.offset_m + step_m)
    is_turning_back = abs(measure_turn(heading_deg, bearing_deg)) >= MIN_TURN_BACK_ANGLE_DEG
    return cost + TURN_BACK_COST_M * is_turning_back


def _get_remaining_cost(snap: Snap, is_forward: bool) -> float:
    """Return the cost from the snap to the end of its edge."""
    fraction = snap.offset_m / snap.edge.length_m if snap.edge.length_m else 0
    return get_edge_cost(snap.edge) * (1 - fraction if is_forward else fraction)

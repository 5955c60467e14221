"""Finds the points of the graph at which a route starts and ends."""

import math
from bisect import bisect_right
from itertools import accumulate
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from waychime.domain.geometry import METRES_PER_DEGREE, Line, Point, Projection
from waychime.domain.graph.grid import do_bounds_overlap, expand_bounds
from waychime.domain.graph.model import Edge, PathType
from waychime.domain.graph.tiles import Tile

# Each penalty counts as extra distance. GPS cannot tell a sidewalk from the road beside it.
CENTER_LINE_PENALTY_M = 15
CROSSING_PENALTY_M = 8
# An end may move this much further to reach the component of the other end.
MAX_COMPONENT_DETOUR_M = 100
NEAR_DISTANCE_M = 30

_PENALTIES_M = {PathType.CROSSING: CROSSING_PENALTY_M, PathType.STAIRS: 2}


class Snap(NamedTuple):
    tile: Tile
    edge_index: int
    edge: Edge
    offset_m: float
    # The distance to the requested point, plus penalties.
    score_m: float


def find_snaps(tiles: list[Tile], point: Point, radius_m: float) -> dict[int, Snap]:
    """Return the best snap within radius_m for each component that is near enough."""
    # Most points lie beside a path, where the nearest tiles hold all that matters.
    near_radius_m = min(NEAR_DISTANCE_M + MAX_COMPONENT_DETOUR_M, radius_m)
    snaps = _find_snaps_within(tiles, point, near_radius_m)
    if not any(snap.score_m <= NEAR_DISTANCE_M for snap in snaps.values()):
        snaps = _find_snaps_within(tiles, point, radius_m)
    best_m = min((snap.score_m for snap in snaps.values()), default=0)
    return {
        component: snap
        for component, snap in snaps.items()
        if snap.score_m <= best_m + MAX_COMPONENT_DETOUR_M
    }


def pair_snaps(starts: dict[int, Snap], ends: dict[int, Snap]) -> tuple[Snap, Snap] | None:
    """Return the best start and end that share a component."""
    pairs = [(starts[component], ends[component]) for component in starts.keys() & ends.keys()]
    return min(pairs, key=lambda pair: pair[0].score_m + pair[1].score_m, default=None)


def _find_snaps_within(tiles: list[Tile], point: Point, radius_m: float) -> dict[int, Snap]:
    bounds = expand_bounds((*point, *point), radius_m)
    tiles = [tile for tile in tiles if do_bounds_overlap(tile.bounds, bounds)]
    if not tiles:
        return {}
    components = np.concatenate([tile.components for tile in tiles])
    first_indexes = list(accumulate((len(tile.components) for tile in tiles), initial=0))
    box_distances_m = _measure_box_distances(tiles, point)
    indexes = np.flatnonzero(box_distances_m <= radius_m)
    indexes = indexes[np.argsort(box_distances_m[indexes])]

    snaps: dict[int, Snap] = {}
    for component in set(components[indexes].tolist()):
        best_m = math.inf
        for index in indexes[components[indexes] == component].tolist():
            if box_distances_m[index] >= best_m:
                break
            tile_index = bisect_right(first_indexes, index) - 1
            tile, edge_index = tiles[tile_index], index - first_indexes[tile_index]
            edge = tile.get_edge(edge_index)
            distance_m, offset_m = Line(edge.points).locate_point(point)
            score_m = distance_m + _get_penalty(edge)
            if distance_m <= radius_m and score_m < best_m and _is_snappable(edge):
                snaps[component], best_m = Snap(tile, edge_index, edge, offset_m, score_m), score_m
    return snaps


def _measure_box_distances(tiles: list[Tile], point: Point) -> NDArray[np.float64]:
    """Return the distance to each edge's bounding box, a lower bound of that to the edge."""
    lon, lat = point
    min_lons, min_lats, max_lons, max_lats = np.hstack([tile.edge_bounds for tile in tiles])
    east_m = (np.minimum(np.maximum(min_lons, lon), max_lons) - lon) * (
        Projection(point).metres_per_lon_degree
    )
    north_m = (np.minimum(np.maximum(min_lats, lat), max_lats) - lat) * METRES_PER_DEGREE
    return np.asarray(np.sqrt(east_m * east_m + north_m * north_m))


def _is_snappable(edge: Edge) -> bool:
    return (
        edge.level >= 0
        and edge.allows_forward
        and edge.allows_backward
        and edge.path_type is not PathType.ELEVATOR
    )


def _get_penalty(edge: Edge) -> float:
    if edge.has_separate_sidewalk:
        return CENTER_LINE_PENALTY_M
    return _PENALTIES_M.get(edge.path_type, 0)

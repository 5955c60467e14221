"""Finds the points of the graph at which a route starts and ends."""

from collections.abc import Iterator
from typing import NamedTuple

import numpy as np

from waychime.domain.geometry import METRES_PER_DEGREE, Line, Point, Projection
from waychime.domain.graph.model import Edge, PathType
from waychime.domain.graph.tiles import Tile

# Each penalty counts as extra distance. GPS cannot tell a sidewalk from the road beside it.
CENTER_LINE_PENALTY_M = 15
CROSSING_PENALTY_M = 8
# An end may move this much further to reach the component of the other end.
MAX_COMPONENT_DETOUR_M = 100

_PENALTIES_M = {PathType.CROSSING: CROSSING_PENALTY_M, PathType.STAIRS: 2}


class Snap(NamedTuple):
    tile: Tile
    position: int
    edge: Edge
    offset_m: float
    # The distance to the requested point, plus penalties.
    score_m: float


def find_snaps(tiles: list[Tile], point: Point, radius_m: float) -> dict[int, Snap]:
    """Return the best snap within radius_m for each component that is near enough."""
    snaps: dict[int, Snap] = {}
    max_distance_m = radius_m
    for min_distance_m, tile, position in _list_edges_by_distance(tiles, point, radius_m):
        component = int(tile.components[position])
        best = snaps.get(component)
        if min_distance_m > max_distance_m:
            break
        if best and min_distance_m >= best.score_m:
            continue
        edge = tile.get_edge(position)
        if not _is_snappable(edge):
            continue
        distance_m, offset_m = Line(edge.points).locate_point(point)
        score_m = distance_m + _get_penalty(edge)
        if distance_m <= max_distance_m and (not best or score_m < best.score_m):
            snaps[component] = Snap(tile, position, edge, offset_m, score_m)
            max_distance_m = min(max_distance_m, distance_m + MAX_COMPONENT_DETOUR_M)
    return snaps


def pair_snaps(starts: dict[int, Snap], ends: dict[int, Snap]) -> tuple[Snap, Snap] | None:
    """Return the best start and end that share a component."""
    pairs = [(starts[component], ends[component]) for component in starts.keys() & ends.keys()]
    return min(pairs, key=lambda pair: pair[0].score_m + pair[1].score_m, default=None)


def _list_edges_by_distance(
    tiles: list[Tile], point: Point, radius_m: float
) -> Iterator[tuple[float, Tile, int]]:
    """Yield the edges whose bounding box lies within radius_m, nearest box first."""
    lon, lat = point
    min_lons, min_lats, max_lons, max_lats = np.hstack([tile.edge_bounds for tile in tiles])
    east_m = (np.clip(lon, min_lons, max_lons) - lon) * Projection(point).metres_per_lon_degree
    north_m = (np.clip(lat, min_lats, max_lats) - lat) * METRES_PER_DEGREE
    distances_m = np.sqrt(east_m**2 + north_m**2)
    first_indexes = np.cumsum([0, *(len(tile.components) for tile in tiles)])
    indexes = np.flatnonzero(distances_m <= radius_m)
    indexes = indexes[np.argsort(distances_m[indexes])]
    tile_indexes = np.searchsorted(first_indexes, indexes, side="right") - 1
    for index, tile_index in zip(indexes, tile_indexes, strict=True):
        yield float(distances_m[index]), tiles[tile_index], int(index - first_indexes[tile_index])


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

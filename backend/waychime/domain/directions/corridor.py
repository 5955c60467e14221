"""Chooses the tiles that a search reads."""

from waychime.domain.geometry import METRES_PER_DEGREE, Line, Point
from waychime.domain.graph.grid import TILE_GRID, expand_bounds, get_bounds

MIN_MARGIN_M = 300
MAX_FIRST_MARGIN_M = 1500
MAX_MARGIN_M = 5000
MARGIN_RATIO = 0.25
MARGIN_GROWTH_FACTOR = 3

_TILE_SIZE_M = TILE_GRID.cell_size_deg * METRES_PER_DEGREE


def list_margins(straight_distance_m: float) -> list[float]:
    """Return the widening margins to try around the straight line between the ends."""
    margin_m = min(max(MARGIN_RATIO * straight_distance_m, MIN_MARGIN_M), MAX_FIRST_MARGIN_M)
    return [margin_m, margin_m * MARGIN_GROWTH_FACTOR, MAX_MARGIN_M]


def is_detour_acceptable(length_m: float, straight_distance_m: float, margin_m: float) -> bool:
    """A longer route suggests an obstacle, with a shorter path around it outside the corridor."""
    return length_m <= straight_distance_m + 2 * max(margin_m, MARGIN_RATIO * straight_distance_m)


def list_tile_keys(origin: Point, destination: Point, margin_m: float) -> list[int]:
    """Cover the straight line with overlapping boxes; one box would be mostly corners."""
    line = Line((origin, destination))
    section_m = max(margin_m, _TILE_SIZE_M)
    keys = set()
    for index in range(int(line.length_m // section_m) + 1):
        ends = line.get_point(index * section_m), line.get_point((index + 1) * section_m)
        keys.update(TILE_GRID.list_keys(expand_bounds(get_bounds(ends), margin_m)))
    return sorted(keys)

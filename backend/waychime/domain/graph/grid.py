"""Square cells of longitude and latitude, each identified by an integer key."""

import math
from collections.abc import Iterable
from typing import NamedTuple

from waychime.domain.geometry import METRES_PER_DEGREE, Point, Projection

# min_lon, min_lat, max_lon, max_lat
Bounds = tuple[float, float, float, float]

_COLUMN_STRIDE = 100_000
# Towards the poles a margin in metres spans any number of degrees.
_MAX_LON_MARGIN_DEG = 1.0


class Grid(NamedTuple):
    cell_size_deg: float

    def get_key(self, point: Point) -> int:
        column = math.floor((point[0] + 180) / self.cell_size_deg)
        return column * _COLUMN_STRIDE + math.floor((point[1] + 90) / self.cell_size_deg)

    def get_bounds(self, key: int) -> Bounds:
        column, row = divmod(key, _COLUMN_STRIDE)
        lon, lat = column * self.cell_size_deg - 180, row * self.cell_size_deg - 90
        return lon, lat, lon + self.cell_size_deg, lat + self.cell_size_deg

    def list_keys(self, bounds: Bounds) -> list[int]:
        first_column, first_row = divmod(self.get_key(bounds[:2]), _COLUMN_STRIDE)
        last_column, last_row = divmod(self.get_key(bounds[2:]), _COLUMN_STRIDE)
        return [
            column * _COLUMN_STRIDE + row
            for column in range(first_column, last_column + 1)
            for row in range(first_row, last_row + 1)
        ]


# The unit of storage and caching: about 550 m from south to north.
TILE_GRID = Grid(0.005)
# The unit of work during an import, which bounds its memory.
BLOCK_GRID = Grid(0.02)


def get_bounds(points: Iterable[Point]) -> Bounds:
    lons, lats = zip(*points, strict=True)
    return min(lons), min(lats), max(lons), max(lats)


def expand_bounds(bounds: Bounds, margin_m: float) -> Bounds:
    min_lon, min_lat, max_lon, max_lat = bounds
    lon_scale = Projection((0, max(abs(min_lat), abs(max_lat)))).metres_per_lon_degree
    lon_margin = min(margin_m / abs(lon_scale), _MAX_LON_MARGIN_DEG)
    lat_margin = margin_m / METRES_PER_DEGREE
    return (
        max(min_lon - lon_margin, -180),
        max(min_lat - lat_margin, -90),
        min(max_lon + lon_margin, 180),
        min(max_lat + lat_margin, 90),
    )


def do_bounds_overlap(first: Bounds, second: Bounds) -> bool:
    return (
        first[0] <= second[2]
        and second[0] <= first[2]
        and first[1] <= second[3]
        and second[1] <= first[3]
    )

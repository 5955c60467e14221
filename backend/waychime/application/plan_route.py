"""Plans a walk between two points."""

from sqlalchemy import Engine

from waychime.domain.directions.corridor import is_detour_acceptable, list_margins, list_tile_keys
from waychime.domain.directions.describe_route import describe_route
from waychime.domain.directions.edge_parts import EdgePart, list_edge_parts
from waychime.domain.directions.errors import (
    NoPathError,
    OutsideMapError,
    RouteTooLongError,
    TooFarFromPathError,
)
from waychime.domain.directions.model import Directions
from waychime.domain.directions.route import Route
from waychime.domain.directions.search import find_path
from waychime.domain.directions.snapping import find_snaps, pair_snaps
from waychime.domain.geometry import Point, measure_distance
from waychime.domain.graph.tiles import Tile
from waychime.domain.graph.ways import MAX_WAY_LENGTH_M
from waychime.persistence.tiles import find_tiles, has_tiles

MAX_ROUTE_LENGTH_M = 30_000
MAX_SNAP_DISTANCE_M = 500
# An end with no tile within this distance lies outside the map.
MAP_COVERAGE_RADIUS_M = 2000


def plan_route(
    engine: Engine, origin: Point, destination: Point, heading_deg: float | None = None
) -> Directions:
    straight_distance_m = measure_distance(origin, destination)
    if straight_distance_m > MAX_ROUTE_LENGTH_M:
        _require_map_coverage(engine, "from", origin)
        _require_map_coverage(engine, "to", destination)
        raise RouteTooLongError(f"from and to are more than {MAX_ROUTE_LENGTH_M} m apart.")

    for margin_m in list_margins(straight_distance_m):
        regions = find_tiles(engine, list_tile_keys(origin, destination, margin_m))
        parts = _find_edge_parts(engine, regions, (origin, destination), margin_m, heading_deg)
        length_m = sum(part.length_m for part in parts)
        if parts and is_detour_acceptable(length_m, straight_distance_m, margin_m):
            break
    if not parts:
        raise NoPathError("No walkable path connects from and to.")
    if length_m > MAX_ROUTE_LENGTH_M:
        raise RouteTooLongError(f"The route is longer than {MAX_ROUTE_LENGTH_M} m.")
    return describe_route(Route(parts))


def _find_edge_parts(
    engine: Engine,
    regions: list[list[Tile]],
    ends: tuple[Point, Point],
    margin_m: float,
    heading_deg: float | None,
) -> list[EdgePart]:
    """Return an empty list if a wider corridor may hold a route."""
    # An edge reaches up to MAX_WAY_LENGTH_M out of its tile.
    radius_m = min(margin_m - MAX_WAY_LENGTH_M, MAX_SNAP_DISTANCE_M)
    start_snaps, end_snaps = (
        [find_snaps(tiles, end, radius_m) for tiles in regions] for end in ends
    )
    candidates = [
        (tiles, *pair)
        for tiles, pair in zip(regions, map(pair_snaps, start_snaps, end_snaps), strict=True)
        if pair
    ]
    if not candidates and radius_m == MAX_SNAP_DISTANCE_M:
        for parameter, point, snaps in zip(
            ("from", "to"), ends, (start_snaps, end_snaps), strict=True
        ):
            if not any(snaps):
                _require_map_coverage(engine, parameter, point)
                raise TooFarFromPathError(
                    f"{parameter} is more than {MAX_SNAP_DISTANCE_M} m from any path."
                )
        raise NoPathError("from and to lie on paths that are not connected.")

    # Where regions overlap, the one that comes closest to both ends wins.
    for tiles, start, end in sorted(candidates, key=lambda item: item[1].score_m + item[2].score_m):
        if path := find_path(tiles, start, end, heading_deg):
            return list_edge_parts(path, start.offset_m, end.offset_m)
    return []


def _require_map_coverage(engine: Engine, parameter: str, point: Point) -> None:
    if not has_tiles(engine, list_tile_keys(point, point, MAP_COVERAGE_RADIUS_M)):
        raise OutsideMapError(f"{parameter} lies outside the imported regions.")

"""Reads graph tiles, and keeps the most recently used ones in memory."""

from collections import defaultdict
from collections.abc import Sequence
from threading import Lock
from typing import Any

from cachetools import LRUCache
from sqlalchemy import Engine
from sqlalchemy.exc import DBAPIError

from waychime.domain.errors import ServiceUnavailableError
from waychime.domain.graph.model import GRAPH_SCHEMA_VERSION
from waychime.domain.graph.tiles import PackedTile, Tile

TILE_CACHE_BYTES = 128 * 1024 * 1024

_LIST_TILES = (
    "SELECT CAST(id AS text), region_id FROM graph_tiles"
    " WHERE key = ANY (CAST(%s AS bigint[])) ORDER BY key"
)
_READ_TILES = (
    "SELECT CAST(id AS text), schema_version, key, summaries, transitions, records"
    " FROM graph_tiles WHERE id = ANY (CAST(%s AS uuid[]))"
)

# A re-import gives its tiles new ids, so an entry is never stale.
_cache: LRUCache[str, Tile] = LRUCache(TILE_CACHE_BYTES, getsizeof=lambda tile: tile.byte_count)
_cache_lock = Lock()


def find_tiles(engine: Engine, keys: list[int]) -> list[list[Tile]]:
    """Return for each region its tiles with the given keys, sorted by key."""
    while True:
        rows = _fetch_rows(engine, _LIST_TILES, keys)
        tiles = _get_tiles(engine, [tile_id for tile_id, _ in rows])
        # Tiles are missing if a re-import committed between the two queries.
        if len(tiles) == len(rows):
            tiles_by_region = defaultdict(list)
            for tile_id, region_id in rows:
                tiles_by_region[region_id].append(tiles[tile_id])
            return list(tiles_by_region.values())


def has_tiles(engine: Engine, keys: list[int]) -> bool:
    return bool(_fetch_rows(engine, _LIST_TILES, keys))


def _get_tiles(engine: Engine, tile_ids: list[str]) -> dict[str, Tile]:
    with _cache_lock:
        tiles = {tile_id: _cache[tile_id] for tile_id in tile_ids if tile_id in _cache}
    if missing_ids := [tile_id for tile_id in tile_ids if tile_id not in tiles]:
        for tile_id, schema_version, *columns in _fetch_rows(engine, _READ_TILES, missing_ids):
            if schema_version != GRAPH_SCHEMA_VERSION:
                raise ServiceUnavailableError(
                    f"The map has schema_version {schema_version}; "
                    f"this server reads {GRAPH_SCHEMA_VERSION}."
                )
            tiles[tile_id] = Tile(PackedTile(*columns))
            with _cache_lock:
                _cache[tile_id] = tiles[tile_id]
    return tiles


def _fetch_rows(
    engine: Engine, query: str, values: list[int] | list[str]
) -> Sequence[Sequence[Any]]:
    """Retry once if the pooled connection was closed, since `engine` does not ping it first."""
    # Keys and UUIDs need no quoting, and psycopg adapts a list element by element in Python.
    array_literal = "{" + ",".join(map(str, values)) + "}"

    def execute_query() -> Sequence[Sequence[Any]]:
        with engine.connect() as connection:
            return connection.exec_driver_sql(query, (array_literal,)).all()

    try:
        return execute_query()
    except DBAPIError as error:
        if not error.connection_invalidated:
            raise
        return execute_query()

"""Reads graph tiles, and keeps the most recently used ones in memory."""

from collections import defaultdict
from threading import Lock

from cachetools import LRUCache
from sqlalchemy import text
from sqlalchemy.orm import Session

from waychime.domain.errors import ServiceUnavailableError
from waychime.domain.graph.model import GRAPH_SCHEMA_VERSION
from waychime.domain.graph.tiles import PackedTile, Tile

TILE_CACHE_BYTES = 128 * 1024 * 1024

_LIST_TILES = text(
    "SELECT CAST(id AS text), region_id FROM graph_tiles"
    " WHERE key = ANY (CAST(:keys AS bigint[])) ORDER BY key"
)
_READ_TILES = text(
    "SELECT CAST(id AS text), schema_version, key, summaries, transitions, records"
    " FROM graph_tiles WHERE id = ANY (CAST(:ids AS uuid[]))"
)

# A re-import gives its tiles new ids, so an entry is never stale.
_cache: LRUCache[str, Tile] = LRUCache(TILE_CACHE_BYTES, getsizeof=lambda tile: tile.byte_count)
_cache_lock = Lock()


def find_tiles(session: Session, keys: list[int]) -> list[list[Tile]]:
    """Return for each region its tiles with the given keys, sorted by key."""
    while True:
        rows = session.execute(_LIST_TILES, {"keys": keys}).all()
        tiles = _get_tiles(session, [tile_id for tile_id, _ in rows])
        # Tiles are missing if a re-import committed between the two queries.
        if len(tiles) == len(rows):
            tiles_by_region = defaultdict(list)
            for tile_id, region_id in rows:
                tiles_by_region[region_id].append(tiles[tile_id])
            return list(tiles_by_region.values())


def has_tiles(session: Session, keys: list[int]) -> bool:
    return session.execute(_LIST_TILES, {"keys": keys}).first() is not None


def _get_tiles(session: Session, tile_ids: list[str]) -> dict[str, Tile]:
    with _cache_lock:
        tiles = {tile_id: _cache[tile_id] for tile_id in tile_ids if tile_id in _cache}
    if missing_ids := [tile_id for tile_id in tile_ids if tile_id not in tiles]:
        for tile_id, schema_version, *columns in session.execute(_READ_TILES, {"ids": missing_ids}):
            if schema_version != GRAPH_SCHEMA_VERSION:
                raise ServiceUnavailableError(
                    f"The map has schema_version {schema_version}; "
                    f"this server reads {GRAPH_SCHEMA_VERSION}."
                )
            tiles[tile_id] = Tile(PackedTile(*columns))
            with _cache_lock:
                _cache[tile_id] = tiles[tile_id]
    return tiles

"""Imports an OpenStreetMap extract as a region."""

from collections.abc import Iterator
from itertools import count
from pathlib import Path

from sqlalchemy.orm import Session

from waychime.application.import_places import import_places
from waychime.application.progress import ProgressTracker
from waychime.domain.graph.components import find_routable_components, label_block_components
from waychime.domain.graph.edges import EdgeBuilder
from waychime.domain.graph.errors import MapFileError
from waychime.domain.graph.grid import BLOCK_GRID, expand_bounds, get_bounds
from waychime.domain.graph.squares import Square, build_square_ways
from waychime.domain.graph.tiles import pack_tile
from waychime.domain.graph.ways import MAX_WAY_LENGTH_M, TaggedNode, Way
from waychime.persistence import regions
from waychime.persistence.graph_source import read_graph_objects
from waychime.persistence.graph_staging import GraphStaging

# A block's ways start inside it, and their edges depend on what lies up to 50 m further.
BLOCK_MARGIN_M = MAX_WAY_LENGTH_M + 50


def import_region(
    session: Session,
    name: str,
    map_path: Path,
    track_progress: ProgressTracker = lambda items, _: items,
) -> int:
    """Replace the region `name` in one transaction, which this ends; return its edge count.

    Requests read the previous data until the commit, and after any failure.
    """
    try:
        region_id = regions.replace_region(session, name)
        edge_count = _import_graph(session, region_id, map_path, track_progress)
        import_places(session, region_id, map_path, track_progress)
        session.commit()
    except BaseException:
        session.rollback()
        raise
    return edge_count


def _import_graph(
    session: Session, region_id: int, map_path: Path, track_progress: ProgressTracker
) -> int:
    staging = GraphStaging(session)
    synthetic_ids = count(-1, -1)
    staging.add_objects(track_progress(read_graph_objects(map_path, synthetic_ids), "Reading ways"))
    staging.index_objects()
    for block_key in track_progress(staging.list_block_keys(Square), "Squares"):
        _add_square_ways(staging, block_key, synthetic_ids)

    edge_count = 0
    block_keys = {*staging.list_block_keys(Way), *staging.list_block_keys(TaggedNode)}
    for block_key in track_progress(sorted(block_keys), "Edges"):
        edge_count += _add_block_edges(session, staging, region_id, block_key, edge_count)
    if edge_count == 0:
        raise MapFileError(f"{map_path.name} has no walkable way.")

    components = find_routable_components(staging.get_label_lengths(), staging.list_joined_labels())
    for tile_key in track_progress(staging.index_edges(components), "Tiles"):
        regions.add_tile(session, region_id, pack_tile(tile_key, staging.find_tile_edges(tile_key)))
    return edge_count


def _add_square_ways(staging: GraphStaging, block_key: int, synthetic_ids: Iterator[int]) -> None:
    for square in staging.find_objects(Square, BLOCK_GRID.get_bounds(block_key)):
        outline = [node.point for node in square.rings[0]]
        if BLOCK_GRID.get_key(outline[0]) == block_key:
            ways = staging.find_objects(Way, get_bounds(outline))
            staging.add_objects(build_square_ways(square, ways, synthetic_ids))


def _add_block_edges(
    session: Session, staging: GraphStaging, region_id: int, block_key: int, first_label: int
) -> int:
    """Return the number of edges added. Their component labels start at first_label."""
    bounds = expand_bounds(BLOCK_GRID.get_bounds(block_key), BLOCK_MARGIN_M)
    ways, nodes = staging.find_objects(Way, bounds), staging.find_objects(TaggedNode, bounds)
    if not ways:
        return 0
    builder = EdgeBuilder(ways, nodes)
    edges, streets = [], []
    for way in ways:
        if BLOCK_GRID.get_key(way.nodes[0].point) == block_key:
            way_edges = list(builder.build_edges(way))
            edges += way_edges
            if not way.is_chord:
                streets += way_edges
    staging.add_edges(edges, (first_label + label for label in label_block_components(edges)))
    regions.add_streets(session, region_id, streets)
    own_nodes = (node for node in nodes if BLOCK_GRID.get_key(node.point) == block_key)
    crossings = filter(None, map(builder.find_mapped_crossing, own_nodes))
    regions.add_crossings(session, region_id, crossings)
    return len(edges)

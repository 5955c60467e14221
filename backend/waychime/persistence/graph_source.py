"""Streams the objects of the walking graph from an .osm.pbf or .osm file."""

from collections.abc import Iterable, Iterator
from pathlib import Path
from tempfile import TemporaryDirectory

import osmium
from osmium.osm import Area, NodeRef

from waychime.domain.graph.errors import MapFileError
from waychime.domain.graph.node_tags import UNTAGGED_NODE, read_node_profile
from waychime.domain.graph.squares import Square
from waychime.domain.graph.way_tags import WAY_KEYS, is_square, read_way_profile
from waychime.domain.graph.ways import Node, TaggedNode, Way, split_way
from waychime.persistence.map_file import describe_map_file


def read_graph_objects(
    map_path: Path, synthetic_ids: Iterator[int]
) -> Iterator[TaggedNode | Way | Square]:
    try:
        with TemporaryDirectory() as index_directory:
            yield from _read_objects(_build_processor(map_path, index_directory), synthetic_ids)
    except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
        raise MapFileError(f"Cannot read {map_path.name}: {str(error).rstrip('.?')}.") from error


def _build_processor(map_path: Path, index_directory: str) -> osmium.FileProcessor:
    way_filter = osmium.filter.KeyFilter(*WAY_KEYS)
    way_filter.enable_for(osmium.osm.WAY | osmium.osm.AREA | osmium.osm.RELATION)
    return (
        osmium.FileProcessor(describe_map_file(map_path))
        # On disk, because this index has an entry for every node of the file.
        .with_locations(f"sparse_file_array,{index_directory}/locations")
        .with_areas(osmium.filter.KeyFilter("highway"))
        .with_filter(way_filter)
    )


def _read_objects(
    processor: osmium.FileProcessor, synthetic_ids: Iterator[int]
) -> Iterator[TaggedNode | Way | Square]:
    has_read_way = False
    for item in processor:
        if isinstance(item, osmium.osm.Node):
            # osmium reports either kind of node as missing from its ways. A road would
            # then be dropped, and a route would cross it without a crossing.
            if has_read_way:
                raise ValueError(f"node {item.id} follows a way. Run `osmium sort` on the file")
            if not item.location.valid():
                raise ValueError(f"node {item.id} has no valid lat and lon")
            if item.tags and (profile := read_node_profile(dict(iter(item.tags)))) != UNTAGGED_NODE:
                yield TaggedNode(item.id, (item.lon, item.lat), profile)
        elif isinstance(item, osmium.osm.Way):
            has_read_way = True
            yield from _read_way(item, synthetic_ids)
        elif isinstance(item, Area):
            yield from _read_area(item)


def _read_way(way: osmium.osm.Way, synthetic_ids: Iterator[int]) -> Iterator[Way]:
    tags = dict(way.tags)
    profile = read_way_profile(tags)
    if profile is None:
        return
    nodes = list(_read_nodes(way.nodes))
    # A complete square arrives again as an area. Of a cut one, only the outline remains.
    if not (is_square(tags, is_relation=False) and all(nodes) and way.is_closed()):
        for part in split_way(nodes, synthetic_ids):
            yield Way(part, profile)


def _read_area(area: Area) -> Iterator[Square]:
    tags = dict(area.tags)
    profile = read_way_profile(tags) if is_square(tags, not area.from_way()) else None
    if profile and profile.path_type:
        for outer_ring in area.outer_rings():
            rings = (outer_ring, *area.inner_rings(outer_ring))
            yield Square(tuple(tuple(filter(None, _read_nodes(ring))) for ring in rings), profile)


def _read_nodes(references: Iterable[NodeRef]) -> Iterator[Node | None]:
    for reference in references:
        # osmium stores no location for such a node, which would silently drop its ways.
        if reference.ref < 0:
            raise ValueError(
                f"node {reference.ref} has a negative id. Run `osmium renumber` on the file."
            )
        location = reference.location
        yield Node(reference.ref, (location.lon, location.lat)) if location.valid() else None

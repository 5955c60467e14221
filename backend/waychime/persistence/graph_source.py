"""Streams the objects of the walking graph from an .osm.pbf or .osm file."""

from collections.abc import Iterable, Iterator
from pathlib import Path
from tempfile import TemporaryDirectory

import osmium
from osmium.osm import Area, NodeRef

from waychime.domain.graph.errors import MapFileError
from waychime.domain.graph.node_tags import NODE_KEYS, UNTAGGED_NODE, read_node_profile
from waychime.domain.graph.squares import Square
from waychime.domain.graph.way_tags import WAY_KEYS, is_square, read_way_profile
from waychime.domain.graph.ways import Node, TaggedNode, Way, split_way

# An extract lacks nodes only along its border. An unsorted file appears to lack most of them.
MAX_INCOMPLETE_FRACTION = 0.8
MIN_SAMPLE_WAY_COUNT = 10


def read_graph_objects(
    map_path: Path, synthetic_ids: Iterator[int]
) -> Iterator[TaggedNode | Way | Square]:
    node_filter = osmium.filter.KeyFilter(*NODE_KEYS)
    node_filter.enable_for(osmium.osm.NODE)
    way_filter = osmium.filter.KeyFilter(*WAY_KEYS)
    way_filter.enable_for(osmium.osm.WAY | osmium.osm.AREA | osmium.osm.RELATION)
    with TemporaryDirectory() as index_directory:
        processor = (
            osmium.FileProcessor(map_path)
            # On disk, because this index has an entry for every node of the file.
            .with_locations(f"sparse_file_array,{index_directory}/locations")
            .with_areas(osmium.filter.KeyFilter("highway"))
            .with_filter(node_filter)
            .with_filter(way_filter)
        )
        way_count = incomplete_way_count = 0
        try:
            for item in processor:
                if isinstance(item, osmium.osm.Node):
                    yield from _read_node(item)
                elif isinstance(item, osmium.osm.Way):
                    way_count += 1
                    incomplete_way_count += not all(node.location.valid() for node in item.nodes)
                    yield from _read_way(item, synthetic_ids)
                elif isinstance(item, Area):
                    yield from _read_area(item)
        except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
            raise MapFileError(f"Cannot read {map_path.name}: {error}") from error
    if (
        way_count >= MIN_SAMPLE_WAY_COUNT
        and incomplete_way_count > MAX_INCOMPLETE_FRACTION * way_count
    ):
        raise MapFileError(
            f"{incomplete_way_count} of the {way_count} ways in {map_path.name} lack nodes. "
            "The file must list nodes before ways; `osmium sort` reorders it."
        )


def _read_node(node: osmium.osm.Node) -> Iterator[TaggedNode]:
    profile = read_node_profile(dict(node.tags))
    if profile != UNTAGGED_NODE and node.location.valid():
        yield TaggedNode(node.id, (node.lon, node.lat), profile)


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

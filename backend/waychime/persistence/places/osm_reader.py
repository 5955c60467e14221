"""Streams the objects that search needs out of an OpenStreetMap file."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass, field
from itertools import groupby
from pathlib import Path
from tempfile import TemporaryDirectory

import osmium
from osmium.osm import Node, Relation, Way

from waychime.domain.graph.node_tags import Tags
from waychime.domain.places.names import read_names
from waychime.domain.places.tags import read_category
from waychime.persistence.map_file import describe_map_file

_PLACE_RELATION_TYPES = ("multipolygon", "site", "building")


@dataclass(frozen=True)
class MapPart:
    """A node, a way, or one member of a relation with the relation's tags."""

    # Such as "w42". The members of a relation share the relation's.
    object_id: str
    tags: Tags
    wkt: str

    @property
    def is_node(self) -> bool:
        return self.object_id.startswith("n")


@dataclass
class _Relations:
    """Both mappings are keyed by the member's object id."""

    places: dict[str, list[tuple[str, Tags]]] = field(default_factory=lambda: defaultdict(list))
    street_names: dict[str, str] = field(default_factory=dict)


def read_map_parts(map_path: Path) -> Iterator[MapPart]:
    """Yield each tagged node and way, and each member of a relation that is a place."""
    relations = _read_relations(map_path)
    # Untagged ways pass, because they may be members of a relation.
    untagged_node_filter = osmium.filter.EmptyTagFilter()
    untagged_node_filter.enable_for(osmium.osm.NODE)
    # Node locations go to a file, so that memory does not grow with the region.
    with TemporaryDirectory() as directory:
        processor = (
            osmium.FileProcessor(describe_map_file(map_path), osmium.osm.NODE | osmium.osm.WAY)
            .with_locations(f"sparse_file_array,{directory}/node_locations")
            .with_filter(untagged_node_filter)
        )
        for osm_object in processor:
            assert isinstance(osm_object, Node | Way)
            yield from _list_parts(osm_object, relations)


def _read_relations(map_path: Path) -> _Relations:
    relations = _Relations()
    relation_types = (*_PLACE_RELATION_TYPES, "associatedStreet")
    type_filter = osmium.filter.TagFilter(*(("type", value) for value in relation_types))
    for relation in osmium.FileProcessor(
        describe_map_file(map_path), osmium.osm.RELATION
    ).with_filter(type_filter):
        assert isinstance(relation, Relation)
        tags = _read_tags(relation)
        member_ids = [f"{member.type}{member.ref}" for member in relation.members]
        if tags["type"] == "associatedStreet":
            if "name" in tags:
                relations.street_names.update(dict.fromkeys(member_ids, tags["name"]))
        elif _is_searchable(tags):
            for member_id in member_ids:
                relations.places[member_id].append((f"r{relation.id}", tags))
    return relations


def _list_parts(osm_object: Node | Way, relations: _Relations) -> list[MapPart]:
    object_id = f"{osm_object.type_str()}{osm_object.id}"
    tags = _read_tags(osm_object)
    if "addr:housenumber" in tags and object_id in relations.street_names:
        tags.setdefault("addr:street", relations.street_names[object_id])
    owners = list(relations.places.get(object_id, ()))
    if _is_searchable(tags) or "entrance" in tags:
        owners.append((object_id, tags))
    wkt = _format_wkt(osm_object) if owners else None
    return [MapPart(owner_id, owner_tags, wkt) for owner_id, owner_tags in owners] if wkt else []


def _read_tags(osm_object: Node | Way | Relation) -> dict[str, str]:
    # dict(osm_object.tags) would look up each key again in the C++ list.
    return dict(iter(osm_object.tags))


def _is_searchable(tags: Tags) -> bool:
    return "addr:housenumber" in tags or read_category(tags, bool(read_names(tags))) is not None


def _format_wkt(osm_object: Node | Way) -> str | None:
    if isinstance(osm_object, Node):
        return f"POINT({osm_object.lon} {osm_object.lat})" if osm_object.location.valid() else None
    # A way at the edge of an extract lacks nodes. Its remaining runs are never joined.
    locations = (node.location for node in osm_object.nodes)
    runs = [
        [f"{location.lon} {location.lat}" for location in run]
        for is_valid, run in groupby(locations, key=lambda location: location.valid())
        if is_valid
    ]
    lines = [f"({','.join(run)})" for run in runs if len(set(run)) > 1]
    return f"MULTILINESTRING({','.join(lines)})" if lines else None

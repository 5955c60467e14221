"""Builds small .osm files. Positions are metres east and north of ORIGIN."""

from itertools import count
from xml.etree.ElementTree import Element, ElementTree, SubElement

from waychime.domain.geometry import Projection

ORIGIN = (24.94, 60.17)
PROJECTION = Projection(ORIGIN)
ABSENT_NODE_ID = 999_999


class PlaceMap:
    def __init__(self):
        self._ids = count(1)
        self._elements = []

    def add_node(self, position, tags=None):
        lon, lat = PROJECTION.to_point(position)
        return self._add_element("node", tags, lat=f"{lat:.7f}", lon=f"{lon:.7f}")[0]

    def add_shop(self, name, position=(0, 100), tags=None):
        return self.add_node(position, {"shop": "clothes", "name": name, **(tags or {})})

    def add_house(self, street_name, house_number, position):
        return self.add_node(
            position, {"addr:street": street_name, "addr:housenumber": house_number}
        )

    def add_way(self, nodes, tags=None):
        """Each node is a position or the id of an added node."""
        node_ids = [self._get_node_id(node) for node in nodes]
        way_id, way = self._add_element("way", tags)
        for node_id in node_ids:
            SubElement(way, "nd", ref=str(node_id))
        return way_id

    def add_street(self, name, nodes, tags=None):
        return self.add_way(nodes, {"highway": "residential", "name": name, **(tags or {})})

    def add_area(self, nodes, tags):
        node_ids = [self._get_node_id(node) for node in nodes]
        return self.add_way([*node_ids, node_ids[0]], tags)

    def add_relation(self, members, tags):
        """Each member is (type, id, role)."""
        relation = self._add_element("relation", tags)[1]
        for member_type, member_id, role in members:
            SubElement(relation, "member", type=member_type, ref=str(member_id), role=role)

    def write_file(self, path):
        root = Element("osm", version="0.6")
        for element_type in ("node", "way", "relation"):
            root.extend(element for element in self._elements if element.tag == element_type)
        ElementTree(root).write(path, encoding="utf-8", xml_declaration=True)
        return path

    def _get_node_id(self, node):
        return node if isinstance(node, int) else self.add_node(node)

    def _add_element(self, element_type, tags, **attributes):
        element_id = next(self._ids)
        element = Element(element_type, id=str(element_id), version="1", **attributes)
        for key, value in (tags or {}).items():
            SubElement(element, "tag", k=key, v=value)
        self._elements.append(element)
        return element_id, element


def get_position(place):
    east_m, north_m = PROJECTION.to_positions([(place["lon"], place["lat"])])[0]
    return round(east_m), round(north_m)


def list_names(places):
    return [place["name"] for place in places]

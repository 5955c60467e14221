"""Converts an ASCII drawing of a map to an .osm file.

Each letter or digit is a node, and other characters only illustrate. North is up.
A way is named by its nodes in order: {"ABC": {"highway": "footway"}}.
"""

import math
from textwrap import dedent
from xml.etree.ElementTree import Element, ElementTree, SubElement

ORIGIN = (24.94, 60.17)
METRES_PER_DEGREE = 111_195

FOOTWAY = {"highway": "footway"}
SIDEWALK = {"highway": "footway", "footway": "sidewalk"}
CROSSWALK = {"highway": "footway", "footway": "crossing"}
STAIRS = {"highway": "steps"}
SIGNALS = {"highway": "crossing", "crossing": "traffic_signals"}
ACOUSTIC_SIGNALS = {**SIGNALS, "traffic_signals:sound": "yes"}
ZEBRA = {"highway": "crossing", "crossing": "marked"}


def build_road(name, highway="residential", **tags):
    return {"highway": highway, "name": name, **tags}


class AsciiMap:
    def __init__(self, drawing, ways, nodes=None, cell_m=10, origin=ORIGIN, relations=()):
        """`drawing` is text, or a dict of node positions in metres east and north."""
        self.ways, self.nodes, self.relations = ways, nodes or {}, relations
        self.origin = origin
        self.positions = drawing if isinstance(drawing, dict) else _parse_drawing(drawing, cell_m)

    def get_lat_lon(self, location):
        """`location` is a node's name or a position in metres."""
        east_m, north_m = self.positions.get(location, location)
        lon_scale = METRES_PER_DEGREE * math.cos(math.radians(self.origin[1]))
        return self.origin[1] + north_m / METRES_PER_DEGREE, self.origin[0] + east_m / lon_scale

    def format_location(self, location):
        return "{:.7f},{:.7f}".format(*self.get_lat_lon(location))

    def write_file(self, path):
        """A node that a way names and the drawing lacks is omitted, as in a cut extract."""
        root = Element("osm", version="0.6")
        for name in sorted(self.positions):
            lat, lon = self.format_location(name).split(",")
            node = SubElement(root, "node", id=str(ord(name)), lat=lat, lon=lon)
            _add_tags(node, self.nodes.get(name, {}))
        way_ids = {names: str(index) for index, names in enumerate(self.ways, start=1)}
        for names, tags in self.ways.items():
            way = SubElement(root, "way", id=way_ids[names])
            for name in names:
                SubElement(way, "nd", ref=str(ord(name)))
            _add_tags(way, tags)
        for index, (roles, tags) in enumerate(self.relations, start=1):
            relation = SubElement(root, "relation", id=str(index))
            for names, role in roles.items():
                SubElement(relation, "member", type="way", ref=way_ids[names], role=role)
            _add_tags(relation, tags)
        ElementTree(root).write(path, encoding="utf-8", xml_declaration=True)
        return path


def _parse_drawing(drawing, cell_m):
    rows = dedent(drawing).strip("\n").splitlines()
    return {
        character: (column * cell_m, row_index * cell_m)
        for row_index, row in enumerate(reversed(rows))
        for column, character in enumerate(row)
        if character.isalnum()
    }


def _add_tags(element, tags):
    for key, value in tags.items():
        SubElement(element, "tag", k=key, v=value)

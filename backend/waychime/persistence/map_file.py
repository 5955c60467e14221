"""Describes an OpenStreetMap file to osmium."""

from pathlib import Path

import osmium

from waychime.domain.graph.errors import MapFileError


def describe_map_file(map_path: Path) -> osmium.io.File:
    """The extensions decide the format in either case; osmium itself knows lower case only."""
    extensions = map_path.name.lower().split(".")[1:]
    map_file = osmium.io.File(str(map_path), ".".join(filter(str.isalnum, extensions)))
    if map_file.has_multiple_object_versions:
        raise MapFileError(
            f"{map_path.name} is a change or history file, not an extract. "
            "`osmium apply-changes` applies changes to an extract."
        )
    return map_file

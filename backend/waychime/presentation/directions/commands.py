"""The flask commands that manage regions."""

import os
import re
from collections.abc import Iterable
from pathlib import Path
from typing import TypeVar

import click
from flask.cli import with_appcontext
from tqdm import tqdm

from waychime.application.import_region import import_region
from waychime.domain.graph.errors import MapFileError
from waychime.persistence.database import db
from waychime.persistence.regions import delete_region, list_regions

T = TypeVar("T")

_MAP_EXTENSIONS = re.compile(r"(?<=.)(\.osm.*|\.pbf)$", re.IGNORECASE)


def track_progress(items: Iterable[T], description: str) -> Iterable[T]:
    return tqdm(items, desc=description, unit="")


def resolve_argument_path(path: Path) -> Path:
    """npm and Poetry change the working directory; INIT_CWD is where npm was called."""
    return Path(os.environ.get("INIT_CWD", ".")) / path


@click.command("import-map")
@click.argument("file", type=click.Path(path_type=Path))
@click.option("--name", help="The region to replace. Default: the file's name without extensions.")
@with_appcontext
def import_map(file: Path, name: str | None) -> None:
    """Import an .osm.pbf or .osm FILE as a region."""
    map_path = resolve_argument_path(file)
    if not map_path.is_file():
        raise click.ClickException(f"{map_path} is not a file.")
    name = name or _MAP_EXTENSIONS.sub("", map_path.name)
    try:
        edge_count = import_region(db.session(), name, map_path, track_progress)
    except MapFileError as error:
        raise click.ClickException(f"{error} The database is unchanged.") from error
    click.echo(f"Imported region {name} with {edge_count} edges.")


@click.command("list-maps")
@with_appcontext
def list_maps() -> None:
    """List the regions and when each was imported."""
    for region in list_regions(db.session()):
        click.echo(f"{region.name}\t{region.imported_at.isoformat(timespec='seconds')}")


@click.command("delete-map")
@click.argument("name")
@with_appcontext
def delete_map(name: str) -> None:
    """Delete the region NAME with its streets and places."""
    if not delete_region(db.session(), name):
        raise click.ClickException(f"There is no region {name!r}; see `flask list-maps`.")
    db.session.commit()
    click.echo(f"Deleted region {name}.")

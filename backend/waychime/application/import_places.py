"""Imports the searchable places and addresses of one region."""

from pathlib import Path
from typing import Any

from sqlalchemy import Row, insert
from sqlalchemy.orm import Session

from waychime.application.progress import ProgressTracker
from waychime.domain.places.category import Category
from waychime.domain.places.house_numbers import list_house_numbers
from waychime.domain.places.names import read_names
from waychime.domain.places.search_keys import build_search_keys
from waychime.domain.places.tags import read_category, read_entrance_rank, read_street_name
from waychime.domain.places.words import compact_text
from waychime.persistence.places import staging
from waychime.persistence.places.models import PlaceRow
from waychime.persistence.places.osm_reader import MapPart, read_map_parts
from waychime.persistence.places.queries import format_search_keys

# Without render_nulls, each change in which columns are null would start a new statement.
_INSERT_PLACES = insert(PlaceRow).execution_options(render_nulls=True)


def import_places(
    session: Session, region_id: int, map_path: Path, track_progress: ProgressTracker
) -> None:
    """Add the places in `map_path` to the region. The caller commits."""
    map_parts = track_progress(read_map_parts(map_path), "Reading places")
    staging.stage_parts(session, map(_build_staged_part, map_parts))
    staging.insert_staged_addresses(session, region_id)
    for rows in track_progress(staging.read_staged_places(session), "Batches of places"):
        session.execute(_INSERT_PLACES, [_build_place_row(row, region_id) for row in rows])
    staging.finish_staging(session)


def _build_staged_part(part: MapPart) -> staging.StagedPart:
    names = read_names(part.tags)
    category = read_category(part.tags, has_name=bool(names))
    street_name = read_street_name(part.tags)
    # A number without its street would be paired with the nearest street, which may be wrong.
    house_number = part.tags.get("addr:housenumber") if street_name else None
    key_source = names["name"] if category == Category.STREET else street_name
    return staging.StagedPart(
        object_id=part.object_id,
        category=category,
        names=names,
        street_name=street_name,
        house_number=house_number,
        street_key=compact_text(key_source) if key_source else None,
        number_keys=sorted({words[0] for words in list_house_numbers(house_number or "")}),
        entrance_rank=read_entrance_rank(part.tags) if part.is_node else None,
        geometry=part.wkt,
    )


def _build_place_row(row: Row[Any], region_id: int) -> dict[str, Any]:
    address = f"{row.street_name or ''} {row.house_number or ''}"
    keys = build_search_keys(Category(row.category), row.names, address)
    return {**row._asdict(), "region_id": region_id, "search_keys": format_search_keys(keys)}

"""Writes a region and its walking graph."""

from collections.abc import Iterable

import shapely
from sqlalchemy import delete, func, insert, select
from sqlalchemy.orm import Session

from waychime.domain.graph.model import GRAPH_SCHEMA_VERSION, Edge, MappedCrossing
from waychime.domain.graph.tiles import PackedTile
from waychime.persistence.bulk_copy import copy_rows
from waychime.persistence.map_models import GraphTile, Region, Street, StreetCrossing


def replace_region(session: Session, name: str) -> int:
    """Replace the region of that name with an empty one, and return the new id."""
    # A second import of the same name waits here, rather than failing on the unique name.
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext(name))))
    delete_region(session, name)
    return session.scalars(insert(Region).values(name=name).returning(Region.id)).one()


def delete_region(session: Session, name: str) -> bool:
    """Return whether the region existed."""
    statement = delete(Region).where(Region.name == name).returning(Region.id)
    return session.scalar(statement) is not None


def list_regions(session: Session) -> list[Region]:
    return list(session.scalars(select(Region).order_by(Region.name)))


def add_streets(session: Session, region_id: int, edges: Iterable[Edge]) -> None:
    columns = ("region_id", "name", "path_type", "is_road", "level", "geometry")
    rows = (
        (
            region_id,
            edge.name,
            edge.path_type.value,
            edge.carriageway is not None,
            edge.level,
            shapely.LineString(edge.points).wkb_hex,
        )
        for edge in edges
    )
    copy_rows(session, Street.__tablename__, columns, rows)


def add_crossings(session: Session, region_id: int, crossings: Iterable[MappedCrossing]) -> None:
    facility_columns = ("control_type", "has_acoustic_signal", "has_tactile_paving", "has_island")
    columns = ("region_id", "street_name", "kind", "geometry", *facility_columns)
    rows = (
        (
            region_id,
            carriageway.name,
            carriageway.kind.value,
            shapely.Point(point).wkb_hex,
            facilities.control_type and facilities.control_type.value,
            facilities.has_acoustic_signal,
            facilities.has_tactile_paving,
            facilities.has_island,
        )
        for point, carriageway, facilities in crossings
    )
    copy_rows(session, StreetCrossing.__tablename__, columns, rows)


def add_tile(session: Session, region_id: int, tile: PackedTile) -> None:
    values = {"region_id": region_id, "schema_version": GRAPH_SCHEMA_VERSION, **tile._asdict()}
    session.execute(insert(GraphTile), values)

"""Synced routes and hazards. The owner's id is part of every primary key and every query."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import fields
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    DateTime,
    ForeignKey,
    ForeignKeyConstraint,
    SmallInteger,
    Text,
    UniqueConstraint,
    delete,
    func,
    insert,
    select,
)
from sqlalchemy.dialects.postgresql import JSON
from sqlalchemy.orm import Mapped, Session, mapped_column

from waychime.domain.sync.model import Hazard, JsonObject, Route
from waychime.json_codec import encode_json
from waychime.persistence.accounts import User
from waychime.persistence.database import Base

GEOMETRY_SCHEMA_VERSION = 1
_GEOMETRY_FIELDS = ("destination", "points", "steps", "crossings", "intersections")
_HEADER_FIELDS = [
    field.name for field in fields(Route) if field.name not in (*_GEOMETRY_FIELDS, "hazards")
]


class RouteRow(Base):
    __tablename__ = "routes"
    __table_args__ = (UniqueConstraint("owner_id", "revision"),)

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    size_bytes: Mapped[int]
    name: Mapped[str] = mapped_column(Text)
    source: Mapped[str] = mapped_column(Text)
    created_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
    updated_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
    last_walked_at: Mapped[datetime | None] = mapped_column(DateTime(timezone=True))
    deleted_at: Mapped[datetime | None] = mapped_column(DateTime(timezone=True))
    length_m: Mapped[float]
    walk_count: Mapped[int]
    # JSON and not JSONB: it is only read whole, and JSONB rewrites numbers.
    geometry: Mapped[JsonObject] = mapped_column(JSON)
    geometry_schema_version: Mapped[int] = mapped_column(SmallInteger)


class HazardRow(Base):
    __tablename__ = "hazards"
    __table_args__ = (
        ForeignKeyConstraint(
            ["owner_id", "route_id"], [RouteRow.owner_id, RouteRow.id], ondelete="CASCADE"
        ),
    )

    owner_id: Mapped[UUID] = mapped_column(primary_key=True)
    route_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    type: Mapped[str] = mapped_column(Text)
    note: Mapped[str | None] = mapped_column(Text)
    lat: Mapped[float]
    lon: Mapped[float]
    temporary: Mapped[bool]
    status: Mapped[str] = mapped_column(Text)
    created_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
    confirmed_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
    updated_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
    deleted_at: Mapped[datetime | None] = mapped_column(DateTime(timezone=True))


class RouteWrite(Base):
    """One row per write. It outlasts later writes of the route, so that its cursor stays valid."""

    __tablename__ = "route_writes"

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True
    )
    revision: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    cursor: Mapped[str] = mapped_column(Text, unique=True, default=lambda: uuid4().hex)


class Change(NamedTuple):
    """The latest write of a route."""

    revision: int
    cursor: str
    size_bytes: int


def find_revision(session: Session, owner_id: UUID, cursor: str) -> int | None:
    query = select(RouteWrite.revision).filter_by(owner_id=owner_id, cursor=cursor)
    return session.scalar(query)


def read_route(session: Session, owner_id: UUID, route_id: UUID) -> Route | None:
    return next(iter(_read_routes(session, owner_id, RouteRow.id == route_id)), None)


def read_routes_by_revision(
    session: Session, owner_id: UUID, after_revision: int, last_revision: int
) -> list[Route]:
    is_in_range = RouteRow.revision.between(after_revision + 1, last_revision)
    return _read_routes(session, owner_id, is_in_range)


def list_changes(session: Session, owner_id: UUID, after_revision: int, limit: int) -> list[Change]:
    """Return the first `limit` changes after `after_revision`."""
    rows = session.execute(
        select(RouteRow.revision, RouteWrite.cursor, RouteRow.size_bytes)
        .join(RouteWrite, RouteWrite.revision == RouteRow.revision)
        .where(RouteRow.owner_id == owner_id, RouteRow.revision > after_revision)
        .where(RouteWrite.owner_id == owner_id, RouteWrite.revision > after_revision)
        .order_by(RouteRow.revision)
        .limit(limit)
    )
    return [Change(*row) for row in rows]


def count_routes(session: Session, owner_id: UUID) -> int:
    """Tombstones do not count."""
    query = select(func.count()).where(RouteRow.owner_id == owner_id, RouteRow.deleted_at.is_(None))
    return session.execute(query).scalar_one()


def write_route(session: Session, route: Route, revision: int) -> None:
    """Replace the route and its hazards."""
    geometry = _get_attributes(route, _GEOMETRY_FIELDS)
    hazards = [{**vars(hazard), "owner_id": route.owner_id} for hazard in route.hazards]
    # The Session would add the overhead of its bulk operations to each statement.
    connection = session.connection()
    connection.execute(
        delete(RouteRow).where(RouteRow.owner_id == route.owner_id, RouteRow.id == route.id)
    )
    row = {
        **_get_attributes(route, _HEADER_FIELDS),
        "revision": revision,
        "size_bytes": len(encode_json([geometry, hazards])),
        "geometry": geometry,
        "geometry_schema_version": GEOMETRY_SCHEMA_VERSION,
    }
    connection.execute(insert(RouteRow), row)
    connection.execute(insert(RouteWrite), {"owner_id": route.owner_id, "revision": revision})
    if hazards:
        connection.execute(insert(HazardRow), hazards)


def _read_routes(session: Session, owner_id: UUID, condition: ColumnElement[bool]) -> list[Route]:
    """Uses two queries for any number of routes."""
    route_filter = (RouteRow.owner_id == owner_id) & condition
    rows = session.scalars(select(RouteRow).where(route_filter).order_by(RouteRow.revision)).all()
    if not rows:
        return []
    hazard_rows = session.execute(
        select(*(getattr(HazardRow, field.name) for field in fields(Hazard)))
        .join(RouteRow)
        .where(route_filter)
        .order_by(HazardRow.created_at, HazardRow.id)
    )
    hazards_by_route_id: dict[UUID, list[Hazard]] = defaultdict(list)
    for hazard_row in hazard_rows:
        hazards_by_route_id[hazard_row.route_id].append(Hazard(*hazard_row))

    return [
        Route(
            **_get_attributes(row, _HEADER_FIELDS),
            **row.geometry,
            hazards=hazards_by_route_id[row.id],
        )
        for row in rows
    ]


def _get_attributes(source: object, names: Iterable[str]) -> dict[str, Any]:
    return {name: getattr(source, name) for name in names}

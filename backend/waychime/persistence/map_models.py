"""The imported regions and their walking graph."""

from datetime import datetime
from uuid import UUID

from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import ARRAY, BigInteger, DateTime, ForeignKey, Index, LargeBinary, Text, func
from sqlalchemy.orm import Mapped, mapped_column

from waychime.persistence.database import Base


class Region(Base):
    __tablename__ = "regions"

    id: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(Text, unique=True)
    imported_at: Mapped[datetime] = mapped_column(
        DateTime(timezone=True), server_default=func.now()
    )


class RegionRow:
    """A row that is deleted with its region."""

    region_id: Mapped[int] = mapped_column(ForeignKey(Region.id, ondelete="CASCADE"), index=True)


class Street(RegionRow, Base):
    """A walkable edge, for queries by location. Routing reads GraphTile instead."""

    __tablename__ = "streets"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    # The way's own name or, for a sidewalk, that of its road.
    name: Mapped[str | None] = mapped_column(Text)
    path_type: Mapped[str] = mapped_column(Text)
    is_road: Mapped[bool]
    # Negative below the ground, positive on a bridge.
    level: Mapped[int]
    geometry: Mapped[WKBElement] = mapped_column(Geometry("LINESTRING", srid=4326, nullable=False))


class StreetCrossing(RegionRow, Base):
    """A mapped crossing of a road or track. NULL means unmapped, not absent."""

    __tablename__ = "street_crossings"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    street_name: Mapped[str | None] = mapped_column(Text)
    kind: Mapped[str] = mapped_column(Text)
    control_type: Mapped[str | None] = mapped_column(Text)
    has_acoustic_signal: Mapped[bool | None]
    has_tactile_paving: Mapped[bool | None]
    has_island: Mapped[bool | None]
    geometry: Mapped[WKBElement] = mapped_column(Geometry("POINT", srid=4326, nullable=False))


class GraphTile(RegionRow, Base):
    """The routable edges that start in one grid cell; see domain/graph/tiles.py."""

    __tablename__ = "graph_tiles"
    __table_args__ = (Index(None, "key"),)

    # Random and never reused, so that a process can cache a tile by its id.
    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    key: Mapped[int] = mapped_column(BigInteger)
    schema_version: Mapped[int]
    summaries: Mapped[bytes] = mapped_column(LargeBinary)
    transitions: Mapped[bytes] = mapped_column(LargeBinary)
    records: Mapped[list[bytes]] = mapped_column(ARRAY(LargeBinary))

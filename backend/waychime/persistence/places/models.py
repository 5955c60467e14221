"""The searchable places and house numbers of each region."""

from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import BigInteger, Index, Text
from sqlalchemy.dialects.postgresql import JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from waychime.persistence.database import Base
from waychime.persistence.map_models import RegionRow


class PlaceRow(RegionRow, Base):
    __tablename__ = "places"
    __table_args__ = (Index(None, "search_keys", postgresql_using="gin"),)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    category: Mapped[str] = mapped_column(Text)
    names: Mapped[dict[str, str]] = mapped_column(JSONB)
    street_name: Mapped[str | None] = mapped_column(Text)
    house_number: Mapped[str | None] = mapped_column(Text)
    # See domain/places/search_keys.py.
    search_keys: Mapped[str] = mapped_column(TSVECTOR)
    # All the lines of a street; for any other place, the point to walk to.
    geometry: Mapped[WKBElement] = mapped_column(Geometry(srid=4326, nullable=False))


class AddressRow(RegionRow, Base):
    """A house, once for each number that finds it: "5-7" has a row for 5 and a row for 7."""

    __tablename__ = "addresses"
    __table_args__ = (Index(None, "street_key", "number_key"),)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    street_name: Mapped[str] = mapped_column(Text)
    house_number: Mapped[str] = mapped_column(Text)
    # compact_text(street_name)
    street_key: Mapped[str] = mapped_column(Text)
    # The digits that the number starts with.
    number_key: Mapped[str] = mapped_column(Text)
    geometry: Mapped[WKBElement] = mapped_column(
        Geometry("POINT", srid=4326, nullable=False, spatial_index=False)
    )

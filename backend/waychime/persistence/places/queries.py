"""Finds the candidates of a search, and what surrounds a point."""

from collections.abc import Collection, Iterable, Sequence
from typing import Any

from sqlalchemy import ColumnElement, RowMapping, Select, cast, exists, select
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import Session

from waychime.domain.geometry import Point
from waychime.domain.places.category import Category
from waychime.domain.places.place import Candidate, format_address
from waychime.domain.places.search_keys import Condition
from waychime.persistence.map_models import Street, StreetCrossing
from waychime.persistence.places.models import AddressRow, PlaceRow
from waychime.persistence.places.proximity import Proximity

MAX_CANDIDATE_COUNT = 100


class PlaceQueries:
    """Queries around one origin. Each returns the nearest rows first."""

    def __init__(self, session: Session, origin: Point) -> None:
        self._session = session
        self._proximity = Proximity(origin)

    def find_places(
        self,
        conditions: Sequence[Condition],
        preferred_conditions: Sequence[Condition],
        radius_m: float,
    ) -> list[Candidate]:
        """Return places that satisfy any of `conditions`, the preferred ones before the others."""
        statement = (
            self._select_places(radius_m)
            .where(_match_any(conditions))
            .order_by(None)
            .order_by(_match_any(preferred_conditions).desc(), "distance_m", PlaceRow.id)
        )
        return self._read_places(statement)

    def find_places_except(
        self, categories: Collection[Category], radius_m: float
    ) -> list[Candidate]:
        return self._read_places(
            self._select_places(radius_m).where(PlaceRow.category.not_in(categories))
        )

    def has_places(self, radius_m: float) -> bool:
        is_near = self._proximity.is_in_bounding_box(PlaceRow.geometry, radius_m)
        return bool(self._session.scalar(select(exists().where(is_near))))

    def find_addresses(
        self, street_keys: Collection[str], number_key: str, radius_m: float
    ) -> list[Candidate]:
        statement = self._select_nearest(
            AddressRow, radius_m, AddressRow.street_name, AddressRow.house_number
        ).where(AddressRow.street_key.in_(street_keys), AddressRow.number_key == number_key)
        return [
            Candidate(
                category=Category.ADDRESS,
                names={"name": format_address(row.street_name, row.house_number)},
                **row._asdict(),
            )
            for row in self._session.execute(statement)
        ]

    def find_street_name(self, radius_m: float) -> str | None:
        is_above_ground = Street.level >= 0
        return self._session.scalar(
            select(Street.name)
            .where(Street.name.is_not(None), is_above_ground)
            .where(self._proximity.is_within(Street.geometry, radius_m))
            .order_by(self._proximity.measure_distance_m(Street.geometry), Street.id)
            .limit(1)
        )

    def find_crossings(self, radius_m: float) -> Sequence[RowMapping]:
        statement = self._select_nearest(
            StreetCrossing,
            radius_m,
            StreetCrossing.street_name,
            StreetCrossing.kind,
            StreetCrossing.control_type,
            StreetCrossing.has_acoustic_signal,
            StreetCrossing.has_tactile_paving,
            StreetCrossing.has_island,
        )
        return self._session.execute(statement).mappings().all()

    def _select_places(self, radius_m: float) -> Select[Any]:
        columns = PlaceRow.category, PlaceRow.names, PlaceRow.street_name, PlaceRow.house_number
        return self._select_nearest(PlaceRow, radius_m, *columns)

    def _select_nearest(
        self,
        model: type[PlaceRow | AddressRow | StreetCrossing],
        radius_m: float,
        *columns: Any,
    ) -> Select[Any]:
        return (
            select(*columns, *self._proximity.list_location_columns(model.geometry))
            .where(self._proximity.is_within(model.geometry, radius_m))
            .order_by("distance_m", model.id)
            .limit(MAX_CANDIDATE_COUNT)
        )

    def _read_places(self, statement: Select[Any]) -> list[Candidate]:
        return [
            Candidate(**{**row._asdict(), "category": Category(row.category)})
            for row in self._session.execute(statement)
        ]


def format_search_keys(keys: Iterable[str]) -> str:
    """Return tsvector input. A key has no space, quote, colon or backslash to escape."""
    return " ".join(keys)


def _match_any(conditions: Sequence[Condition]) -> ColumnElement[bool]:
    tsquery = " | ".join(
        " & ".join("(" + " | ".join(f"'{key}'" for key in sorted(keys)) + ")" for keys in condition)
        for condition in conditions
    )
    return PlaceRow.search_keys.bool_op("@@")(cast(tsquery, TSQUERY))

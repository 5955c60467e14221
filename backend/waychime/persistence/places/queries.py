"""Finds the candidates of a search, and what surrounds a point."""

from collections.abc import Collection, Iterable, Sequence
from typing import Any

from sqlalchemy import ColumnElement, Result, RowMapping, Select, bindparam, cast, exists, select
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import Session

from waychime.domain.geometry import Point
from waychime.domain.places.category import Category
from waychime.domain.places.place import Candidate, format_address
from waychime.domain.places.search_keys import Condition
from waychime.persistence.map_models import Street, StreetCrossing
from waychime.persistence.places import proximity
from waychime.persistence.places.models import AddressRow, PlaceRow

MAX_CANDIDATE_COUNT = 100


def _select_nearest(
    model: type[PlaceRow | AddressRow | StreetCrossing],
    columns: Sequence[Any],
    priority: Sequence[ColumnElement[bool]] = (),
) -> Select[Any]:
    return (
        select(*columns, *proximity.list_location_columns(model.geometry))
        .where(proximity.is_within_radius(model.geometry))
        .order_by(*priority, "distance_m", model.id)
        .limit(MAX_CANDIDATE_COUNT)
    )


def _match_search_keys(parameter_name: str) -> ColumnElement[bool]:
    return PlaceRow.search_keys.bool_op("@@")(cast(bindparam(parameter_name), TSQUERY))


_PLACE_COLUMNS = (PlaceRow.category, PlaceRow.names, PlaceRow.street_name, PlaceRow.house_number)
_CROSSING_COLUMNS = (
    StreetCrossing.street_name,
    StreetCrossing.kind,
    StreetCrossing.control_type,
    StreetCrossing.has_acoustic_signal,
    StreetCrossing.has_tactile_paving,
    StreetCrossing.has_island,
)

_SELECT_MATCHING_PLACES = _select_nearest(
    PlaceRow, _PLACE_COLUMNS, priority=[_match_search_keys("preferred_tsquery").desc()]
).where(_match_search_keys("tsquery"))
_SELECT_PLACES_EXCEPT = _select_nearest(PlaceRow, _PLACE_COLUMNS).where(
    PlaceRow.category.not_in(bindparam("categories"))
)
_SELECT_HAS_PLACES = select(exists().where(proximity.is_in_bounding_box(PlaceRow.geometry)))
_SELECT_ADDRESSES = _select_nearest(
    AddressRow, [AddressRow.street_name, AddressRow.house_number]
).where(
    AddressRow.street_key.in_(bindparam("street_keys")),
    AddressRow.number_key == bindparam("number_key"),
)
_SELECT_STREET_NAME = (
    select(Street.name)
    .where(Street.name.is_not(None), Street.level >= 0, proximity.is_within_radius(Street.geometry))
    .order_by(proximity.measure_distance_deg(Street.geometry), Street.id)
    .limit(1)
)
_SELECT_CROSSINGS = _select_nearest(StreetCrossing, _CROSSING_COLUMNS)


class PlaceQueries:
    """Queries around one origin. Each returns the nearest rows first."""

    def __init__(self, session: Session, origin: Point) -> None:
        self._session = session
        self._origin = origin

    def find_places(
        self, conditions: list[Condition], preferred_conditions: list[Condition], radius_m: float
    ) -> list[Candidate]:
        """Return places that satisfy any of `conditions`, the preferred ones before the others."""
        rows = self._execute_query(
            _SELECT_MATCHING_PLACES,
            radius_m,
            tsquery=_format_tsquery(conditions),
            preferred_tsquery=_format_tsquery(preferred_conditions),
        )
        return _read_places(rows)

    def find_places_except(self, categories: list[Category], radius_m: float) -> list[Candidate]:
        return _read_places(
            self._execute_query(_SELECT_PLACES_EXCEPT, radius_m, categories=categories)
        )

    def has_places(self, radius_m: float) -> bool:
        return bool(self._execute_query(_SELECT_HAS_PLACES, radius_m).scalar())

    def find_addresses(
        self, street_keys: Collection[str], number_key: str, radius_m: float
    ) -> list[Candidate]:
        rows = self._execute_query(
            _SELECT_ADDRESSES, radius_m, street_keys=list(street_keys), number_key=number_key
        )
        return [
            Candidate(
                category=Category.ADDRESS,
                names={"name": format_address(row.street_name, row.house_number)},
                **row._asdict(),
            )
            for row in rows
        ]

    def find_street_name(self, radius_m: float) -> str | None:
        """Return the name of the nearest named edge that is not in a tunnel."""
        name: str | None = self._execute_query(_SELECT_STREET_NAME, radius_m).scalar()
        return name

    def find_crossings(self, radius_m: float) -> Sequence[RowMapping]:
        return self._execute_query(_SELECT_CROSSINGS, radius_m).mappings().all()

    def _execute_query(
        self, statement: Select[Any], radius_m: float, **parameters: Any
    ) -> Result[Any]:
        proximity_parameters = proximity.build_proximity_parameters(self._origin, radius_m)
        return self._session.execute(statement, {**proximity_parameters, **parameters})


def format_search_keys(keys: Iterable[str]) -> str:
    """Return tsvector input. A key has no space, quote, colon or backslash to escape."""
    return " ".join(keys)


def _format_tsquery(conditions: list[Condition]) -> str:
    """Return the disjunction of `conditions`, with shared clauses factored out.

    GIN looks up each occurrence of a key. A query of n words has n conditions that differ in one or
    two clauses, and bisection reduces their n² clauses to n log n.
    """
    shared_clauses = set.intersection(*conditions)
    terms = sorted(" | ".join(f"'{key}'" for key in sorted(clause)) for clause in shared_clauses)
    remainders = [condition - shared_clauses for condition in conditions]
    # A condition without a remainder is implied by each of the others.
    if all(remainders):
        middle = len(remainders) // 2
        terms.append(" | ".join(map(_format_tsquery, (remainders[:middle], remainders[middle:]))))
    return " & ".join(f"({term})" for term in terms)


def _read_places(rows: Result[Any]) -> list[Candidate]:
    return [Candidate(**{**row._asdict(), "category": Category(row.category)}) for row in rows]

"""Assembles places from map parts in temporary tables, so that memory use stays constant."""

from collections.abc import Iterable, Iterator, Sequence
from typing import Any, NamedTuple

from psycopg.types.json import Jsonb
from sqlalchemy import Row, text
from sqlalchemy.orm import Session

from waychime.domain.geometry import METRES_PER_DEGREE
from waychime.domain.places.category import Category
from waychime.persistence.bulk_copy import copy_rows

BATCH_ROW_COUNT = 1000
# About 1 km. Ways of one name that are farther apart are different streets.
STREET_GAP_DEG = 0.01
# About 1 cm: an entrance is a node of the outline.
ENTRANCE_TOLERANCE_DEG = 1e-7
# A place without an address is told apart by the nearest street within this distance.
NEAREST_STREET_DISTANCE_M = 50
# About 200 m. One address within one such cell is one house.
ADDRESS_CELL_DEG = 0.002


class StagedPart(NamedTuple):
    object_id: str
    category: Category | None
    names: dict[str, str]
    street_name: str | None
    house_number: str | None
    # compact_text() of a street's own name, or else of the address's street.
    street_key: str | None
    number_keys: list[str]
    entrance_rank: int | None
    # WKT.
    geometry: str


_CREATE_PARTS = """
CREATE TEMPORARY TABLE staged_parts (
    object_id text, category text, names jsonb, street_name text, house_number text,
    street_key text, number_keys text[], entrance_rank integer, geometry geometry(Geometry, 4326)
)"""

_INDEX_ENTRANCES = """
CREATE INDEX ON staged_parts USING gist (geometry) WHERE entrance_rank IS NOT NULL"""

# The point to walk to is the best entrance on the outline, else a point inside the area, else
# one on what there is of the outline.
_CREATE_OBJECTS = """
CREATE TEMPORARY TABLE staged_objects AS
SELECT category, names, street_name, house_number, street_key, number_keys,
       entrance.geometry IS NOT NULL AS is_entrance,
       coalesce(
           entrance.geometry,
           ST_PointOnSurface(nullif(
               ST_BuildArea(ST_CollectionExtract(outline, 2)), 'SRID=4326;POLYGON EMPTY'::geometry
           )),
           ST_PointOnSurface(outline)
       ) AS geometry
FROM (
    SELECT category, names, street_name, house_number, street_key, number_keys,
           ST_CollectionHomogenize(ST_Collect(geometry)) AS outline
    FROM staged_parts
    WHERE category <> :street OR (category IS NULL AND house_number IS NOT NULL)
    GROUP BY object_id, category, names, street_name, house_number, street_key, number_keys
) AS objects
LEFT JOIN LATERAL (
    SELECT geometry FROM staged_parts
    WHERE entrance_rank IS NOT NULL AND ST_DWithin(geometry, outline, :entrance_tolerance_deg)
    ORDER BY entrance_rank, object_id LIMIT 1
) AS entrance ON true"""

_CREATE_WAYS = """
CREATE TEMPORARY TABLE staged_ways AS
SELECT street_key, names, geometry FROM staged_parts WHERE category = :street"""

# A street that only addresses name, such as one beyond the extract's edge, consists of its houses.
_CREATE_STREETS = """
CREATE TEMPORARY TABLE staged_streets AS
WITH parts AS (
    SELECT * FROM staged_ways
    UNION ALL
    SELECT street_key, jsonb_build_object('name', street_name), geometry
    FROM staged_objects AS house
    WHERE house_number IS NOT NULL
      AND NOT EXISTS (SELECT FROM staged_ways WHERE staged_ways.street_key = house.street_key)
), clustered_parts AS (
    SELECT *,
           ST_ClusterDBSCAN(geometry, :street_gap_deg, 1) OVER (PARTITION BY street_key) AS cluster
    FROM parts
)
SELECT (array_agg(names ORDER BY length(names::text) DESC))[1] AS names,
       ST_CollectionHomogenize(ST_Collect(geometry)) AS geometry
FROM clustered_parts GROUP BY street_key, cluster"""

_INSERT_ADDRESSES = """
INSERT INTO addresses (region_id, street_name, house_number, street_key, number_key, geometry)
SELECT :region_id, street_name, house_number, street_key, unnest(number_keys), geometry
FROM (
    SELECT DISTINCT ON (street_key, house_number, ST_SnapToGrid(geometry, :address_cell_deg)) *
    FROM staged_objects WHERE house_number IS NOT NULL
    ORDER BY street_key, house_number, ST_SnapToGrid(geometry, :address_cell_deg),
             is_entrance DESC, category NULLS FIRST
) AS houses"""

# Distances are measured as in proximity.py.
_SELECT_PLACES = """
SELECT :street AS category, names, NULL AS street_name, NULL AS house_number,
       ST_AsEWKT(geometry, 7) AS geometry
FROM staged_streets
UNION ALL
SELECT category, names, coalesce(street_name, (
           SELECT way.names ->> 'name'
           FROM staged_ways AS way, ST_Distance(
               ST_Scale(way.geometry, lon_scale, 1), ST_Scale(place.geometry, lon_scale, 1)
           ) AS distance_deg
           WHERE place.category <> :neighbourhood AND distance_deg <= :street_radius_deg
             AND way.geometry && ST_Expand(place.geometry, :street_radius_deg / lon_scale)
           ORDER BY distance_deg LIMIT 1
       )), house_number, ST_AsEWKT(geometry, 7)
FROM staged_objects AS place, cos(radians(ST_Y(place.geometry))) AS lon_scale
WHERE category IS NOT NULL"""

_PARAMETERS = {
    "street": Category.STREET.value,
    "neighbourhood": Category.NEIGHBOURHOOD.value,
    "street_gap_deg": STREET_GAP_DEG,
    "entrance_tolerance_deg": ENTRANCE_TOLERANCE_DEG,
    "street_radius_deg": NEAREST_STREET_DISTANCE_M / METRES_PER_DEGREE,
    "address_cell_deg": ADDRESS_CELL_DEG,
}


def stage_parts(session: Session, parts: Iterable[StagedPart]) -> None:
    """Load the parts, then merge them into whole objects and streets."""
    session.execute(text(_CREATE_PARTS))
    rows = (tuple({**part._asdict(), "names": Jsonb(part.names)}.values()) for part in parts)
    copy_rows(session, "staged_parts", StagedPart._fields, rows)
    for statement in (
        _INDEX_ENTRANCES,
        "ANALYZE staged_parts (category, entrance_rank, house_number)",
        _CREATE_OBJECTS,
        _CREATE_WAYS,
        "CREATE INDEX ON staged_ways USING gist (geometry)",
        "ANALYZE staged_ways",
        _CREATE_STREETS,
    ):
        session.execute(text(statement), _PARAMETERS)


def insert_staged_addresses(session: Session, region_id: int) -> None:
    session.execute(text(_INSERT_ADDRESSES), {**_PARAMETERS, "region_id": region_id})


def read_staged_places(session: Session) -> Iterator[Sequence[Row[Any]]]:
    """Yield batches of rows that have PlaceRow's columns, except for the ids and the keys."""
    statement = text(_SELECT_PLACES).execution_options(yield_per=BATCH_ROW_COUNT)
    return session.execute(statement, _PARAMETERS).partitions(BATCH_ROW_COUNT)


def finish_staging(session: Session) -> None:
    session.execute(text("DROP TABLE staged_parts, staged_objects, staged_ways, staged_streets"))
    # Until it is merged into the index, every search would scan GIN's list of new entries.
    session.execute(text("SELECT gin_clean_pending_list('ix_places_search_keys')"))
    session.execute(text("ANALYZE places, addresses"))

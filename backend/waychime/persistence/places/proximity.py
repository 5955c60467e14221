"""SQL expressions for the distance from an origin to nearby geometries.

They measure in an equirectangular projection around the origin. Unlike the geography type, this
uses the plain geometry indexes and finds a line's closest point. Up to 30 km and a latitude of 70
degrees it errs by less than 0.3%. The origin and the radius are bound parameters, so that a
statement is built once: building one takes longer than running it.
"""

import math
from typing import Any

from sqlalchemy import ColumnElement, Float, Label, SQLColumnExpression, bindparam, func

from waychime.domain.geometry import METRES_PER_DEGREE, Point

# Keeps the projection invertible at the poles.
MIN_LON_SCALE = 0.01

GeometryColumn = SQLColumnExpression[Any]

_LON, _LAT, _LON_SCALE, _RADIUS_DEG = (
    bindparam(name, type_=Float) for name in ("origin_lon", "origin_lat", "lon_scale", "radius_deg")
)
_PROJECTED_ORIGIN = func.ST_Point(_LON * _LON_SCALE, _LAT, 4326)


def build_proximity_parameters(origin: Point, radius_m: float) -> dict[str, float]:
    lon, lat = origin
    return {
        "origin_lon": lon,
        "origin_lat": lat,
        "lon_scale": max(math.cos(math.radians(lat)), MIN_LON_SCALE),
        "radius_deg": radius_m / METRES_PER_DEGREE,
    }


def measure_distance_deg(geometry: GeometryColumn) -> ColumnElement[float]:
    return func.ST_Distance(_project_geometry(geometry), _PROJECTED_ORIGIN)


def is_in_bounding_box(geometry: GeometryColumn) -> ColumnElement[bool]:
    box = func.ST_Expand(func.ST_Point(_LON, _LAT, 4326), _RADIUS_DEG / _LON_SCALE, _RADIUS_DEG)
    return geometry.bool_op("&&")(box)


def is_within_radius(geometry: GeometryColumn) -> ColumnElement[bool]:
    return is_in_bounding_box(geometry) & (measure_distance_deg(geometry) <= _RADIUS_DEG)


def list_location_columns(geometry: GeometryColumn) -> list[Label[float]]:
    """Return lat, lon and distance_m of the geometry's point that is closest to the origin."""
    closest_point = func.ST_ClosestPoint(_project_geometry(geometry), _PROJECTED_ORIGIN)
    return [
        func.ST_Y(closest_point).label("lat"),
        (func.ST_X(closest_point) / _LON_SCALE).label("lon"),
        (measure_distance_deg(geometry) * METRES_PER_DEGREE).label("distance_m"),
    ]


def _project_geometry(geometry: GeometryColumn) -> ColumnElement[Any]:
    return func.ST_Scale(geometry, _LON_SCALE, 1.0)

"""SQL expressions for the distance from one point to nearby geometries."""

import math
from typing import Any

from sqlalchemy import ColumnElement, Label, SQLColumnExpression, func

from waychime.domain.geometry import METRES_PER_DEGREE, Point

# Keeps the projection invertible at the poles.
MIN_LON_SCALE = 0.01

GeometryColumn = SQLColumnExpression[Any]


class Proximity:
    """Measures in an equirectangular projection around `origin`.

    Unlike the geography type, this uses the plain geometry indexes and finds a line's closest
    point. Up to 30 km and a latitude of 70 degrees it errs by less than 0.3%.
    """

    def __init__(self, origin: Point) -> None:
        self._lon, self._lat = origin
        self._lon_scale = max(math.cos(math.radians(self._lat)), MIN_LON_SCALE)
        self._projected_origin = func.ST_Point(self._lon * self._lon_scale, self._lat, 4326)

    def measure_distance_m(self, geometry: GeometryColumn) -> ColumnElement[float]:
        return func.ST_Distance(self._project(geometry), self._projected_origin) * METRES_PER_DEGREE

    def is_in_bounding_box(self, geometry: GeometryColumn, radius_m: float) -> ColumnElement[bool]:
        radius_deg = radius_m / METRES_PER_DEGREE
        origin = func.ST_Point(self._lon, self._lat, 4326)
        return geometry.bool_op("&&")(
            func.ST_Expand(origin, radius_deg / self._lon_scale, radius_deg)
        )

    def is_within(self, geometry: GeometryColumn, radius_m: float) -> ColumnElement[bool]:
        return self.is_in_bounding_box(geometry, radius_m) & (
            self.measure_distance_m(geometry) <= radius_m
        )

    def list_location_columns(self, geometry: GeometryColumn) -> list[Label[float]]:
        """Return lat, lon and distance_m of the geometry's point that is closest to the origin."""
        closest_point = func.ST_ClosestPoint(self._project(geometry), self._projected_origin)
        return [
            func.ST_Y(closest_point).label("lat"),
            (func.ST_X(closest_point) * (1 / self._lon_scale)).label("lon"),
            self.measure_distance_m(geometry).label("distance_m"),
        ]

    def _project(self, geometry: GeometryColumn) -> ColumnElement[Any]:
        return func.ST_Scale(geometry, self._lon_scale, 1.0)

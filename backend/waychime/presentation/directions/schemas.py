"""Request and response of GET /directions."""

from enum import StrEnum
from typing import Any

from marshmallow import ValidationError, fields, validate

from waychime.domain.directions.model import ForkBranch, Maneuver, StageDirection, StairsDirection
from waychime.domain.geometry import Point
from waychime.domain.graph.model import ControlType, CrossingKind, PathType, Side
from waychime.presentation.schemas import CamelCaseSchema, Latitude, Longitude

_LATITUDE = Latitude()
_LONGITUDE = Longitude()


class LatLon(fields.String):
    """Reads "LAT,LON" as a Point."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> Point:  # type: ignore[override]
        parts = super()._deserialize(value, attr, data, **kwargs).split(",")
        if len(parts) != 2:
            raise ValidationError("Must have the form LAT,LON.")
        return _LONGITUDE.deserialize(parts[1]), _LATITUDE.deserialize(parts[0])


def _build_enum_field(enum: type[StrEnum], description: str, allow_none: bool) -> fields.String:
    return fields.String(
        required=True,
        allow_none=allow_none,
        validate=validate.OneOf([member.value for member in enum]),
        metadata={"description": description},
    )


def _build_distance_field(description: str) -> fields.Float:
    return fields.Float(required=True, metadata={"description": description})


def _build_name_field(description: str) -> fields.String:
    return fields.String(required=True, allow_none=True, metadata={"description": description})


class DirectionsQuerySchema(CamelCaseSchema):
    origin = LatLon(required=True, data_key="from", metadata={"example": "60.17155,24.94057"})
    destination = LatLon(required=True, data_key="to", metadata={"example": "60.16744,24.93915"})
    heading_deg = fields.Float(
        data_key="heading",
        validate=validate.Range(0, 360),
        metadata={"description": "Degrees from north. The route avoids turning back from it."},
    )


class StepSchema(CamelCaseSchema):
    index = fields.Integer(required=True)
    maneuver = _build_enum_field(Maneuver, "What the walker does here.", allow_none=False)
    lat = Latitude(required=True)
    lon = Longitude(required=True)
    offset_m = _build_distance_field("From the start, along the polyline.")
    distance_m = _build_distance_field("The length of the leg after this step.")
    bearing_deg = fields.Float(required=True, metadata={"description": "At the leg's start."})
    street_name = _build_name_field("The street followed; for cross, the street crossed.")
    next_street_name = _build_name_field(
        "For cross, the street followed afterwards; for an unnamed path, the next named street."
    )
    path_type = _build_enum_field(PathType, "The kind of path after this step.", allow_none=True)
    follows_center_line = fields.Boolean(
        required=True,
        metadata={"description": "The leg is a road's centre line: the walker's side is unknown."},
    )
    fork_branch = _build_enum_field(ForkBranch, "The branch to take at a fork.", allow_none=True)
    stairs_direction = _build_enum_field(StairsDirection, "Where mapped.", allow_none=True)


class CrossingSchema(CamelCaseSchema):
    lat = Latitude(required=True)
    lon = Longitude(required=True)
    offset_m = _build_distance_field("The near kerb. One cross step has the same offset.")
    length_m = _build_distance_field("To the far kerb of the last stage.")
    street_name = _build_name_field("The street crossed.")
    kind = _build_enum_field(CrossingKind, "road if any stage is a road.", allow_none=False)
    control_type = _build_enum_field(ControlType, "Of the least protected stage.", allow_none=True)
    has_acoustic_signal = fields.Boolean(required=True, allow_none=True)
    has_tactile_paving = fields.Boolean(required=True, allow_none=True)
    has_island = fields.Boolean(required=True, allow_none=True)
    has_tracks = fields.Boolean(
        allow_none=True, metadata={"description": "Tram or rail tracks lie between the kerbs."}
    )
    second_stage_direction = _build_enum_field(
        StageDirection, "Where the second stage lies, seen from the first.", allow_none=True
    )
    only_on_side = fields.String(
        allow_none=True,
        validate=validate.OneOf([side.value for side in Side]),
        metadata={"description": "On a centre line: only a walker on this side crosses here."},
    )


class IntersectionSchema(CamelCaseSchema):
    lat = Latitude(required=True)
    lon = Longitude(required=True)
    offset_m = _build_distance_field("The route's nearest point.")
    street_name = _build_name_field("The street that meets the one followed.")


class DirectionsSchema(CamelCaseSchema):
    polyline = fields.String(required=True, metadata={"description": "Precision 5."})
    distance_m = _build_distance_field("The length of the decoded polyline.")
    steps = fields.List(fields.Nested(StepSchema), required=True)
    crossings = fields.List(fields.Nested(CrossingSchema), required=True)
    intersections = fields.List(
        fields.Nested(IntersectionSchema),
        required=True,
        metadata={"description": "Road intersections within 25 m that the route does not cross."},
    )

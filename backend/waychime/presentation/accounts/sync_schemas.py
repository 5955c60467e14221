"""Requests and responses of GET /sync and PUT /routes/{id}."""

from typing import Any

from marshmallow import ValidationError, fields, post_load, validate, validates_schema

from waychime.domain.sync.model import (
    HAZARD_STATUSES,
    HAZARD_TYPES,
    MAX_HAZARD_COUNT_WITH_TOMBSTONES,
    MAX_NAME_GRAPHEME_COUNT,
    MAX_NOTE_GRAPHEME_COUNT,
    MAX_POINT_COUNT,
    MAX_STEP_COUNT,
    ROUTE_SOURCES,
    Hazard,
)
from waychime.presentation.accounts.fields import BoundedList, GraphemeText, Timestamp
from waychime.presentation.accounts.stored_list import StoredList
from waychime.presentation.directions.schemas import CrossingSchema, IntersectionSchema, StepSchema
from waychime.presentation.schemas import CamelCaseSchema, Latitude, Longitude, Text

MAX_WALK_COUNT = 1_000_000
MAX_ACCURACY_M = 1e9


class CoordinateSchema(CamelCaseSchema):
    lat = Latitude(required=True)
    lon = Longitude(required=True)


class DestinationSchema(CoordinateSchema):
    name = Text(required=True)


class RoutePointSchema(CoordinateSchema):
    t = Timestamp(required=True)
    accuracy_m = fields.Float(required=True, validate=validate.Range(0, MAX_ACCURACY_M))


class VersionedSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    created_at = Timestamp(required=True)
    updated_at = Timestamp(required=True, metadata={"description": "Clamped to the server's time."})
    deleted_at = Timestamp(required=True, allow_none=True)


class HazardSchema(VersionedSchema, CoordinateSchema):
    route_id = fields.UUID(required=True)
    type = fields.String(required=True, validate=validate.OneOf(HAZARD_TYPES))
    note = GraphemeText(MAX_NOTE_GRAPHEME_COUNT, required=True, allow_none=True)
    temporary = fields.Boolean(required=True)
    status = fields.String(required=True, validate=validate.OneOf(HAZARD_STATUSES))
    confirmed_at = Timestamp(required=True)

    @post_load
    def create_hazard(self, data: dict[str, Any], **kwargs: Any) -> Hazard:
        return Hazard(**data)


class SavedRouteSchema(VersionedSchema):
    owner_id = fields.String(
        required=True,
        allow_none=True,
        metadata={"description": "Ignored on upload: the token determines the owner."},
    )
    name = GraphemeText(MAX_NAME_GRAPHEME_COUNT, required=True)
    source = fields.String(required=True, validate=validate.OneOf(ROUTE_SOURCES))
    destination = fields.Nested(DestinationSchema, required=True, allow_none=True)
    last_walked_at = Timestamp(required=True, allow_none=True)
    length_m = fields.Float(required=True, validate=validate.Range(min=0))
    walk_count = fields.Integer(
        required=True, strict=True, validate=validate.Range(0, MAX_WALK_COUNT)
    )
    points = StoredList(RoutePointSchema, MAX_POINT_COUNT)
    steps = StoredList(StepSchema, MAX_STEP_COUNT)
    crossings = StoredList(CrossingSchema, MAX_STEP_COUNT)
    intersections = StoredList(IntersectionSchema, MAX_STEP_COUNT)
    hazards = BoundedList(HazardSchema, MAX_HAZARD_COUNT_WITH_TOMBSTONES)

    @validates_schema
    def validate_name(self, data: dict[str, Any], **kwargs: Any) -> None:
        if data["deleted_at"] is None and not data["name"].strip():
            raise ValidationError("Must not be blank unless deletedAt is set.", "name")

    @validates_schema
    def validate_hazard_ids(self, data: dict[str, Any], **kwargs: Any) -> None:
        hazards = data["hazards"]
        if any(hazard.route_id != data["id"] for hazard in hazards):
            raise ValidationError("Each routeId must equal the route's id.", "hazards")
        if len({hazard.id for hazard in hazards}) < len(hazards):
            raise ValidationError("Each id must be unique.", "hazards")


class SyncQuerySchema(CamelCaseSchema):
    since = fields.String(
        load_default="",
        # The decimal cursors of database revision 0004 are well-formed but unknown.
        validate=validate.Regexp(
            r"^([0-9a-f]{32}|[0-9]{0,18})$", error="Not a cursor of this server."
        ),
        metadata={"description": "The opaque cursor of the previous page. Omit it at first."},
    )


class SyncPageSchema(CamelCaseSchema):
    routes = fields.List(
        fields.Nested(SavedRouteSchema),
        required=True,
        metadata={"description": "Routes changed after the cursor, tombstones included."},
    )
    cursor = fields.String(required=True)
    has_more = fields.Boolean(required=True)
    is_reset = fields.Boolean(
        required=True,
        metadata={
            "description": "The cursor is unknown, as after a restore from a backup. This is the "
            "first page, and the server may lack uploads that it has acknowledged."
        },
    )
    server_time = Timestamp(required=True)

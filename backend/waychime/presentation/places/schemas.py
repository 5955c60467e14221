"""Request and response of GET /places."""

from marshmallow import fields, validate

from waychime.domain.graph.model import ControlType, CrossingKind
from waychime.domain.places.category import Category
from waychime.presentation.schemas import CamelCaseSchema, Language, Latitude, Longitude, Text

MAX_QUERY_LENGTH = 200


class PlacesQuerySchema(CamelCaseSchema):
    q = Text(
        validate=[
            validate.Length(1, MAX_QUERY_LENGTH),
            validate.Regexp(r"\s*\S", error="Must not be blank."),
        ],
        metadata={"description": "A name, address or category. Omit it to list what is nearby."},
    )
    lat = Latitude(required=True)
    lon = Longitude(required=True)
    language = Language(metadata={"description": "Prefers names in this language, where mapped."})


class PlaceSchema(CamelCaseSchema):
    name = fields.String(required=True)
    lat = Latitude(required=True)
    lon = Longitude(required=True)
    distance_m = fields.Float(required=True, metadata={"description": "In a straight line."})
    category = fields.Enum(Category, by_value=fields.String, required=True)
    address = fields.String(required=True, allow_none=True)


class NearbyCrossingSchema(CamelCaseSchema):
    lat = Latitude(required=True)
    lon = Longitude(required=True)
    distance_m = fields.Float(required=True)
    street_name = fields.String(required=True, allow_none=True)
    kind = fields.String(
        required=True, validate=validate.OneOf([kind.value for kind in CrossingKind])
    )
    control_type = fields.String(
        required=True,
        allow_none=True,
        validate=validate.OneOf([control_type.value for control_type in ControlType]),
    )
    has_acoustic_signal = fields.Boolean(required=True, allow_none=True)
    has_tactile_paving = fields.Boolean(required=True, allow_none=True)
    has_island = fields.Boolean(required=True, allow_none=True)


class PlacesResponseSchema(CamelCaseSchema):
    places = fields.List(fields.Nested(PlaceSchema), required=True)
    street_name = fields.String(
        required=True,
        allow_none=True,
        metadata={"description": "The street at lat and lon. Always null with q."},
    )
    crossings = fields.List(
        fields.Nested(NearbyCrossingSchema),
        required=True,
        metadata={"description": "Within 150 m, nearest first. Always empty with q."},
    )

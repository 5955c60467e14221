"""The points of an uploaded route."""

from datetime import datetime
from typing import Annotated, Any

import msgspec
from marshmallow import ValidationError, fields

from waychime.domain.sync.model import MAX_POINT_COUNT
from waychime.presentation.accounts.fields import (
    StoredList,
    Timestamp,
    format_timestamp,
    normalize_timestamp,
)
from waychime.presentation.schemas import CamelCaseSchema, Latitude, Longitude

MAX_ACCURACY_M = 1e9


class RoutePointSchema(CamelCaseSchema):
    """Describes `_Point` in the OpenAPI document."""

    lat = Latitude(required=True)
    lon = Longitude(required=True)
    t = Timestamp(required=True)
    accuracy_m = fields.Float(required=True, metadata={"minimum": 0, "maximum": MAX_ACCURACY_M})


class _Point(msgspec.Struct, rename="camel", forbid_unknown_fields=True):
    lat: Annotated[float, msgspec.Meta(ge=-90, le=90)]
    lon: Annotated[float, msgspec.Meta(ge=-180, le=180)]
    t: Annotated[datetime, msgspec.Meta(tz=True)]
    accuracy_m: Annotated[float, msgspec.Meta(ge=0, le=MAX_ACCURACY_M)]


class PointList(StoredList):
    """Validates with msgspec: marshmallow would block all other requests for 0.4 s at the limit."""

    def __init__(self) -> None:
        super().__init__(RoutePointSchema, MAX_POINT_COUNT)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> list[Any]:
        try:
            points = msgspec.convert(value, list[_Point])
        except (msgspec.ValidationError, UnicodeError) as error:
            raise ValidationError(f"{error}.") from error
        return [
            {
                "lat": point.lat,
                "lon": point.lon,
                "t": format_timestamp(normalize_timestamp(point.t)),
                "accuracyM": point.accuracy_m,
            }
            for point in points
        ]

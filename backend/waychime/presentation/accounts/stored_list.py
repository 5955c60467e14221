"""Lists of a route's geometry, which are validated on upload and stored as JSON.

Marshmallow would block every other request for seconds on a route at the size limits, so msgspec
validates the items, against a type that is derived from their marshmallow schema.
"""

import re
import sys
from datetime import datetime
from typing import Annotated, Any, Literal

import msgspec
from marshmallow import Schema, ValidationError, fields, validate

from waychime.presentation.accounts.fields import (
    BoundedList,
    Timestamp,
    format_timestamp,
    normalize_timestamp,
)

_TYPES_BY_FIELD_CLASS = {
    fields.Boolean: bool,
    fields.Integer: int,
    fields.String: str,
    # The bounds exclude NaN and the infinities.
    fields.Float: Annotated[float, msgspec.Meta(ge=-sys.float_info.max, le=sys.float_info.max)],
    Timestamp: Annotated[datetime, msgspec.Meta(tz=True)],
}
# The app sends this form. Formatting it again would take longer than the validation.
_NORMAL_TIMESTAMP = re.compile(r"2[0-9-]{9}T[0-9:]{8}\.[0-9]{3}Z")


class StoredList(BoundedList):
    def __init__(self, item_schema: type[Schema], max_length: int) -> None:
        super().__init__(item_schema, max_length)
        item_fields = {
            field.data_key or name: field for name, field in item_schema().fields.items()
        }
        struct_fields = [
            (key, _derive_type(field), msgspec.NODEFAULT if field.required else msgspec.UNSET)
            for key, field in item_fields.items()
        ]
        self.item_type: Any = msgspec.defstruct(
            item_schema.__name__, struct_fields, kw_only=True, forbid_unknown_fields=True
        )
        self.timestamp_keys = [
            key for key, field in item_fields.items() if isinstance(field, Timestamp)
        ]

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> list[Any]:
        try:
            structs = msgspec.convert(value, list[self.item_type])  # type: ignore[name-defined]
        except (msgspec.ValidationError, UnicodeError) as error:
            raise ValidationError(f"{error}.") from error
        for key in self.timestamp_keys:
            for item, struct in zip(value, structs, strict=True):
                if not _NORMAL_TIMESTAMP.fullmatch(item[key]):
                    item[key] = format_timestamp(normalize_timestamp(getattr(struct, key)))
        return list(value)

    def _serialize(self, value: Any, attr: str | None, obj: Any, **kwargs: Any) -> Any:
        return value


def _derive_type(field: fields.Field[Any]) -> Any:
    value_type: Any
    match field.validators:
        case [validate.OneOf(choices=choices)]:
            value_type = Literal[tuple(choices)]
        case [validate.Range(min=minimum, max=maximum)] if isinstance(field, fields.Float):
            value_type = Annotated[float, msgspec.Meta(ge=minimum, le=maximum)]
        case [] if type(field) in _TYPES_BY_FIELD_CLASS:
            value_type = _TYPES_BY_FIELD_CLASS[type(field)]
        case _:
            raise TypeError(f"StoredList cannot validate the field {field.name}.")
    return value_type | None if field.allow_none else value_type

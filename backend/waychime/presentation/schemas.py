"""Building blocks of the request and response schemas."""

import re
from typing import Any

from marshmallow import Schema, fields, validate

from waychime.domain.languages import DEFAULT_LANGUAGE, LANGUAGES

# PostgreSQL stores neither NUL nor a lone surrogate, and JSON can encode both.
_UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


class CamelCaseSchema(Schema):
    """Exposes snake_case fields under camelCase keys: distance_m becomes distanceM."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        first_word, *other_words = field_name.split("_")
        field_obj.data_key = field_obj.data_key or first_word + "".join(map(str.title, other_words))


class Text(fields.String):
    """A string that PostgreSQL can store. Use it for all text that a client sends."""

    default_error_messages = {"unstorable": "Contains a NUL or surrogate character."}  # noqa: RUF012

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        if _UNSTORABLE_CHARACTER.search(text):
            raise self.make_error("unstorable")
        return text


class Latitude(fields.Float):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=validate.Range(-90, 90), **kwargs)


class Longitude(fields.Float):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=validate.Range(-180, 180), **kwargs)


class Language(fields.String):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=validate.OneOf(LANGUAGES), **kwargs)


class LanguageQuerySchema(Schema):
    language = Language(load_default=DEFAULT_LANGUAGE)

"""Field types of the sync schemas."""

from datetime import UTC, datetime
from itertools import islice
from typing import Any

import regex
from marshmallow import ValidationError, fields, validate

from waychime.presentation.schemas import Text

# The longest emoji has 10 code points. The bound stops unlimited runs of combining marks.
MAX_MEAN_GRAPHEME_LENGTH = 32
MIN_YEAR = 1900
MAX_YEAR = 9000

_GRAPHEME = regex.compile(r"\X")


def normalize_timestamp(time: datetime) -> datetime:
    """Devices compare timestamps in milliseconds, so the server must not see finer differences."""
    if not MIN_YEAR <= time.year <= MAX_YEAR:
        raise ValidationError(f"The year must be from {MIN_YEAR} to {MAX_YEAR}.")
    return time.astimezone(UTC).replace(microsecond=time.microsecond // 1000 * 1000)


def format_timestamp(time: datetime) -> str:
    """Return the format of JavaScript's toISOString()."""
    return time.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


class Timestamp(fields.AwareDateTime):
    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> datetime:
        return normalize_timestamp(super()._deserialize(value, attr, data, **kwargs))

    def _serialize(self, value: datetime | None, attr: str | None, obj: Any, **kwargs: Any) -> Any:
        return value and format_timestamp(value)


class GraphemeText(Text):
    """Text whose limit counts user-perceived characters, as the app's counter does."""

    def __init__(self, max_grapheme_count: int, **kwargs: Any) -> None:
        self.max_grapheme_count = max_grapheme_count
        super().__init__(
            validate=validate.Length(max=max_grapheme_count * MAX_MEAN_GRAPHEME_LENGTH),
            metadata={"description": f"At most {max_grapheme_count} grapheme clusters."},
            **kwargs,
        )

    def _validate(self, value: str) -> None:
        super()._validate(value)
        if any(islice(_GRAPHEME.finditer(value), self.max_grapheme_count, None)):
            raise ValidationError(f"Longer than {self.max_grapheme_count} grapheme clusters.")


class BoundedList(fields.List[Any]):
    """Checks the length before the items, so that an oversized list is refused quickly."""

    def __init__(self, item_schema: type, max_length: int) -> None:
        self.length_validator = validate.Length(max=max_length)
        super().__init__(fields.Nested(item_schema), required=True, validate=self.length_validator)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> list[Any]:
        if isinstance(value, list):
            self.length_validator(value)
        return super()._deserialize(value, attr, data, **kwargs)

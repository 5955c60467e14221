"""A saved route as the devices of one account share it."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

HAZARD_TYPES = ("railingGap", "construction", "steps", "hangingObject", "other")
HAZARD_STATUSES = ("active", "resolved")
ROUTE_SOURCES = ("planned", "recorded")

MAX_NAME_GRAPHEME_COUNT = 60
MAX_NOTE_GRAPHEME_COUNT = 200
MAX_POINT_COUNT = 10_000
# Also the limit for crossings and for intersections.
MAX_STEP_COUNT = 2_000
MAX_HAZARD_COUNT = 500
MAX_HAZARD_COUNT_WITH_TOMBSTONES = 2_000
MAX_ROUTE_COUNT = 5_000

JsonObject = dict[str, Any]


@dataclass(frozen=True)
class Hazard:
    id: UUID
    route_id: UUID
    type: str
    note: str | None
    lat: float
    lon: float
    temporary: bool
    status: str
    created_at: datetime
    confirmed_at: datetime
    updated_at: datetime
    deleted_at: datetime | None


@dataclass(frozen=True)
class Route:
    """The geometry is replaced as a whole and never interpreted, so it stays in API format."""

    id: UUID
    owner_id: UUID
    name: str
    source: str
    created_at: datetime
    updated_at: datetime
    last_walked_at: datetime | None
    deleted_at: datetime | None
    length_m: float
    walk_count: int
    destination: JsonObject | None
    points: list[JsonObject]
    steps: list[JsonObject]
    crossings: list[JsonObject]
    intersections: list[JsonObject]
    hazards: list[Hazard]

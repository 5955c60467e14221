"""The result of planning a route. Offsets are metres from the route's start."""

from enum import StrEnum

from msgspec import Struct

from waychime.domain.graph.model import ControlType, CrossingKind, PathType, Side


class Maneuver(StrEnum):
    DEPART = "depart"
    STRAIGHT = "straight"
    SLIGHT_LEFT = "slightLeft"
    LEFT = "left"
    SHARP_LEFT = "sharpLeft"
    SLIGHT_RIGHT = "slightRight"
    RIGHT = "right"
    SHARP_RIGHT = "sharpRight"
    U_TURN = "uTurn"
    CROSS = "cross"
    STAIRS = "stairs"
    ARRIVE = "arrive"


class ForkBranch(StrEnum):
    LEFT = "left"
    MIDDLE = "middle"
    RIGHT = "right"


class StairsDirection(StrEnum):
    UP = "up"
    DOWN = "down"


class StageDirection(StrEnum):
    LEFT = "left"
    STRAIGHT = "straight"
    RIGHT = "right"


class Step(Struct, rename="camel"):
    index: int
    maneuver: Maneuver
    lat: float
    lon: float
    offset_m: float
    distance_m: float
    bearing_deg: float
    street_name: str | None
    next_street_name: str | None
    path_type: PathType | None
    follows_center_line: bool
    fork_branch: ForkBranch | None
    stairs_direction: StairsDirection | None


class Crossing(Struct, rename="camel"):
    lat: float
    lon: float
    offset_m: float
    length_m: float
    street_name: str | None
    kind: CrossingKind
    control_type: ControlType | None
    has_acoustic_signal: bool | None
    has_tactile_paving: bool | None
    has_island: bool | None
    has_tracks: bool | None
    second_stage_direction: StageDirection | None
    only_on_side: Side | None


class Intersection(Struct, rename="camel"):
    lat: float
    lon: float
    offset_m: float
    street_name: str | None


class Directions(Struct, rename="camel"):
    polyline: str
    distance_m: float
    steps: list[Step]
    crossings: list[Crossing]
    intersections: list[Intersection]

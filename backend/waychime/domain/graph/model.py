"""The records of the walking graph.

Tiles store these records as arrays. Any change of their fields requires a new GRAPH_SCHEMA_VERSION.
"""

from enum import StrEnum
from typing import NamedTuple

from msgspec import Struct

from waychime.domain.geometry import Point

GRAPH_SCHEMA_VERSION = 1


class PathType(StrEnum):
    SIDEWALK = "sidewalk"
    FOOTWAY = "footway"
    PEDESTRIAN_STREET = "pedestrianStreet"
    SQUARE = "square"
    PATH = "path"
    CYCLEWAY = "cycleway"
    ROAD = "road"
    SERVICE_ROAD = "serviceRoad"
    CROSSING = "crossing"
    STAIRS = "stairs"
    TUNNEL = "tunnel"
    BRIDGE = "bridge"
    ELEVATOR = "elevator"


class CrossingKind(StrEnum):
    ROAD = "road"
    TRAM = "tram"
    RAIL = "rail"


class ControlType(StrEnum):
    SIGNALS = "signals"
    MARKED = "marked"
    UNMARKED = "unmarked"


class Side(StrEnum):
    LEFT = "left"
    RIGHT = "right"

    @property
    def opposite(self) -> "Side":
        return Side.RIGHT if self is Side.LEFT else Side.LEFT


class TrafficClass(StrEnum):
    DRIVEWAY = "driveway"
    SERVICE = "service"
    MINOR = "minor"
    MEDIUM = "medium"
    MAJOR = "major"


class Record(Struct, array_like=True, gc=False):
    """Decodes several times faster than a NamedTuple. It forms no cycles, so it needs no GC."""


class Carriageway(Record):
    """A road or track: anything that vehicles use and that a walker may have to cross."""

    kind: CrossingKind
    traffic_class: TrafficClass
    name: str | None
    width_m: float
    is_roundabout: bool = False


class CrossingFacilities(NamedTuple):
    """What is mapped at a crossing. None means unmapped, not absent."""

    control_type: ControlType | None = None
    has_acoustic_signal: bool | None = None
    has_tactile_paving: bool | None = None
    has_island: bool | None = None
    is_prohibited: bool = False


class Arm(Record):
    """A way that leaves a junction."""

    next_node_id: int
    # The first segment's bearing orders the arms around the junction.
    bearing_deg: float
    # The bearing over about 10 m is the direction that a walker perceives.
    onward_bearing_deg: float
    is_walkable: bool
    name: str | None
    carriageway: Carriageway | None
    # The crossing over this arm that is mapped next to the junction.
    facilities: CrossingFacilities | None


class Junction(Record):
    """The end of an edge. It lists all arms, the edge's own included."""

    node_id: int
    arms: tuple[Arm, ...]
    facilities: CrossingFacilities | None
    is_blocked: bool
    is_elevator: bool


class UnjoinedCrossing(Record):
    """A carriageway that intersects an edge on the same level without a shared node."""

    offset_m: float
    carriageway: Carriageway


class NearbyIntersection(Record):
    """A road intersection beside an edge; offset_m is the edge's nearest point."""

    point: Point
    offset_m: float
    distance_m: float
    street_names: tuple[str, ...]


class WayProfile(Record, kw_only=True):
    """What a way's tags say about walking and crossing it. Sides follow the order of its nodes."""

    # None if the way may not be walked.
    path_type: PathType | None
    name: str | None
    level: int
    cost_per_m: float
    # Set if the way is a track or a road's centre line.
    carriageway: Carriageway | None
    only_sidewalk_side: Side | None
    has_separate_sidewalk: bool
    # Set if the way is tagged as a crossing.
    facilities: CrossingFacilities | None
    is_ascending: bool | None
    allows_forward: bool
    allows_backward: bool


class _WayPart(WayProfile):
    """A class of its own because msgspec stores these positional fields before all others."""

    points: tuple[Point, ...]
    length_m: float
    source: Junction
    target: Junction
    # This edge as an arm of source and of target. Junction.arms omits the chords of a square.
    source_arm: Arm
    target_arm: Arm


class Edge(_WayPart, kw_only=True):
    """The part of a walkable way between two junctions. An unnamed sidewalk has its road's name."""

    path_type: PathType
    kerb_offsets_m: tuple[float, ...]
    unjoined_crossings: tuple[UnjoinedCrossing, ...]
    intersections: tuple[NearbyIntersection, ...]


class MappedCrossing(NamedTuple):
    """A node that is tagged as a crossing of a road or track."""

    point: Point
    carriageway: Carriageway
    facilities: CrossingFacilities

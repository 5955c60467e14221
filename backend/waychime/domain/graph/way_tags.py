"""Reads from OpenStreetMap tags whether and how a way is walked or crossed."""

import re

from waychime.domain.graph.model import (
    Carriageway,
    CrossingKind,
    PathType,
    Side,
    TrafficClass,
    WayProfile,
)
from waychime.domain.graph.node_tags import (
    FOOT_ALLOWED_VALUES,
    Tags,
    is_foot_denied,
    read_facilities,
)
from waychime.domain.graph.way_costs import get_cost_per_m

WAY_KEYS = ("highway", "railway")

LANE_WIDTH_M = 3.25
TRACK_WIDTH_M = 3.0
MAX_LANE_COUNT = 12
MAX_LEVEL = 100

_TRAFFIC_CLASSES = {
    "motorway": TrafficClass.MAJOR,
    "trunk": TrafficClass.MAJOR,
    "primary": TrafficClass.MAJOR,
    "secondary": TrafficClass.MAJOR,
    "tertiary": TrafficClass.MEDIUM,
    "busway": TrafficClass.MEDIUM,
    "bus_guideway": TrafficClass.MEDIUM,
    "unclassified": TrafficClass.MINOR,
    "residential": TrafficClass.MINOR,
    "living_street": TrafficClass.MINOR,
    "road": TrafficClass.MINOR,
    "service": TrafficClass.SERVICE,
}
_DRIVEWAY_SERVICES = frozenset({"driveway", "parking_aisle", "drive-through", "emergency_access"})
_TRACK_KINDS = {
    "tram": CrossingKind.TRAM,
    "light_rail": CrossingKind.TRAM,
    "rail": CrossingKind.RAIL,
    "narrow_gauge": CrossingKind.RAIL,
    "preserved": CrossingKind.RAIL,
}
_PATH_TYPES = {
    "footway": PathType.FOOTWAY,
    "corridor": PathType.FOOTWAY,
    "platform": PathType.FOOTWAY,
    "pedestrian": PathType.PEDESTRIAN_STREET,
    "path": PathType.PATH,
    "track": PathType.PATH,
    "bridleway": PathType.PATH,
    "cycleway": PathType.CYCLEWAY,
    "crossing": PathType.CROSSING,
    "steps": PathType.STAIRS,
    "elevator": PathType.ELEVATOR,
}
_CLOSED_BY_DEFAULT_HIGHWAYS = frozenset(
    {"motorway", "motorway_link", "busway", "bus_guideway", "bridleway"}
)
_WALKABLE_SAC_SCALES = frozenset({None, "strolling", "hiking", "mountain_hiking"})
_SIDEWALK_VALUES = {
    "both": ("yes", "yes"),
    "yes": ("yes", "yes"),
    "left": ("yes", "no"),
    "right": ("no", "yes"),
    "no": ("no", "no"),
    "none": ("no", "no"),
    "separate": ("separate", "separate"),
}
_LEADING_INTEGER = re.compile(r"\s*([-+]?[0-9]{1,6})")


def read_way_profile(tags: Tags) -> WayProfile | None:
    """Return None for a way that is neither walked nor crossed."""
    name = " ".join(tags.get("name", "").split()) or None
    carriageway = _read_carriageway(tags, name)
    path_type = _read_path_type(tags, carriageway)
    if path_type is None and carriageway is None:
        return None
    level = _read_level(tags)
    sidewalks = _read_sidewalks(tags)
    direction = tags.get("conveying") or tags.get("oneway:foot")
    return WayProfile(
        path_type=path_type,
        carriageway=carriageway,
        # The name of a platform or crossing is that of a stop or junction, not of a street.
        name=None if tags.get("highway") == "platform" or path_type is PathType.CROSSING else name,
        level=level,
        cost_per_m=get_cost_per_m(tags, carriageway, sidewalks, level),
        only_sidewalk_side={("yes", "no"): Side.LEFT, ("no", "yes"): Side.RIGHT}.get(sidewalks),
        has_separate_sidewalk="yes" not in sidewalks
        and ("separate" in sidewalks or tags.get("foot") == "use_sidepath"),
        facilities=read_facilities(tags) if path_type is PathType.CROSSING else None,
        is_ascending=_read_is_ascending(tags.get("incline", "")),
        allows_forward=direction not in ("backward", "-1"),
        allows_backward=direction != "forward" and tags.get("oneway:foot") != "yes",
    )


def is_square(tags: Tags, is_relation: bool) -> bool:
    return tags.get("highway") in ("pedestrian", "footway") and (
        is_relation or tags.get("area") == "yes"
    )


def _read_carriageway(tags: Tags, name: str | None) -> Carriageway | None:
    if tags.get("area") == "yes":
        return None
    traffic_class = _TRAFFIC_CLASSES.get(tags.get("highway", "").removesuffix("_link"))
    if traffic_class is None:
        kind = _TRACK_KINDS.get(tags.get("railway", ""))
        return Carriageway(kind, TrafficClass.MINOR, None, TRACK_WIDTH_M) if kind else None
    if traffic_class is TrafficClass.SERVICE and tags.get("service") in _DRIVEWAY_SERVICES:
        traffic_class = TrafficClass.DRIVEWAY
    is_narrow = tags["highway"] == "service" or tags["highway"].endswith("_link")
    lane_count = _parse_integer(tags.get("lanes", "")) or (1 if is_narrow else 2)
    width_m = min(max(lane_count, 1), MAX_LANE_COUNT) * LANE_WIDTH_M
    is_roundabout = tags.get("junction") in ("roundabout", "circular")
    return Carriageway(CrossingKind.ROAD, traffic_class, name, width_m, is_roundabout)


def _read_path_type(tags: Tags, carriageway: Carriageway | None) -> PathType | None:
    highway = tags.get("highway", "")
    is_closed_by_default = highway in _CLOSED_BY_DEFAULT_HIGHWAYS or tags.get("motorroad") == "yes"
    if (
        is_foot_denied(tags)
        or (is_closed_by_default and tags.get("foot") not in FOOT_ALLOWED_VALUES)
        or tags.get("sac_scale") not in _WALKABLE_SAC_SCALES
        # The outline of a platform is its edge, above the tracks.
        or (tags.get("area") == "yes" and not is_square(tags, is_relation=False))
    ):
        return None
    if carriageway and carriageway.kind is CrossingKind.ROAD:
        return PathType.SERVICE_ROAD if highway == "service" else PathType.ROAD
    path_type = _PATH_TYPES.get(highway)
    if path_type not in (PathType.FOOTWAY, PathType.PATH, PathType.CYCLEWAY):
        return path_type
    subtypes = {tags.get("footway"), tags.get("path"), tags.get("cycleway")}
    if subtypes & {"crossing", "traffic_island"}:
        return PathType.CROSSING
    if "sidewalk" in subtypes:
        return PathType.SIDEWALK
    if tags.get("tunnel") == "yes":
        return PathType.TUNNEL
    if tags.get("bridge", "no") != "no":
        return PathType.BRIDGE
    has_foot_lane = tags.get("foot") in FOOT_ALLOWED_VALUES and tags.get("segregated") == "yes"
    return PathType.FOOTWAY if has_foot_lane or tags.get("foot") == "designated" else path_type


def _read_level(tags: Tags) -> int:
    level = _parse_integer(tags.get("layer", "")) or _parse_integer(tags.get("level", ""))
    if level:
        return min(max(level, -MAX_LEVEL), MAX_LEVEL)
    if tags.get("tunnel") == "yes":
        return -1
    return int(tags.get("bridge", "no") != "no")


def _read_sidewalks(tags: Tags) -> tuple[str, str]:
    """Return the left and right value: yes, no, separate, or empty if unmapped."""
    left, right = _SIDEWALK_VALUES.get(tags.get("sidewalk", ""), ("", ""))
    both = tags.get("sidewalk:both")
    return tags.get("sidewalk:left", both or left), tags.get("sidewalk:right", both or right)


def _read_is_ascending(incline: str) -> bool | None:
    if incline in ("up", "down"):
        return incline == "up"
    grade = _parse_integer(incline)
    return grade > 0 if grade else None


def _parse_integer(value: str) -> int | None:
    match = _LEADING_INTEGER.match(value)
    return int(match[1]) if match else None

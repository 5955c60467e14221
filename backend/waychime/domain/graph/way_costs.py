"""The cost of walking one metre of a way. One metre of footway costs 1."""

from waychime.domain.graph.model import Carriageway, TrafficClass
from waychime.domain.graph.node_tags import FOOT_ALLOWED_VALUES, Tags

# A centre line is a last resort where its sidewalks are mapped: only they show the crossings.
SEPARATE_SIDEWALK_COST_PER_M = 2.5
# Open space offers no kerb or wall to follow.
OPEN_SQUARE_COST_PER_M = 1.15
CYCLEWAY_COST_PER_M = 3.0
SHARED_CYCLEWAY_COST_PER_M = 1.1
LIVING_STREET_COST_PER_M = 1.1

# GPS fails underground and indoors, and buildings close.
COVERED_FACTOR = 1.8
ROAD_TUNNEL_FACTOR = 3.0
RESTRICTED_ACCESS_FACTOR = 2.0
ROUGH_TRAIL_FACTOR = 3.0
# Without a mapped direction, an escalator may run against the walker.
UNDIRECTED_ESCALATOR_FACTOR = 4.0

_PATH_COSTS_PER_M = {"path": 1.15, "track": 1.2, "bridleway": 1.3, "platform": 1.3, "steps": 2.0}
# With a sidewalk, with none mapped, and mapped as having none.
_ROAD_COSTS_PER_M = {
    TrafficClass.DRIVEWAY: (1.1, 1.4, 1.4),
    TrafficClass.SERVICE: (1.1, 1.3, 1.3),
    TrafficClass.MINOR: (1.1, 1.2, 1.5),
    TrafficClass.MEDIUM: (1.1, 1.25, 2.2),
    TrafficClass.MAJOR: (1.15, 1.35, 4.0),
}


def get_cost_per_m(
    tags: Tags, carriageway: Carriageway | None, sidewalks: tuple[str, str], level: int
) -> float:
    cost = _get_base_cost_per_m(tags, carriageway, sidewalks)
    if carriageway and tags.get("tunnel") == "yes" and "yes" not in sidewalks:
        cost *= ROAD_TUNNEL_FACTOR
    elif level < 0 or tags.get("indoor", "no") != "no" or tags.get("highway") == "corridor":
        cost *= COVERED_FACTOR
    if tags.get("foot", tags.get("access")) in ("customers", "discouraged"):
        cost *= RESTRICTED_ACCESS_FACTOR
    if tags.get("sac_scale") == "mountain_hiking":
        cost *= ROUGH_TRAIL_FACTOR
    if tags.get("conveying") in ("yes", "reversible", "both"):
        cost *= UNDIRECTED_ESCALATOR_FACTOR
    return cost


def _get_base_cost_per_m(
    tags: Tags, carriageway: Carriageway | None, sidewalks: tuple[str, str]
) -> float:
    highway = tags.get("highway", "")
    if highway == "living_street":
        return LIVING_STREET_COST_PER_M
    if carriageway:
        with_sidewalk, unmapped, without_sidewalk = _ROAD_COSTS_PER_M[carriageway.traffic_class]
        if "yes" in sidewalks:
            return with_sidewalk
        lacks_sidewalk = sidewalks == ("no", "no") or highway.startswith("trunk")
        return without_sidewalk if lacks_sidewalk else unmapped
    if highway == "cycleway":
        # segregated=yes alone is also used for a cycle lane that is separated from cars.
        is_shared = tags.get("foot") in FOOT_ALLOWED_VALUES or tags.get("segregated") == "no"
        return SHARED_CYCLEWAY_COST_PER_M if is_shared else CYCLEWAY_COST_PER_M
    return _PATH_COSTS_PER_M.get(highway, 1.0)

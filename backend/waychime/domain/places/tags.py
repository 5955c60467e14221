"""Reads categories, entrances and street names from OpenStreetMap tags."""

import re

from waychime.domain.graph.node_tags import Tags
from waychime.domain.places.category import Category

# The first matching row wins. Each value is a space-separated list, or "*" for any value.
_CATEGORY_RULES: list[tuple[str, str, Category]] = [
    ("amenity", "pharmacy", Category.PHARMACY),
    ("healthcare", "pharmacy", Category.PHARMACY),
    ("amenity", "hospital", Category.HOSPITAL),
    ("amenity", "doctors clinic", Category.DOCTOR),
    ("healthcare", "doctor clinic centre", Category.DOCTOR),
    ("railway", "station halt subway_entrance train_station_entrance", Category.STATION),
    ("railway", "tram_stop", Category.TRAM_STOP),
    ("highway", "bus_stop", Category.BUS_STOP),
    ("amenity", "bus_station", Category.BUS_STOP),
    ("amenity", "taxi", Category.TAXI),
    ("shop", "supermarket convenience greengrocer", Category.SUPERMARKET),
    ("shop", "bakery pastry", Category.BAKERY),
    ("amenity", "restaurant fast_food food_court", Category.RESTAURANT),
    ("amenity", "cafe ice_cream", Category.CAFE),
    ("amenity", "bar pub biergarten nightclub", Category.BAR),
    ("tourism", "hotel hostel guest_house motel", Category.HOTEL),
    ("amenity", "bank", Category.BANK),
    ("amenity", "atm", Category.ATM),
    ("amenity", "post_office", Category.POST_OFFICE),
    ("amenity", "police", Category.POLICE),
    ("amenity", "toilets", Category.TOILETS),
    ("amenity", "library", Category.LIBRARY),
    ("amenity", "school college university kindergarten", Category.SCHOOL),
    ("amenity", "place_of_worship", Category.PLACE_OF_WORSHIP),
    ("tourism", "museum gallery", Category.MUSEUM),
    ("amenity", "theatre cinema arts_centre", Category.THEATRE),
    ("leisure", "park garden", Category.PARK),
    ("leisure", "sports_centre fitness_centre stadium sports_hall", Category.SPORTS),
    ("shop", "*", Category.SHOP),
    ("amenity", "marketplace", Category.SHOP),
    ("tourism", "attraction viewpoint zoo aquarium theme_park", Category.ATTRACTION),
    ("historic", "monument castle", Category.ATTRACTION),
    ("office", "*", Category.OFFICE),
    ("place", "square", Category.STREET),
    ("place", "town village hamlet suburb quarter neighbourhood", Category.NEIGHBOURHOOD),
    *((key, "*", Category.OTHER) for key in ("amenity", "tourism", "leisure", "healthcare")),
    *((key, "*", Category.OTHER) for key in ("craft", "historic", "club", "aeroway")),
    ("building", "*", Category.BUILDING),
    ("landuse", "cemetery allotments recreation_ground retail", Category.OTHER),
    ("natural", "beach peak", Category.OTHER),
    ("man_made", "bridge pier tower lighthouse", Category.OTHER),
]
_VALUE_RULES = [
    (key, frozenset(values.split()), category) for key, values, category in _CATEGORY_RULES
]
_STREET_HIGHWAYS = re.compile(
    "(trunk|primary|secondary|tertiary)(_link)?|residential|unclassified|living_street|service"
    "|pedestrian|footway|path|cycleway|steps|track|road"
)
_PLATFORM_CATEGORIES = {"tram": Category.TRAM_STOP, "bus": Category.BUS_STOP}
_CATEGORIES_WITHOUT_REQUIRED_NAME = {
    *(Category.BUS_STOP, Category.TRAM_STOP, Category.TAXI, Category.TOILETS),
    *(Category.PHARMACY, Category.ATM, Category.POST_OFFICE, Category.POLICE),
}
# Lower is better. Emergency, service and garage doors and exits are absent on purpose.
_ENTRANCE_RANKS = {"main": 0, "yes": 1, "entrance": 1, "shop": 2, "staircase": 2, "home": 2}


def read_category(tags: Tags, has_name: bool) -> Category | None:
    """Return None for an object that is not a destination."""
    category = _match_category(tags)
    if has_name or (category in _CATEGORIES_WITHOUT_REQUIRED_NAME and not _is_private(tags)):
        return category
    return None


def read_entrance_rank(tags: Tags) -> int | None:
    return None if _is_private(tags) else _ENTRANCE_RANKS.get(tags.get("entrance", ""))


def read_street_name(tags: Tags) -> str | None:
    return tags.get("addr:street") or tags.get("addr:place")


def _match_category(tags: Tags) -> Category | None:
    if _STREET_HIGHWAYS.fullmatch(tags.get("highway", "")):
        # A walk must not end above a tunnel.
        return None if tags.get("tunnel") == "yes" else Category.STREET
    if tags.get("public_transport") == "platform":
        for vehicle, category in _PLATFORM_CATEGORIES.items():
            if tags.get(vehicle) == "yes":
                return category
    if tags.get("shop") == "vacant" or tags.get("disused") == "yes":
        return None
    for key, values, category in _VALUE_RULES:
        if key in tags and (tags[key] in values or ("*" in values and tags[key] != "no")):
            return category
    return None


def _is_private(tags: Tags) -> bool:
    return tags.get("access") in ("private", "no")

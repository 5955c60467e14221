"""Orders candidates by match and distance, and lists each real place once."""

import math
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from waychime.domain.geometry import measure_distance
from waychime.domain.places.category import Category
from waychime.domain.places.house_numbers import list_house_numbers
from waychime.domain.places.matching import compute_match_cost
from waychime.domain.places.names import get_display_name, list_spellings
from waychime.domain.places.place import Candidate, Place
from waychime.domain.places.query import Interpretation
from waychime.domain.places.words import Words, compact_text, split_words

MAX_RESULT_COUNT = 8

# Each doubling of the distance costs this much, on the scale of matching.py.
DISTANCE_DOUBLING_COST = 0.2
# Differences well below this distance hardly matter to a walker.
DISTANCE_SCALE_M = 300
OTHER_NAME_COST = 0.05
HOUSE_NUMBER_SUFFIX_COST = 0.3
# A building or a site is listed after the shop or station that shares its name.
GENERIC_CATEGORY_COST = 0.1

# Objects of one name that are this close are one place that was mapped more than once.
DUPLICATE_DISTANCE_M = 30
SAME_ADDRESS_DUPLICATE_DISTANCE_M = 100

_GENERIC_CATEGORIES = {Category.BUILDING, Category.OTHER}
# A landmark's distance is multiplied by this. Offices are mostly upstairs and unmarked.
_LANDMARK_DISTANCE_FACTORS = {
    **dict.fromkeys((Category.STATION, Category.BUS_STOP, Category.TRAM_STOP), 0.5),
    **dict.fromkeys((Category.PLACE_OF_WORSHIP, Category.MUSEUM, Category.THEATRE), 0.5),
    **dict.fromkeys((Category.LIBRARY, Category.HOSPITAL, Category.PARK), 0.5),
    **dict.fromkeys((Category.OTHER, Category.DOCTOR), 2),
    Category.OFFICE: 5,
}


@dataclass(frozen=True)
class Match:
    candidate: Candidate
    name: str
    cost: float


def match_candidates(
    candidates: Iterable[Candidate], interpretations: Sequence[Interpretation], language: str | None
) -> list[Match]:
    matches = (_match_candidate(item, interpretations, language) for item in candidates)
    return [match for match in matches if match]


def _match_candidate(
    candidate: Candidate, interpretations: Sequence[Interpretation], language: str | None
) -> Match | None:
    """Return the candidate's cheapest match over all interpretations and all of its names."""
    address_words = split_words(candidate.address or "")
    applicable = [item for item in interpretations if item.category in (None, candidate.category)]
    localized_name = get_display_name(candidate, language)
    local_name = get_display_name(candidate, None) if candidate.names else localized_name
    matches = []
    # The order breaks ties: a result shows its localized name unless the local one was typed.
    for name in dict.fromkeys([localized_name, local_name, *candidate.names.values()]):
        is_shown = name in (localized_name, local_name)
        for name_words in list_spellings(name):
            for interpretation in applicable:
                cost = compute_match_cost(interpretation, name_words, address_words)
                if cost is not None:
                    cost += 0 if is_shown else OTHER_NAME_COST
                    matches.append(Match(candidate, name if is_shown else localized_name, cost))
    return min(matches, key=lambda match: match.cost, default=None)


def match_house_number(candidate: Candidate, typed_number: Words, cost: float) -> Match | None:
    """Match "5" to house 5, and less well to 5 B. `cost` is that of the street's match."""
    numbers = list_house_numbers(candidate.house_number or "")
    name = candidate.names["name"]
    if typed_number in numbers:
        return Match(candidate, name, cost)
    if any(
        _has_prefix(number, typed_number) or _has_prefix(typed_number, number) for number in numbers
    ):
        return Match(candidate, name, cost + HOUSE_NUMBER_SUFFIX_COST)
    return None


def rank_matches(matches: Iterable[Match]) -> list[Place]:
    return _list_distinct_places(sorted(matches, key=_compute_total_cost))


def select_landmarks(candidates: Iterable[Candidate], language: str | None) -> list[Place]:
    """Return the most useful candidates for orientation, nearest first."""
    matches = [Match(item, get_display_name(item, language), cost=0) for item in candidates]
    matches.sort(key=_compute_landmark_distance)
    return sorted(_list_distinct_places(matches), key=lambda place: place.distance_m)


def _has_prefix(number: Words, base_number: Words) -> bool:
    return number[: len(base_number)] == base_number


def _compute_total_cost(match: Match) -> float:
    doubling_count = math.log2(1 + match.candidate.distance_m / DISTANCE_SCALE_M)
    category_cost = GENERIC_CATEGORY_COST if match.candidate.category in _GENERIC_CATEGORIES else 0
    return match.cost + category_cost + DISTANCE_DOUBLING_COST * doubling_count


def _compute_landmark_distance(match: Match) -> float:
    return match.candidate.distance_m * _LANDMARK_DISTANCE_FACTORS.get(match.candidate.category, 1)


def _list_distinct_places(matches: Iterable[Match]) -> list[Place]:
    places: list[Place] = []
    for match in matches:
        candidate = match.candidate
        place = Place(
            name=match.name,
            lat=round(candidate.lat, 7),
            lon=round(candidate.lon, 7),
            distance_m=round(candidate.distance_m, 1),
            category=candidate.category,
            address=None if candidate.category == Category.ADDRESS else candidate.address,
        )
        if not any(_is_duplicate(place, listed_place) for listed_place in places):
            places.append(place)
        if len(places) == MAX_RESULT_COUNT:
            break
    return places


def _is_duplicate(place: Place, listed_place: Place) -> bool:
    categories = {place.category, listed_place.category}
    if compact_text(place.name) != compact_text(listed_place.name):
        return False
    if len(categories - _GENERIC_CATEGORIES) > 1:
        return False
    if categories == {Category.STREET}:
        return True
    has_same_address = place.address == listed_place.address
    limit_m = SAME_ADDRESS_DUPLICATE_DISTANCE_M if has_same_address else DUPLICATE_DISTANCE_M
    return measure_distance((place.lon, place.lat), (listed_place.lon, listed_place.lat)) <= limit_m

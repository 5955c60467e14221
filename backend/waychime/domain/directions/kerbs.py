"""Estimates how far a carriageway's kerb lies from its middle."""

from collections.abc import Iterable

from waychime.domain.graph.model import Carriageway

# How far outside the estimated kerb a mapped kerb or the end of a crosswalk may lie.
KERB_SEARCH_DISTANCE_M = 10
MIN_KERB_DISTANCE_M = 1


def get_max_kerb_distance(carriageway: Carriageway) -> float:
    return carriageway.width_m / 2 + KERB_SEARCH_DISTANCE_M


def choose_kerb_distance(carriageway: Carriageway, mapped_distances_m: Iterable[float]) -> float:
    """Return the smallest valid value of mapped_distances_m, else half of the width."""
    max_distance_m = get_max_kerb_distance(carriageway)
    return min(
        (item for item in mapped_distances_m if MIN_KERB_DISTANCE_M < item <= max_distance_m),
        default=carriageway.width_m / 2,
    )

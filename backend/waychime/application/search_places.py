"""Finds the places that match a typed or dictated query."""

from collections.abc import Iterator
from dataclasses import replace

from sqlalchemy.orm import Session

from waychime.domain.directions.errors import OutsideMapError
from waychime.domain.geometry import Point
from waychime.domain.places.category import Category
from waychime.domain.places.matching import TYPO_COST
from waychime.domain.places.place import Place
from waychime.domain.places.query import (
    AddressQuery,
    Interpretation,
    list_address_queries,
    list_interpretations,
    list_name_interpretations,
    list_partial_interpretations,
    split_query,
)
from waychime.domain.places.ranking import (
    MAX_RESULT_COUNT,
    Match,
    match_candidates,
    match_house_number,
    rank_matches,
)
from waychime.domain.places.search_keys import (
    Condition,
    build_conditions,
    build_whole_name_condition,
)
from waychime.domain.places.words import Words, compact_text
from waychime.persistence.places.queries import PlaceQueries

# No walk is planned beyond this distance.
SEARCH_RADIUS_M = 30_000
# Searched first, so that the cost of a common word does not grow with the region.
NEARBY_RADIUS_M = 3_000


def search_places(session: Session, query: str, origin: Point, language: str | None) -> list[Place]:
    """Return up to 8 places, best first. Raises OutsideMapError if no map is near `origin`."""
    queries = PlaceQueries(session, origin)
    finder = _MatchFinder(queries, language)
    words = split_query(query)
    matches = (
        finder.find_matches(words)
        # A pasted address ends in a postcode, a town or a country, which are not indexed.
        or ("," in query and finder.find_matches(split_query(query.partition(",")[0])))
        or finder.find_partial_matches(words)
    )
    if not matches and not queries.has_places(SEARCH_RADIUS_M):
        raise OutsideMapError(f"No imported region is within {SEARCH_RADIUS_M} m of lat and lon.")
    return rank_matches(matches)


class _MatchFinder:
    def __init__(self, queries: PlaceQueries, language: str | None) -> None:
        self._queries = queries
        self._language = language

    def find_matches(self, words: Words) -> list[Match]:
        if not words:
            return []
        matches = self._find_places_nearby_first(words)
        for address_query in list_address_queries(words):
            matches.extend(self._find_houses(address_query))
        return matches

    def find_partial_matches(self, words: Words) -> list[Match]:
        interpretations = list_partial_interpretations(words)
        if not interpretations:
            return []
        matches = self._find_with_typos(interpretations)
        # "Mannerheimintie 5 Helsinki"
        for address_query in list_address_queries(words[:-1]):
            matches.extend(self._find_houses(address_query))
        return matches

    def _find_places_nearby_first(self, words: Words) -> list[Match]:
        interpretations = list_interpretations(words)
        matches = self._find_as_typed(
            _build_exact_conditions(interpretations), interpretations, NEARBY_RADIUS_M
        )
        if sum(match.cost < TYPO_COST for match in matches) < MAX_RESULT_COUNT:
            matches = self._find_with_typos(interpretations)
        if len(matches) >= MAX_RESULT_COUNT:
            # However many nearer places contain the words, the exact name is a candidate.
            matches += self._find_as_typed(
                [build_whole_name_condition(words)], interpretations, SEARCH_RADIUS_M
            )
        return matches

    def _find_as_typed(
        self, conditions: list[Condition], interpretations: list[Interpretation], radius_m: float
    ) -> list[Match]:
        candidates = self._queries.find_places(conditions, conditions, radius_m)
        return match_candidates(candidates, interpretations, self._language)

    def _find_with_typos(self, interpretations: list[Interpretation]) -> list[Match]:
        candidates = self._queries.find_places(
            build_conditions(interpretations, allow_typos=True),
            _build_exact_conditions(interpretations),
            SEARCH_RADIUS_M,
        )
        return match_candidates(candidates, interpretations, self._language)

    def _find_houses(self, query: AddressQuery) -> Iterator[Match]:
        interpretations = [
            replace(interpretation, category=Category.STREET)
            for interpretation in list_name_interpretations(query.street_words)
        ]
        streets = self._find_with_typos(interpretations)
        # Cheapest last, so that it wins where two streets share a name.
        costs_by_street_key = {
            compact_text(name): street.cost
            for street in sorted(streets, key=lambda street: -street.cost)
            for name in street.candidate.names.values()
        }
        if not costs_by_street_key:
            return
        number_key = query.house_number[0]
        for house in self._queries.find_addresses(costs_by_street_key, number_key, SEARCH_RADIUS_M):
            street_cost = costs_by_street_key[compact_text(house.street_name or "")]
            if match := match_house_number(house, query.house_number, street_cost):
                yield match


def _build_exact_conditions(interpretations: list[Interpretation]) -> list[Condition]:
    exact = [item for item in interpretations if item.cost < TYPO_COST]
    return build_conditions(exact, allow_typos=False)

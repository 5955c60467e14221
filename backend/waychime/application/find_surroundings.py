"""Lists the street, landmarks and crossings around a walker."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy.orm import Session

from waychime.domain.geometry import Point
from waychime.domain.places.category import Category
from waychime.domain.places.place import Place
from waychime.domain.places.ranking import select_landmarks
from waychime.persistence.places.queries import PlaceQueries

SURROUNDINGS_RADIUS_M = 150
# Half a wide street plus the error of a fix. Beyond it, no name is better than a wrong one.
STREET_RADIUS_M = 25

_NON_LANDMARK_CATEGORIES = [Category.STREET, Category.NEIGHBOURHOOD]


@dataclass(frozen=True)
class Surroundings:
    places: list[Place]
    street_name: str | None
    crossings: Sequence[Mapping[Any, Any]]


def find_surroundings(session: Session, origin: Point, language: str | None) -> Surroundings:
    queries = PlaceQueries(session, origin)
    candidates = queries.find_places_except(_NON_LANDMARK_CATEGORIES, SURROUNDINGS_RADIUS_M)
    return Surroundings(
        places=select_landmarks(candidates, language),
        street_name=queries.find_street_name(STREET_RADIUS_M),
        crossings=queries.find_crossings(SURROUNDINGS_RADIUS_M),
    )

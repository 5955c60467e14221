"""A search candidate from the index, and a search result."""

from dataclasses import dataclass

from waychime.domain.places.category import Category


@dataclass(frozen=True)
class Candidate:
    """An indexed place, located relative to the person who searches."""

    category: Category
    # OpenStreetMap's name tags, such as {"name": "Kamppi", "name:sv": "Kampen"}. May be empty.
    names: dict[str, str]
    street_name: str | None
    house_number: str | None
    lat: float
    lon: float
    distance_m: float

    @property
    def address(self) -> str | None:
        return format_address(self.street_name, self.house_number) if self.street_name else None


@dataclass(frozen=True)
class Place:
    name: str
    lat: float
    lon: float
    distance_m: float
    category: Category
    address: str | None


def format_address(street_name: str, house_number: str | None) -> str:
    return f"{street_name} {house_number}" if house_number else street_name

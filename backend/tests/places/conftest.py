from functools import cache

import pytest

from tests.places.place_map import PROJECTION, PlaceMap
from waychime.application.import_region import import_region


@pytest.fixture
def place_map():
    place_map = PlaceMap()
    # A region must have a walkable way.
    place_map.add_way([(-900, -900), (-500, -900)], {"highway": "footway"})
    return place_map


@pytest.fixture
def get_places(place_map, session, client, tmp_path):
    """Imports `place_map` on the first call, then returns the response to GET /places."""

    @cache
    def import_map_once():
        import_region(session, "town", place_map.write_file(tmp_path / "town.osm"))

    def get_places(position=(0, 0), **parameters):
        import_map_once()
        lon, lat = PROJECTION.to_point(position)
        return client.get("/places", query_string={"lat": lat, "lon": lon, **parameters})

    return get_places


@pytest.fixture
def search_places(get_places):
    return lambda query, **parameters: get_places(q=query, **parameters).json["places"]

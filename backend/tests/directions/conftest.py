import pytest

from tests.directions.ascii_map import AsciiMap
from waychime.application.import_region import import_region


class ImportedMap:
    def __init__(self, ascii_map, client):
        self.ascii_map, self.client = ascii_map, client

    def request_route(self, origin, destination, **query):
        query["from"], query["to"] = map(self.ascii_map.format_location, (origin, destination))
        return self.client.get("/directions", query_string=query)

    def plan_route(self, origin, destination, **query):
        response = self.request_route(origin, destination, **query)
        assert response.status_code == 200, response.json
        return response.json

    def list_maneuvers(self, origin, destination):
        """Return the maneuvers between the departure and the arrival."""
        return [step["maneuver"] for step in self.plan_route(origin, destination)["steps"][1:-1]]

    def list_crossed_names(self, origin, destination):
        return [item["streetName"] for item in self.plan_route(origin, destination)["crossings"]]


@pytest.fixture
def import_map(session, client, tmp_path):
    """Takes the arguments of AsciiMap."""

    def import_ascii_map(*arguments, name="test", **keywords):
        ascii_map = AsciiMap(*arguments, **keywords)
        import_region(session, name, ascii_map.write_file(tmp_path / f"{name}.osm"))
        return ImportedMap(ascii_map, client)

    return import_ascii_map

"""Sends valid and invalid requests, generated from the OpenAPI document, to every operation."""

import pytest
import schemathesis
from hypothesis import settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from dev.write_openapi import OPENAPI_PATH
from tests.places.place_map import ORIGIN, PlaceMap
from waychime.application.import_region import import_region
from waychime.presentation.extensions import limiter

schema = schemathesis.openapi.from_path(OPENAPI_PATH)

LON, LAT = ORIGIN
# Random coordinates are outside the map, where the other parameters are hardly read.
MAPPED_LOCATIONS = {
    "/places": {"lat": LAT, "lon": LON},
    "/directions": {"from": f"{LAT},{LON}", "to": f"{LAT + 0.002},{LON}"},
}


@pytest.fixture
def headers(sign_in, session, tmp_path, monkeypatch):
    monkeypatch.setattr(limiter, "enabled", False)
    place_map = PlaceMap()
    place_map.add_street("Mill Street", [(0, -300), (0, 300)])
    place_map.add_house("Mill Street", "1", (10, 0))
    place_map.add_shop("Alepa")
    import_region(session, "town", place_map.write_file(tmp_path / "town.osm"))
    return {"Authorization": f"Bearer {sign_in().token}"}


def send_and_check(case, app, headers):
    response = case.call(app=app, headers=headers)
    case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])


@schema.parametrize()
@settings(max_examples=25)
def test_response_matches_the_document_and_is_no_server_error(case, app, headers):
    if isinstance(case.body, dict) and "id" in case.body and case.path_parameters:
        case.body["id"] = next(iter(case.path_parameters.values()))
    send_and_check(case, app, headers)
    if case.path in MAPPED_LOCATIONS:
        case.query = {**case.query, **MAPPED_LOCATIONS[case.path]}
        send_and_check(case, app, headers)

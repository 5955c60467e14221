import pytest
import schemathesis
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import text

from tests.directions.ascii_map import FOOTWAY


@pytest.fixture
def city(import_map):
    return import_map({"A": (0, 0), "B": (200, 0)}, {"AB": FOOTWAY})


def get_error(response):
    return response.status_code, response.json["code"]


@pytest.mark.parametrize(
    "query",
    [
        "to=60,24",
        "from=60,24",
        "from=60&to=60,24",
        "from=60,24,1&to=60,24",
        "from=north,east&to=60,24",
        "from=91,24&to=60,24",
        "from=60,181&to=60,24",
        "from=nan,24&to=60,24",
        "from=60,inf&to=60,24",
        "from=60,24&to=60,24&heading=361",
        "from=60,24&to=60,24&heading=nan",
    ],
)
def test_a_malformed_query_is_an_invalid_request(client, query):
    assert get_error(client.get(f"/directions?{query}")) == (422, "invalid_request")


def test_spaces_around_the_numbers_are_accepted(city):
    query = {"from": " 60.17, 24.94", "to": "60.17 ,24.941 "}

    assert city.client.get("/directions", query_string=query).status_code == 200


@pytest.mark.parametrize("point", ["0,0", "90,0", "-90,180", "0,-180", "89.999,179.999"])
def test_a_point_far_from_every_region_is_outside_the_map(city, point):
    for destination in (point, "60.17,24.94"):
        response = city.client.get("/directions", query_string={"from": point, "to": destination})

        assert get_error(response) == (422, "outside_map")


def test_an_end_may_lie_up_to_500_metres_from_a_path(city):
    assert city.request_route("A", (100, 490)).status_code == 200
    assert get_error(city.request_route("A", (100, 510))) == (422, "too_far_from_path")


def test_the_route_starts_and_ends_on_the_path(city):
    assert city.plan_route((50, 50), (150, -30))["distanceM"] == pytest.approx(100, abs=1)


def test_a_route_to_its_own_start_has_no_length(city):
    route = city.plan_route((50, 0), (50, 0))

    assert route["distanceM"] == 0
    assert [step["maneuver"] for step in route["steps"]] == ["depart", "arrive"]


def test_a_route_may_be_up_to_30_km_long(import_map):
    city = import_map({"A": (0, 0), "B": (0, 31_000)}, {"AB": FOOTWAY})

    assert city.plan_route("A", (0, 29_900))["distanceM"] == pytest.approx(29_900, abs=2)
    assert get_error(city.request_route("A", (0, 30_100))) == (422, "route_too_long")


def test_the_limit_applies_to_the_route_and_not_to_the_straight_line(import_map):
    positions = {"A": (0, 0), "B": (4000, 0), "C": (4000, 25_000), "D": (0, 25_000)}
    city = import_map(positions, {"ABCD": FOOTWAY})

    assert get_error(city.request_route("A", "D")) == (422, "route_too_long")


def test_request_succeeds_after_the_database_closed_its_connections(city, session):
    expected_route = city.plan_route("A", "B")
    session.execute(
        text(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND query LIKE '%FROM graph_tiles%'"
            " AND pid <> pg_backend_pid()"
        )
    )

    assert city.plan_route("A", "B") == expected_route


@pytest.fixture
def operation(app, city):
    return schemathesis.openapi.from_wsgi("/openapi.json", app)["/directions"]["GET"]


@pytest.mark.parametrize("mode", schemathesis.GenerationMode)
@given(data=st.data())
def test_no_query_generated_from_the_schema_causes_a_server_error(operation, mode, data):
    assert data.draw(operation.as_strategy(mode)).call().status_code in (200, 422)


@given(st.floats(-90, 90), st.floats(-180, 180), st.floats(0, 360))
def test_no_valid_position_causes_a_server_error(city, lat, lon, heading):
    query = {"from": f"{lat},{lon}", "to": f"{lat},{-lon}", "heading": heading}

    assert city.client.get("/directions", query_string=query).status_code in (200, 422)

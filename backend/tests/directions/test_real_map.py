"""Invariants of every route, checked on seeded routes through central Helsinki."""

import random
from itertools import pairwise

import polyline
import pytest

from dev.prepare import get_seed_map_path
from tests.conftest import build_environment, dispose_engines
from waychime.app import create_app
from waychime.application.import_region import import_region
from waychime.config import load_config
from waychime.domain.geometry import Line, measure_distance
from waychime.persistence.database import db
from waychime.persistence.regions import delete_region
from waychime.presentation.directions.schemas import DirectionsSchema

ROUTE_COUNT = 200


@pytest.fixture(scope="module")
def routes(database_url):
    app = create_app({**load_config(build_environment(database_url)), "TESTING": True})
    generator = random.Random(1)

    def generate_point():
        return f"{generator.uniform(60.165, 60.178)},{generator.uniform(24.936, 24.952)}"

    with app.app_context():
        import_region(db.session(), "helsinki", get_seed_map_path())
    responses = [
        app.test_client().get(
            "/directions", query_string={"from": generate_point(), "to": generate_point()}
        )
        for _ in range(ROUTE_COUNT)
    ]
    with app.app_context():
        delete_region(db.session(), "helsinki")
        db.session.commit()
        dispose_engines()
    return [response.json for response in responses]


def decode_line(route):
    return Line(polyline.decode(route["polyline"], geojson=True))


def test_every_pair_gets_a_route_that_matches_the_schema(routes):
    assert [errors for route in routes if (errors := DirectionsSchema().validate(route))] == []


def test_the_distance_is_that_of_the_decoded_polyline(routes):
    for route in routes:
        assert route["distanceM"] == pytest.approx(decode_line(route).length_m, abs=0.1)


def test_each_leg_ends_where_the_next_step_begins(routes):
    for route in routes:
        for step, following in pairwise(route["steps"]):
            assert step["distanceM"] >= 0
            assert step["offsetM"] + step["distanceM"] == pytest.approx(following["offsetM"])


def test_each_step_lies_on_the_polyline_at_its_offset(routes):
    for route in routes:
        line = decode_line(route)
        for step in route["steps"]:
            point = step["lon"], step["lat"]
            assert measure_distance(point, line.get_point(step["offsetM"])) < 0.2


def test_each_crossing_has_one_cross_step(routes):
    for route in routes:
        steps = [step for step in route["steps"] if step["maneuver"] == "cross"]
        assert [(item["offsetM"], item["streetName"]) for item in steps] == [
            (item["offsetM"], item["streetName"]) for item in route["crossings"]
        ]


def test_no_step_lies_between_the_kerbs_of_a_crossing(routes):
    for route in routes:
        for crossing in route["crossings"]:
            near_m, far_m = crossing["offsetM"], crossing["offsetM"] + crossing["lengthM"]
            assert far_m >= near_m
            assert not [step for step in route["steps"] if near_m < step["offsetM"] < far_m - 0.01]


def test_every_step_but_the_arrival_has_a_path_type(routes):
    assert all(step["pathType"] for route in routes for step in route["steps"][:-1])

import math

import pytest

from tests.directions.ascii_map import FOOTWAY, STAIRS, build_road

T_JUNCTION = """
    D----B---------C
         |
         |
         |
         A
"""


def get_position(bearing_deg, distance_m=100):
    angle = math.radians(bearing_deg)
    return distance_m * math.sin(angle), distance_m * math.cos(angle)


def test_a_corner_is_a_right_turn_one_way_and_a_left_turn_back(import_map):
    city = import_map(
        T_JUNCTION, {"AB": build_road("Mill Street"), "DBC": build_road("Abbey Lane")}
    )

    assert city.list_maneuvers("A", "C") == ["right"]
    assert city.list_maneuvers("C", "A") == ["left"]


def test_a_step_gives_its_position_and_the_leg_after_it(import_map):
    city = import_map(
        T_JUNCTION, {"AB": build_road("Mill Street"), "DBC": build_road("Abbey Lane")}
    )

    turn = city.plan_route("A", "C")["steps"][1]

    assert turn["offsetM"] == pytest.approx(40, abs=1)
    assert turn["distanceM"] == pytest.approx(100, abs=1)
    assert (turn["lat"], turn["lon"]) == pytest.approx(city.ascii_map.get_lat_lon("B"), abs=1e-5)
    assert (turn["bearingDeg"], turn["streetName"], turn["pathType"]) == (90, "Abbey Lane", "road")
    assert turn["followsCenterLine"] is True


def test_a_turn_across_north_from_350_to_80_degrees_is_to_the_right(import_map):
    positions = {"B": (0, 0), "A": get_position(170), "C": get_position(80), "D": get_position(350)}
    city = import_map(positions, {"ABD": FOOTWAY, "BC": FOOTWAY})

    assert city.list_maneuvers("A", "C") == ["right"]


@pytest.mark.parametrize(
    ("angle_deg", "expected"),
    [
        (30, "slightRight"),
        (-44, "slightLeft"),
        (50, "right"),
        (-130, "left"),
        (140, "sharpRight"),
        (-155, "sharpLeft"),
        (165, "uTurn"),
    ],
)
def test_the_angle_decides_the_maneuver(import_map, angle_deg, expected):
    positions = {"A": (0, -100), "B": (0, 0), "C": get_position(angle_deg), "D": (0, 100)}
    city = import_map(positions, {"ABD": FOOTWAY, "BC": FOOTWAY})

    assert city.list_maneuvers("A", "C") == [expected]


def test_a_bend_without_an_alternative_is_no_step(import_map):
    city = import_map(T_JUNCTION, {"ABC": FOOTWAY})

    assert city.list_maneuvers("A", "C") == []


def test_a_corner_onto_another_street_is_a_step_even_without_an_alternative(import_map):
    city = import_map(T_JUNCTION, {"AB": build_road("Mill Street"), "BC": build_road("Abbey Lane")})

    assert city.list_maneuvers("A", "C") == ["right"]


def test_passing_a_side_path_is_no_step(import_map):
    city = import_map(T_JUNCTION, {"AB": FOOTWAY, "DBC": FOOTWAY})

    assert city.list_maneuvers("D", "C") == []


def test_a_street_that_bends_past_a_driveway_is_no_step(import_map):
    driveway = {"highway": "service", "service": "driveway"}
    city = import_map(T_JUNCTION, {"ABC": build_road("Mill Street"), "BD": driveway})

    assert city.list_maneuvers("A", "C") == []


@pytest.mark.parametrize(
    ("destination", "expected"), [("C", ("straight", "left")), ("D", ("slightRight", "right"))]
)
def test_a_fork_with_branches_at_15_and_40_degrees_says_which(import_map, destination, expected):
    positions = {"A": (0, -100), "B": (0, 0), "C": get_position(15), "D": get_position(40)}
    city = import_map(positions, {"AB": FOOTWAY, "BC": FOOTWAY, "BD": FOOTWAY})

    _, fork, _ = city.plan_route("A", destination)["steps"]

    assert (fork["maneuver"], fork["forkBranch"]) == expected


def test_the_middle_of_three_branches_is_named(import_map):
    positions = {"A": (0, -100), "B": (0, 0), "C": (-45, 90), "D": (0, 100), "E": (45, 90)}
    city = import_map(positions, {"ABD": FOOTWAY, "BC": FOOTWAY, "BE": FOOTWAY})

    assert city.plan_route("A", "D")["steps"][1]["forkBranch"] == "middle"


def test_two_real_turns_4_metres_apart_are_both_steps(import_map):
    drawing = """
        D
        |
        |
        |
       ECBF
         |
         |
         |
         A
    """
    city = import_map(drawing, {"AB": FOOTWAY, "ECBF": FOOTWAY, "CD": FOOTWAY}, cell_m=4)

    assert city.list_maneuvers("A", "D") == ["left", "right"]


def test_a_rounded_corner_is_one_turn(import_map):
    positions = {"A": (0, -50), "B": (0, 0), "C": (1, 3), "D": (4, 4), "E": (50, 4), "F": (0, 50)}
    city = import_map(positions, {"ABF": FOOTWAY, "BCDE": FOOTWAY})

    assert city.list_maneuvers("A", "E") == ["right"]


@pytest.mark.parametrize(
    ("tags", "origin", "destination", "expected"),
    [
        ({"incline": "up"}, "A", "D", "up"),
        ({"incline": "up"}, "D", "A", "down"),
        ({}, "A", "D", None),
    ],
)
def test_stairs_have_the_mapped_direction(import_map, tags, origin, destination, expected):
    city = import_map("A---BC---D", {"AB": FOOTWAY, "BC": {**STAIRS, **tags}, "CD": FOOTWAY})

    _, stairs, _ = city.plan_route(origin, destination)["steps"]

    assert (stairs["maneuver"], stairs["stairsDirection"]) == ("stairs", expected)


def test_flights_with_a_short_landing_are_one_step(import_map):
    ways = {"AB": FOOTWAY, "BC": STAIRS, "CD": FOOTWAY, "DE": STAIRS, "EF": FOOTWAY}
    city = import_map("A-----B-CD-E-----F", ways, cell_m=3)

    assert city.list_maneuvers("A", "F") == ["stairs"]


def test_the_turn_that_faces_stairs_comes_before_them(import_map):
    city = import_map(T_JUNCTION, {"AB": FOOTWAY, "BC": STAIRS})

    assert city.list_maneuvers("A", "C") == ["right", "stairs"]


def test_an_elevator_is_a_step(import_map):
    city = import_map("A---B---C", {"AB": FOOTWAY, "BC": FOOTWAY}, {"B": {"highway": "elevator"}})

    assert city.plan_route("A", "C")["steps"][1]["pathType"] == "elevator"


def test_a_tunnel_straight_ahead_is_a_step(import_map):
    ways = {"AB": FOOTWAY, "BC": {**FOOTWAY, "tunnel": "yes"}, "CD": FOOTWAY}
    city = import_map("A---B---C---D", ways)

    assert city.plan_route("A", "D")["steps"][1]["pathType"] == "tunnel"

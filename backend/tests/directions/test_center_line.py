"""Crossings of a route that follows a road without separately mapped sidewalks."""

import pytest

from tests.directions.ascii_map import (
    CROSSWALK,
    FOOTWAY,
    SIDEWALK,
    SIGNALS,
    STAIRS,
    ZEBRA,
    build_road,
)

MILL_STREET = build_road("Mill Street")
ABBEY_LANE = build_road("Abbey Lane")
CROSSROADS = """
          N
          n
    W-----X-----E
          s
          S
"""
TWO_PATHS = """
      A         C
      |         |
      |         |
    W-X---------Y-E
                |
                |
                B
"""


def test_a_crossroads_is_crossed_on_either_side(import_map):
    city = import_map(CROSSROADS, {"WXE": MILL_STREET, "NXS": ABBEY_LANE})

    [crossing] = city.plan_route("W", "E")["crossings"]

    assert (crossing["streetName"], crossing["onlyOnSide"]) == ("Abbey Lane", None)


def test_a_side_street_is_listed_with_its_side(import_map):
    city = import_map(CROSSROADS, {"WXE": MILL_STREET, "NX": ABBEY_LANE})

    assert city.plan_route("W", "E")["crossings"][0]["onlyOnSide"] == "left"
    assert city.plan_route("E", "W")["crossings"][0]["onlyOnSide"] == "right"


def test_a_side_street_opposite_the_only_sidewalk_is_not_crossed(import_map):
    city = import_map(CROSSROADS, {"WXE": {**MILL_STREET, "sidewalk": "right"}, "NX": ABBEY_LANE})

    route = city.plan_route("W", "E")

    assert route["crossings"] == []
    assert [item["streetName"] for item in route["intersections"]] == ["Abbey Lane"]


@pytest.mark.parametrize(
    ("nodes", "expected"),
    [
        ({"n": SIGNALS, "s": SIGNALS}, "signals"),
        ({"n": SIGNALS, "s": ZEBRA}, "marked"),
        ({"n": SIGNALS}, None),
    ],
)
def test_the_control_type_must_hold_on_both_sides(import_map, nodes, expected):
    city = import_map(CROSSROADS, {"WXE": MILL_STREET, "NnXsS": ABBEY_LANE}, nodes)

    assert city.plan_route("W", "E")["crossings"][0]["controlType"] == expected


def test_a_crosswalk_over_the_street_followed_is_not_crossed(import_map):
    city = import_map(CROSSROADS, {"WXE": MILL_STREET, "nXs": CROSSWALK}, {"X": ZEBRA})

    assert city.list_maneuvers("W", "E") == []


def test_paths_on_opposite_sides_of_a_street_require_a_crossing(import_map):
    city = import_map(TWO_PATHS, {"WXYE": MILL_STREET, "AX": FOOTWAY, "YB": FOOTWAY})

    assert city.list_maneuvers("A", "B") == ["left", "right", "cross"]
    assert city.list_crossed_names("A", "B") == ["Mill Street"]


def test_the_side_is_changed_at_the_end_that_has_a_mapped_crossing(import_map):
    ways = {"WXYE": MILL_STREET, "AX": FOOTWAY, "YB": FOOTWAY}
    city = import_map(TWO_PATHS, ways, {"X": ZEBRA})

    assert city.list_maneuvers("A", "B") == ["cross", "left", "right"]


def test_paths_on_one_side_of_a_street_require_no_crossing(import_map):
    city = import_map(TWO_PATHS, {"WXYE": MILL_STREET, "AX": FOOTWAY, "YC": FOOTWAY})

    assert city.list_maneuvers("A", "C") == ["left", "left"]


def test_the_link_from_a_sidewalk_to_its_centre_line_is_no_turn(import_map):
    drawing = """
        A---------B
                  |
        W---------X---------E
    """
    city = import_map(drawing, {"WXE": MILL_STREET, "AB": SIDEWALK, "BX": FOOTWAY}, cell_m=4)

    assert city.list_maneuvers("A", "E") == []


def test_a_crossing_onto_a_sidewalk_keeps_the_turn_that_faces_it(import_map):
    drawing = """
        A---------B
                  |
        W---------X---------E
    """
    ways = {"WXE": MILL_STREET, "AB": SIDEWALK, "BX": CROSSWALK}
    city = import_map(drawing, ways, {"X": ZEBRA}, cell_m=4)

    assert city.list_maneuvers("E", "A") == ["right", "cross", "left"]


def test_leaving_a_street_straight_ahead_where_it_turns_off_is_a_step(import_map):
    city = import_map(CROSSROADS, {"WXN": MILL_STREET, "XE": ABBEY_LANE})

    step = city.plan_route("W", "E")["steps"][-2]

    assert (step["maneuver"], step["streetName"]) == ("straight", "Abbey Lane")


def test_stairs_on_the_far_side_of_a_street_come_after_its_crossing(import_map):
    city = import_map(TWO_PATHS, {"WXYE": MILL_STREET, "AX": FOOTWAY, "YB": STAIRS})

    assert city.list_maneuvers("A", "B") == ["left", "right", "cross", "stairs"]


def test_stairs_that_a_street_interrupts_are_announced_again(import_map):
    city = import_map(CROSSROADS, {"WXE": MILL_STREET, "Nn": FOOTWAY, "nXsS": STAIRS})

    assert city.list_maneuvers("N", "S") == ["stairs", "cross", "stairs"]


def test_a_roundabout_is_never_crossed_to_its_central_island(import_map):
    positions = {"A": (-30, -60), "B": (0, -15), "C": (11, -11), "D": (15, 0), "E": (0, 15)}
    positions |= {"F": (-15, 0), "G": (-11, -11), "H": (80, 0), "I": (-90, -60), "J": (-60, -105)}
    ring = {"highway": "residential", "junction": "roundabout"}
    ways = {"IA": FOOTWAY, "JAB": MILL_STREET, "BCDEFGB": ring, "DH": ABBEY_LANE}

    assert import_map(positions, ways).list_crossed_names("I", "H") == ["Mill Street"]

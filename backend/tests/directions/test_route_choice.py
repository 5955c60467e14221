import polyline
import pytest

from tests.directions.ascii_map import (
    ACOUSTIC_SIGNALS,
    FOOTWAY,
    SIDEWALK,
    SIGNALS,
    STAIRS,
    build_road,
)

# 120 m through X, or 160 m through the detour.
DETOUR = """
    A-B---X---C-D
      |       |
      E-------F
"""
DETOUR_WAYS = {"AB": FOOTWAY, "CD": FOOTWAY, "BEFC": FOOTWAY}
TWO_CROSSINGS = """
         N
      C--X--D
    A-B  |  E-F
      G--Y--H
         S
"""
SQUARE = {"highway": "pedestrian", "area": "yes", "name": "Market Square"}


def assert_distance(route, expected_m):
    assert route["distanceM"] == pytest.approx(expected_m, abs=2.5)


def assert_start(route, expected_lat_lon):
    assert polyline.decode(route["polyline"])[0] == pytest.approx(expected_lat_lon, abs=1e-5)


@pytest.mark.parametrize(
    "tags",
    [
        {"highway": "motorway"},
        {"highway": "trunk", "motorroad": "yes"},
        {"highway": "construction"},
        {"route": "ferry"},
        {**FOOTWAY, "access": "private"},
        {**FOOTWAY, "foot": "no"},
        {"highway": "path", "sac_scale": "alpine_hiking"},
    ],
)
def test_a_way_that_may_not_be_walked_is_never_used(import_map, tags):
    city = import_map(
        "A-------B--C-------D", {"AB": FOOTWAY, "BC": tags, "CD": FOOTWAY}, cell_m=150
    )

    assert city.request_route("A", "D").json["code"] == "no_path"


def test_the_foot_tag_overrides_the_access_tag(import_map):
    city = import_map(DETOUR, {**DETOUR_WAYS, "BXC": {**FOOTWAY, "access": "no", "foot": "yes"}})

    assert_distance(city.plan_route("A", "D"), 120)


@pytest.mark.parametrize(
    ("tags", "expected_m"),
    [({"barrier": "gate"}, 120), ({"barrier": "gate", "access": "private"}, 160)],
)
def test_only_a_private_gate_blocks_a_path(import_map, tags, expected_m):
    city = import_map(DETOUR, {**DETOUR_WAYS, "BXC": FOOTWAY}, {"X": tags})

    assert_distance(city.plan_route("A", "D"), expected_m)


@pytest.mark.parametrize(
    "tags",
    [
        STAIRS,
        {"highway": "cycleway"},
        {"highway": "cycleway", "segregated": "yes"},
        build_road("Ring Road", "primary", sidewalk="no"),
    ],
)
def test_a_detour_of_one_third_avoids_a_hazardous_way(import_map, tags):
    city = import_map(DETOUR, {**DETOUR_WAYS, "BXC": tags}, cell_m=20)

    assert_distance(city.plan_route("A", "D"), 320)


def test_an_escalator_is_only_taken_in_its_direction(import_map):
    ways = {"AB": FOOTWAY, "BC": {**STAIRS, "conveying": "forward"}, "CD": FOOTWAY}
    city = import_map("A---BC---D", ways)

    assert city.list_maneuvers("A", "D") == ["stairs"]
    assert city.request_route("D", "A").json["code"] == "no_path"


@pytest.mark.parametrize(("acoustic_node", "other_node"), ["XY", "YX"])
def test_a_signal_with_sound_is_preferred(import_map, acoustic_node, other_node):
    ways = {"NXYS": build_road("Ring Road", "primary"), "ABCXDEF": FOOTWAY, "BGYHE": FOOTWAY}
    city = import_map(TWO_CROSSINGS, ways, {acoustic_node: ACOUSTIC_SIGNALS, other_node: SIGNALS})

    assert city.plan_route("A", "F")["crossings"][0]["hasAcousticSignal"] is True


def test_a_detour_to_signals_avoids_an_uncontrolled_crossing_of_a_large_road(import_map):
    drawing = """
              N
        A-B---X---C-D
          |   |   |
          |   |   |
          E---Y---F
              S
    """
    ways = {"NXYS": build_road("Ring Road", "primary"), "ABXCD": FOOTWAY, "BEYFC": FOOTWAY}
    city = import_map(drawing, ways, {"Y": SIGNALS})

    assert [item["controlType"] for item in city.plan_route("A", "D")["crossings"]] == ["signals"]


def test_a_start_in_the_road_moves_to_the_sidewalk(import_map):
    drawing = """
        A---------B
        W---------E
    """
    city = import_map(drawing, {"WE": build_road("Mill Street"), "AB": SIDEWALK, "BE": FOOTWAY})

    assert_start(city.plan_route((20, 0), "B"), city.ascii_map.get_lat_lon((20, 10)))


@pytest.mark.parametrize(
    "ways", [{"FG": FOOTWAY}, {"FG": {**FOOTWAY, "tunnel": "yes"}, "GB": STAIRS}]
)
def test_a_start_never_snaps_to_a_fragment_or_a_tunnel(import_map, ways):
    drawing = """
        A-------------------B
           F--S--G
    """
    city = import_map(drawing, {"AB": FOOTWAY, **ways})

    assert_start(city.plan_route("S", "B"), city.ascii_map.get_lat_lon((60, 10)))


def test_with_a_heading_the_route_turns_back_only_if_that_is_clearly_shorter(import_map):
    drawing = """
        A----S----B
        |         |
        |         |
        C-F-E-----D
    """
    city = import_map(drawing, {"ASBDEFCA": FOOTWAY})

    assert_distance(city.plan_route("S", "E"), 120)
    assert_distance(city.plan_route("S", "E", heading=90), 140)
    assert_distance(city.plan_route("S", "C", heading=90), 80)


def test_a_square_is_crossed_in_a_straight_line(import_map):
    drawing = """
           C-------D
           |       |
        A--B       E--F
           |       |
           H-------G
    """
    city = import_map(drawing, {"AB": FOOTWAY, "BCDEGHB": SQUARE, "EF": FOOTWAY})

    assert_distance(city.plan_route("A", "F"), 140)
    assert city.list_maneuvers("A", "F") == []


def test_a_route_over_a_square_avoids_the_hole_in_it(import_map):
    drawing = """
           C-------D
           |  1-2  |
        A--B  | |  E--F
           |  4-3  |
           H-------G
    """
    ways = {"AB": FOOTWAY, "BCDEGHB": {}, "12341": {}, "EF": FOOTWAY}
    relation = ({"BCDEGHB": "outer", "12341": "inner"}, {"type": "multipolygon", **SQUARE})

    assert_distance(import_map(drawing, ways, relations=[relation]).plan_route("A", "F"), 180)


def test_the_search_widens_to_reach_a_bridge_far_from_the_straight_line(import_map):
    positions = {"A": (0, 0), "B": (0, 2500), "C": (600, 2500), "D": (600, 0)}

    assert_distance(import_map(positions, {"ABCD": FOOTWAY}).plan_route("A", "D"), 5600)

"""A route never ends on a carriageway that it crosses."""

import pytest

from tests.directions.ascii_map import CROSSWALK, FOOTWAY, build_road

# The road is 13 m wide, so its kerbs lie at 93.5 m and 106.5 m from A.
ROAD = build_road("Market Street", lanes="4", foot="no")
POSITIONS = {"A": (0, 0), "X": (100, 0), "D": (200, 0), "N": (100, 50), "S": (100, -50)}


@pytest.mark.parametrize("road_nodes", ["NXS", "NS"], ids=["shared node", "no shared node"])
@pytest.mark.parametrize(
    ("destination_m", "expected_m", "expected_crossing_count"), [(98, 93.5, 0), (102, 106.5, 1)]
)
def test_an_end_in_a_road_moves_to_the_nearer_kerb(
    import_map, road_nodes, destination_m, expected_m, expected_crossing_count
):
    city = import_map(POSITIONS, {road_nodes: ROAD, "AXD": FOOTWAY})

    route = city.plan_route("A", (destination_m, 0))

    assert route["distanceM"] == pytest.approx(expected_m, abs=0.6)
    assert len(route["crossings"]) == expected_crossing_count


def test_an_end_on_tracks_moves_off_them(import_map):
    city = import_map(POSITIONS, {"NXS": {"railway": "rail"}, "AXD": FOOTWAY})

    assert city.plan_route("A", "X")["distanceM"] == pytest.approx(98.5, abs=0.6)


def test_an_end_between_a_road_and_its_tracks_moves_back_to_the_near_kerb(import_map):
    positions = {**POSITIONS, "T": (103, 0), "n": (103, 50), "s": (103, -50)}
    city = import_map(positions, {"NXS": ROAD, "nTs": {"railway": "tram"}, "AXTD": FOOTWAY})

    route = city.plan_route("A", (101, 0))

    assert route["distanceM"] == pytest.approx(93.5, abs=0.6)
    assert route["crossings"] == []


def test_an_end_on_a_crosswalk_moves_to_where_the_crosswalk_begins(import_map):
    positions = {**POSITIONS, "B": (88, 0), "C": (112, 0)}
    city = import_map(positions, {"NXS": ROAD, "AB": FOOTWAY, "BXC": CROSSWALK, "CD": FOOTWAY})

    assert city.plan_route("A", (99, 0))["distanceM"] == pytest.approx(88, abs=0.6)


def test_a_door_within_the_estimated_width_is_reached(import_map):
    city = import_map({**POSITIONS, "D": (104, 0)}, {"NXS": ROAD, "AXD": FOOTWAY})

    assert city.plan_route("A", "D")["distanceM"] == pytest.approx(104, abs=0.6)


@pytest.mark.parametrize("tags", [FOOTWAY, {"highway": "service"}])
def test_a_route_to_the_middle_of_a_walkable_street_stops_at_the_kerb(import_map, tags):
    city = import_map(POSITIONS, {"NXS": build_road("Mill Street"), "AX": tags})

    assert city.plan_route("A", "X")["distanceM"] == pytest.approx(100 - 3.25, abs=0.6)

"""Crossings of a route that runs on separately mapped paths."""

import pytest

from tests.directions.ascii_map import (
    ACOUSTIC_SIGNALS,
    CROSSWALK,
    FOOTWAY,
    SIDEWALK,
    SIGNALS,
    ZEBRA,
    build_road,
)

MARKET_STREET = build_road("Market Street")
ONE_ROAD = """
              N
              |
    A-------B-X-C-------D
              |
              S
"""
TWO_CARRIAGEWAYS = """
           N  n
           |  |
    A------X--Y------D
           |  |
           S  s
"""


def test_a_crossing_has_its_street_and_what_is_mapped_there(import_map):
    node_tags = {**ACOUSTIC_SIGNALS, "tactile_paving": "no"}
    city = import_map(ONE_ROAD, {"NXS": MARKET_STREET, "AXD": FOOTWAY}, {"X": node_tags})

    [crossing] = city.plan_route("A", "D")["crossings"]

    assert (crossing["streetName"], crossing["controlType"]) == ("Market Street", "signals")
    assert (crossing["hasAcousticSignal"], crossing["hasTactilePaving"]) == (True, False)


def test_an_untagged_crossing_is_listed_with_null_for_everything_unknown(import_map):
    city = import_map(ONE_ROAD, {"NXS": MARKET_STREET, "AXD": FOOTWAY})

    [crossing] = city.plan_route("A", "D")["crossings"]

    keys = ("controlType", "hasAcousticSignal", "hasTactilePaving", "hasIsland")
    assert [crossing[key] for key in keys] == [None] * 4


def test_the_tags_of_the_crossing_way_count_too(import_map):
    crosswalk = {**CROSSWALK, "crossing": "traffic_signals"}
    ways = {"NXS": MARKET_STREET, "AB": FOOTWAY, "BXC": crosswalk, "CD": FOOTWAY}

    [crossing] = import_map(ONE_ROAD, ways, cell_m=3).plan_route("A", "D")["crossings"]

    assert crossing["controlType"] == "signals"


def test_a_crossing_runs_between_its_mapped_kerbs(import_map):
    kerbs = dict.fromkeys("BC", {"barrier": "kerb"})  # noqa: RUF024
    city = import_map(ONE_ROAD, {"NXS": MARKET_STREET, "ABXCD": FOOTWAY}, kerbs, cell_m=3)

    route = city.plan_route("A", "D")

    assert route["crossings"][0]["offsetM"] == pytest.approx(24, abs=1)
    assert route["crossings"][0]["lengthM"] == pytest.approx(12, abs=1)
    assert route["steps"][1]["offsetM"] == route["crossings"][0]["offsetM"]


def test_without_kerbs_the_lanes_give_the_width(import_map):
    city = import_map(ONE_ROAD, {"NXS": {**MARKET_STREET, "lanes": "4"}, "AXD": FOOTWAY})

    [crossing] = city.plan_route("A", "D")["crossings"]

    assert (crossing["offsetM"], crossing["lengthM"]) == pytest.approx((93.5, 13), abs=1)


def test_a_road_that_may_not_be_walked_is_still_crossed(import_map):
    city = import_map(ONE_ROAD, {"NXS": {**MARKET_STREET, "foot": "no"}, "AXD": FOOTWAY})

    assert city.list_crossed_names("A", "D") == ["Market Street"]


def test_a_road_is_crossed_where_the_map_lacks_a_shared_node(import_map):
    city = import_map(ONE_ROAD, {"NS": MARKET_STREET, "AD": FOOTWAY})

    assert city.list_crossed_names("A", "D") == ["Market Street"]


@pytest.mark.parametrize("tags", [{"bridge": "yes"}, {"tunnel": "yes"}, {"layer": "1"}])
def test_a_road_on_another_level_is_not_crossed(import_map, tags):
    city = import_map(ONE_ROAD, {"NS": {**MARKET_STREET, **tags}, "AD": FOOTWAY})

    assert city.list_crossed_names("A", "D") == []


@pytest.mark.parametrize(("way", "railway"), [("NS", "tram"), ("NXS", "tram"), ("NXS", "rail")])
def test_tracks_are_crossings(import_map, way, railway):
    city = import_map(ONE_ROAD, {way: {"railway": railway}, "AXD": FOOTWAY})

    assert [item["kind"] for item in city.plan_route("A", "D")["crossings"]] == [railway]


def test_tracks_in_a_street_are_part_of_its_crossing(import_map):
    ways = {"NXS": MARKET_STREET, "ns": {"railway": "tram"}, "AXD": FOOTWAY}

    [crossing] = import_map(TWO_CARRIAGEWAYS, ways, cell_m=2).plan_route("A", "D")["crossings"]

    assert (crossing["kind"], crossing["hasTracks"], crossing["hasIsland"]) == ("road", True, None)


def test_a_driveway_over_the_sidewalk_is_no_crossing(import_map):
    city = import_map(ONE_ROAD, {"NXS": {"highway": "service"}, "AXD": SIDEWALK})

    assert city.list_maneuvers("A", "D") == []


def test_a_service_road_with_a_mapped_crossing_is_one(import_map):
    city = import_map(ONE_ROAD, {"NXS": {"highway": "service"}, "AXD": SIDEWALK}, {"X": ZEBRA})

    assert city.list_maneuvers("A", "D") == ["cross"]


def test_stages_joined_by_an_island_are_one_crossing_with_the_weaker_facilities(import_map):
    ways = {"NXS": MARKET_STREET, "nYs": MARKET_STREET, "AXYD": FOOTWAY}
    city = import_map(TWO_CARRIAGEWAYS, ways, {"X": ACOUSTIC_SIGNALS, "Y": SIGNALS}, cell_m=4)

    [crossing] = city.plan_route("A", "D")["crossings"]

    assert (crossing["hasIsland"], crossing["secondStageDirection"]) == (True, "straight")
    assert (crossing["controlType"], crossing["hasAcousticSignal"]) == ("signals", None)


def test_a_staggered_island_gives_the_direction_of_the_second_stage_and_no_turns(import_map):
    drawing = """
               N   n
               | C-Y-------D
               | | |
               | | |
        A------X-B |
               S   s
    """
    ways = {"NXS": MARKET_STREET, "nYs": MARKET_STREET, "AXBCYD": FOOTWAY}
    city = import_map(drawing, ways, cell_m=3)

    assert city.plan_route("A", "D")["crossings"][0]["secondStageDirection"] == "left"
    assert city.list_maneuvers("A", "D") == ["cross"]


def test_two_streets_in_a_row_stay_two_crossings(import_map):
    ways = {"NXS": MARKET_STREET, "nYs": build_road("Abbey Lane"), "AXYD": FOOTWAY}
    city = import_map(TWO_CARRIAGEWAYS, ways, cell_m=4)

    assert city.list_crossed_names("A", "D") == ["Market Street", "Abbey Lane"]


def test_a_sidewalk_that_shifts_3_metres_at_three_crosswalks_has_no_turns(import_map):
    drawing = """
                    1             2             3
                  C-x-D         H-y-I         L-z-M
        A---------B | E---------G | J---------K | N---------O
                    4             5             6
    """
    roads = {"1x4": MARKET_STREET, "2y5": build_road("Elm Road"), "3z6": build_road("Oak Road")}
    sidewalks = dict.fromkeys(("ABC", "DEGH", "IJKL", "MNO"), SIDEWALK)
    crosswalks = dict.fromkeys(("CxD", "HyI", "LzM"), CROSSWALK)
    city = import_map(drawing, {**roads, **sidewalks, **crosswalks}, cell_m=3)

    assert city.list_maneuvers("A", "O") == ["cross", "cross", "cross"]


def test_the_turns_around_a_crossing_lie_outside_its_kerbs(import_map):
    drawing = """
          N D
          | |
          | |
          | |
        B-X-C
        | |
        | |
        | |
        A S
    """
    ways = {"NXS": MARKET_STREET, "AB": SIDEWALK, "BXC": CROSSWALK, "CD": SIDEWALK}
    route = import_map(drawing, ways, cell_m=4).plan_route("A", "D")

    _, before, cross, after, _ = route["steps"]

    assert [step["maneuver"] for step in (before, cross, after)] == ["right", "cross", "left"]
    assert before["offsetM"] <= cross["offsetM"]
    assert after["offsetM"] >= cross["offsetM"] + route["crossings"][0]["lengthM"]


def test_an_intersection_across_the_street_is_reported_but_not_crossed(import_map):
    drawing = """
              N
        W-----X-----E
        A-----------B
    """
    ways = {"WXE": MARKET_STREET, "NX": build_road("Abbey Lane"), "AB": SIDEWALK}

    route = import_map(drawing, ways).plan_route("A", "B")

    [intersection] = route["intersections"]
    assert route["crossings"] == []
    assert intersection["streetName"] == "Abbey Lane"
    assert intersection["offsetM"] == pytest.approx(60, abs=1)


def test_a_crossing_without_signals_takes_no_sound_from_its_way(import_map):
    crosswalk = {**CROSSWALK, "crossing": "traffic_signals", "traffic_signals:sound": "yes"}
    city = import_map(ONE_ROAD, {"NXS": MARKET_STREET, "AXD": crosswalk}, {"X": ZEBRA})

    [crossing] = city.plan_route("A", "D")["crossings"]

    assert (crossing["controlType"], crossing["hasAcousticSignal"]) == ("marked", None)


def test_a_guided_busway_is_crossed_and_never_walked(import_map):
    city = import_map(ONE_ROAD, {"NXS": build_road("Busway", "bus_guideway"), "AXD": FOOTWAY})

    assert city.list_crossed_names("A", "D") == ["Busway"]
    assert city.plan_route("N", "S")["distanceM"] == 0


def test_a_heritage_railway_is_a_rail_crossing(import_map):
    city = import_map(ONE_ROAD, {"NXS": {"railway": "preserved"}, "AXD": FOOTWAY})

    assert [item["kind"] for item in city.plan_route("A", "D")["crossings"]] == ["rail"]

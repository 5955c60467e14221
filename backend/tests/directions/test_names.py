from tests.directions.ascii_map import FOOTWAY, SIDEWALK, build_road

MILL_STREET = build_road("Mill Street")
PARALLEL_WAYS = """
    A-------------------B
    W-------------------E
"""


def get_departure(city):
    return city.plan_route("A", "B")["steps"][0]


def test_a_sidewalk_takes_the_name_of_its_road(import_map):
    step = get_departure(import_map(PARALLEL_WAYS, {"WE": MILL_STREET, "AB": SIDEWALK}, cell_m=20))

    assert (step["streetName"], step["pathType"]) == ("Mill Street", "sidewalk")
    assert step["followsCenterLine"] is False


def test_an_untagged_footway_beside_a_road_is_its_sidewalk(import_map):
    step = get_departure(import_map(PARALLEL_WAYS, {"WE": MILL_STREET, "AB": FOOTWAY}, cell_m=8))

    assert (step["streetName"], step["pathType"]) == ("Mill Street", "sidewalk")


def test_an_untagged_footway_20_metres_from_a_road_has_no_name(import_map):
    step = get_departure(import_map(PARALLEL_WAYS, {"WE": MILL_STREET, "AB": FOOTWAY}, cell_m=20))

    assert (step["streetName"], step["pathType"]) == (None, "footway")


def test_a_sidewalk_takes_no_name_from_a_tunnel_below(import_map):
    city = import_map(PARALLEL_WAYS, {"WE": {**MILL_STREET, "tunnel": "yes"}, "AB": SIDEWALK})

    assert get_departure(city)["streetName"] is None


def test_a_sidewalk_midway_between_two_streets_has_no_name(import_map):
    drawing = """
        N---------M
        A---------B
        W---------E
    """
    city = import_map(drawing, {"WE": MILL_STREET, "NM": build_road("Abbey Lane"), "AB": SIDEWALK})

    assert get_departure(city)["streetName"] is None


def test_a_sidewalk_of_an_unnamed_road_takes_no_name_from_the_road_behind_it(import_map):
    drawing = """
        A---------B
        N---------M
        W---------E
    """
    ways = {"WE": MILL_STREET, "NM": {"highway": "residential"}, "AB": SIDEWALK}

    assert get_departure(import_map(drawing, ways))["streetName"] is None


def test_a_sidewalk_around_a_block_has_the_name_of_each_street(import_map):
    drawing = """
        X---------E
        |C--------B
        ||
        ||
        ||
        SA
    """
    ways = {"SX": MILL_STREET, "XE": build_road("Abbey Lane"), "ACB": SIDEWALK}

    steps = import_map(drawing, ways).plan_route("A", "B")["steps"]

    assert [step["streetName"] for step in steps] == ["Mill Street", "Abbey Lane", None]


def test_an_unnamed_path_gives_its_type_and_the_next_named_street(import_map):
    drawing = """
        A-----X
              |
              |
              B
    """
    step = get_departure(import_map(drawing, {"AX": {"highway": "path"}, "XB": MILL_STREET}))

    assert (step["streetName"], step["pathType"]) == (None, "path")
    assert step["nextStreetName"] == "Mill Street"

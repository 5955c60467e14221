from tests.places.place_map import get_position, list_names


def test_street_is_the_nearest_one(place_map, get_places):
    place_map.add_street("Mill Street", [(-200, 8), (200, 8)])
    place_map.add_street("Abbey Lane", [(-200, -15), (200, -15)])

    assert get_places().json["streetName"] == "Mill Street"


def test_street_beyond_25_m_is_not_named(place_map, get_places):
    place_map.add_street("Mill Street", [(-200, 27), (200, 27)])

    assert get_places().json["streetName"] is None


def test_tunnel_below_is_not_the_street(place_map, get_places):
    place_map.add_street("Harbour Tunnel", [(-200, 0), (200, 0)], {"tunnel": "yes", "layer": "-1"})
    place_map.add_street("Mill Street", [(-200, 15), (200, 15)])

    assert get_places().json["streetName"] == "Mill Street"


def test_landmarks_are_within_150_m_nearest_first(place_map, get_places):
    place_map.add_shop("Too far", (110, 110))
    place_map.add_shop("Far", (149, 0))
    place_map.add_shop("Near", (0, 20))
    place_map.add_street("Mill Street", [(-200, 8), (200, 8)])

    assert list_names(get_places().json["places"]) == ["Near", "Far"]


def test_station_displaces_nearer_offices_from_the_eight_landmarks(place_map, get_places):
    for index in range(8):
        place_map.add_node((index, 20), {"office": "company", "name": f"Company {index}"})
    place_map.add_node((0, 120), {"railway": "station", "name": "Central"})

    names = list_names(get_places().json["places"])

    assert (len(names), names[-1]) == (8, "Central")


def test_crossings_within_150_m_carry_what_is_mapped(place_map, get_places):
    tags = {"highway": "crossing", "crossing": "traffic_signals", "traffic_signals:sound": "yes"}
    crossing_ids = [place_map.add_node((east_m, 30), tags) for east_m in (40, 200)]
    place_map.add_street("Mill Street", [(-200, 30), *crossing_ids, (300, 30)])

    [crossing] = get_places().json["crossings"]

    assert (get_position(crossing), round(crossing["distanceM"])) == ((40, 30), 50)
    assert crossing["streetName"] == "Mill Street"
    assert (crossing["controlType"], crossing["hasAcousticSignal"]) == ("signals", True)
    assert crossing["hasTactilePaving"] is None


def test_surroundings_outside_the_map_are_empty(get_places):
    assert get_places((50_000, 0)).json == {"places": [], "streetName": None, "crossings": []}

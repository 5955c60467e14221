import pytest

from tests.places.place_map import get_position, list_names
from waychime.persistence.places.queries import MAX_CANDIDATE_COUNT


def test_nearest_of_twelve_shops_is_first_of_eight_although_stored_last(place_map, search_places):
    for distance_m in range(2400, 0, -200):
        place_map.add_shop("Alepa", (0, distance_m))

    distances_m = [round(place["distanceM"]) for place in search_places("alepa")]

    assert distances_m == [200, 400, 600, 800, 1000, 1200, 1400, 1600]


def test_exact_name_precedes_a_nearer_longer_name(place_map, search_places):
    place_map.add_shop("Ateneum Bistro", (0, 50))
    place_map.add_shop("Ateneum", (0, 800))

    assert list_names(search_places("ateneum")) == ["Ateneum", "Ateneum Bistro"]


def test_exact_name_precedes_a_nearer_misspelling(place_map, search_places):
    place_map.add_shop("Komppi", (0, 50))
    place_map.add_shop("Kamppi", (0, 2000))

    assert list_names(search_places("kamppi")) == ["Kamppi", "Komppi"]


def test_exact_name_is_found_beyond_more_nearby_matches_than_the_candidate_limit(
    place_map, search_places
):
    for index in range(MAX_CANDIDATE_COUNT + 1):
        place_map.add_shop(f"Zoo Souvenirs {index}", (index, 500))
    place_map.add_shop("Zoo", (0, 4000))

    assert "Zoo" in list_names(search_places("zoo"))


def test_prefix_that_resembles_a_category_is_found_beyond_that_category(place_map, search_places):
    for index in range(MAX_CANDIDATE_COUNT):
        place_map.add_node((index, 500), {"amenity": "cafe", "name": f"Corner {index}"})
    place_map.add_shop("Cafeliz", (0, 1000))

    assert search_places("cafel")[0]["name"] == "Cafeliz"


def test_misspelled_street_is_found_beside_eight_poor_matches_as_typed(place_map, search_places):
    for index in range(8):
        tags = {"addr:street": "Carrer de Casp"}
        place_map.add_shop(f"Estanc {index}", (20 * index, 110), tags)
    place_map.add_street("Carrer de Casp", [(0, 100), (200, 100)])

    assert "Carrer de Casp" in list_names(search_places("carrer e casp"))


def test_search_reaches_30_km(place_map, search_places):
    place_map.add_shop("Alepa", (29_900, 0))
    place_map.add_shop("Alepa", (30_100, 0))

    assert [get_position(place) for place in search_places("alepa")] == [(29_900, 0)]


def test_street_of_several_ways_appears_once_at_its_nearest_point(place_map, search_places):
    place_map.add_street("Mill Street", [(-300, 400), (100, 0)])
    place_map.add_street("Mill Street", [(100, 0), (400, -300)])
    place_map.add_street("Mill Street", [(5000, 0), (5100, 0)])

    assert [get_position(place) for place in search_places("mill street")] == [(50, 50)]


def test_street_name_does_not_list_the_shops_on_it(place_map, search_places):
    place_map.add_street("Mill Street", [(0, 90), (100, 90)])
    place_map.add_shop("Alepa", tags={"addr:street": "Mill Street", "addr:housenumber": "1"})

    assert list_names(search_places("mill street")) == ["Mill Street"]


def test_equal_names_are_told_apart_by_address_or_else_the_nearest_street(place_map, search_places):
    place_map.add_shop("Alepa", (0, 100), {"addr:street": "Mill Street", "addr:housenumber": "4"})
    place_map.add_shop("Alepa", (0, 500))
    place_map.add_street("Abbey Lane", [(-50, 520), (50, 520)])
    place_map.add_shop("Alepa", (0, 900))

    assert [place["address"] for place in search_places("alepa")] == [
        "Mill Street 4",
        "Abbey Lane",
        None,
    ]


def test_street_after_a_name_selects_the_branch(place_map, search_places):
    place_map.add_shop("Alepa", (0, 100), {"addr:street": "Mill Street"})
    place_map.add_shop("Alepa", (0, 900), {"addr:street": "Abbey Lane"})

    assert [place["address"] for place in search_places("alepa abbey lane")] == ["Abbey Lane"]


def test_place_mapped_as_node_and_building_appears_once(place_map, search_places):
    place_map.add_node((10, 110), {"amenity": "library", "name": "Oodi"})
    outline = [(0, 100), (20, 100), (20, 120), (0, 120)]
    place_map.add_area(outline, {"building": "yes", "name": "Oodi"})

    assert [place["category"] for place in search_places("oodi")] == ["library"]


@pytest.mark.parametrize(
    "query",
    [
        "pharmacy",
        "Apotheke",
        "аптека",
        "药店",
        "pharmcy",
        "pharm",
        "pharmacy near me",
        "附近的药店",
    ],
)
def test_category_lists_its_places_nearest_first(place_map, search_places, query):
    place_map.add_node((0, 300), {"amenity": "pharmacy", "name": "Eliel"})
    place_map.add_node((0, 200), {"amenity": "pharmacy", "name": "Kluuvi"})
    place_map.add_shop("Alepa", (0, 100))

    assert list_names(search_places(query)) == ["Kluuvi", "Eliel"]


def test_category_beside_a_name_selects_the_place(place_map, search_places):
    place_map.add_shop("Kamppi", (0, 100))
    place_map.add_node((0, 300), {"highway": "bus_stop", "name": "Kamppi"})

    assert [place["category"] for place in search_places("kamppi bus stop")] == ["busStop"]


def test_unnamed_place_is_named_by_its_category_in_the_requested_language(place_map, search_places):
    place_map.add_node((0, 100), {"amenity": "atm"})

    assert list_names(search_places("atm", language="de")) == ["Geldautomat"]

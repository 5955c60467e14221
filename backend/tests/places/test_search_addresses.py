import pytest

from tests.places.place_map import get_position, list_names


@pytest.fixture(autouse=True)
def add_mill_street(place_map):
    place_map.add_street("Mill Street", [(0, 0), (0, 900)], {"name:sv": "Kvarngatan"})
    for house_number, north_m in {"15": 100, "5 B": 200, "5": 300, "7-9": 400}.items():
        place_map.add_house("Mill Street", house_number, (10, north_m))


@pytest.mark.parametrize(
    "query",
    [
        "Mill Street 5",
        "5 mill street",
        "5, Mill St.",
        "mill stret 5",
        "kvarngatan 5",
        "mill street ٥",
        "Mill Street 5 Helsinki",
        "Mill Street 5, 00100 Helsinki, Finland",
    ],
)
def test_address_finds_the_house(search_places, query):
    house = search_places(query)[0]

    assert (house["name"], house["category"]) == ("Mill Street 5", "address")
    assert get_position(house) == (10, 300)


@pytest.mark.parametrize("query", ["mill street 5b", "5 B Mill Street"])
def test_suffix_selects_the_house(search_places, query):
    assert search_places(query)[0]["name"] == "Mill Street 5 B"


@pytest.mark.parametrize("house_number", ["7", "9", "7-9"])
def test_range_is_found_by_either_end(search_places, house_number):
    assert search_places(f"mill street {house_number}")[0]["name"] == "Mill Street 7-9"


@pytest.mark.parametrize("house_number", ["1", "16"])
def test_unmapped_number_gives_the_street_and_no_other_house(search_places, house_number):
    assert list_names(search_places(f"mill street {house_number}")) == ["Mill Street"]


def test_number_with_a_letter_and_a_building_selects_the_house(place_map, search_places):
    place_map.add_house("Мясницкая улица", "26А с4", (500, 0))
    place_map.add_house("Мясницкая улица", "26А с13", (600, 0))

    assert list_names(search_places("мясницкая 26а с13")) == ["Мясницкая улица 26А с13"]


def test_house_is_found_on_a_street_that_has_no_way(place_map, search_places):
    place_map.add_house("Abbey Lane", "2", (500, 0))

    assert search_places("abbey lane 2")[0]["name"] == "Abbey Lane 2"


def test_house_takes_its_street_from_an_associated_street_relation(place_map, search_places):
    house_id = place_map.add_node((10, 700), {"addr:housenumber": "30"})
    tags = {"type": "associatedStreet", "name": "Mill Street"}
    place_map.add_relation([("node", house_id, "house")], tags)

    assert search_places("mill street 30")[0]["name"] == "Mill Street 30"

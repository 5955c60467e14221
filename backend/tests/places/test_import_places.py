import pytest

from tests.places.place_map import ABSENT_NODE_ID, get_position, list_names
from waychime.application.import_region import import_region

MUSEUM_TAGS = {"tourism": "museum", "name": "Ateneum"}
SQUARE_OUTLINE = [(0, 100), (40, 100), (40, 140), (0, 140)]


def test_building_without_an_entrance_is_located_inside(place_map, search_places):
    place_map.add_area(SQUARE_OUTLINE, MUSEUM_TAGS)

    assert get_position(search_places("ateneum")[0]) == (20, 120)


def test_building_is_located_at_its_main_entrance(place_map, search_places):
    side_entrance = place_map.add_node((0, 100), {"entrance": "yes"})
    main_entrance = place_map.add_node((40, 140), {"entrance": "main"})
    place_map.add_area([side_entrance, (40, 100), main_entrance, (0, 140)], MUSEUM_TAGS)

    assert get_position(search_places("ateneum")[0]) == (40, 140)


@pytest.mark.parametrize(
    "tags",
    [{"entrance": "emergency"}, {"entrance": "garage"}, {"entrance": "yes", "access": "private"}],
)
def test_entrance_that_visitors_cannot_use_is_ignored(place_map, search_places, tags):
    place_map.add_area([place_map.add_node((0, 100), tags), *SQUARE_OUTLINE[1:]], MUSEUM_TAGS)

    assert get_position(search_places("ateneum")[0]) == (20, 120)


def test_entrance_tag_on_a_way_is_ignored(place_map, search_places):
    place_map.add_area(SQUARE_OUTLINE, {**MUSEUM_TAGS, "entrance": "yes"})

    assert get_position(search_places("ateneum")[0]) == (20, 120)


def test_multipolygon_is_one_place_inside_its_joined_ways(place_map, search_places):
    first, second, third, fourth = map(place_map.add_node, SQUARE_OUTLINE)
    way_ids = [place_map.add_way([first, second, third]), place_map.add_way([third, fourth, first])]
    members = [("way", way_id, "outer") for way_id in way_ids]
    place_map.add_relation(members, {"type": "multipolygon", **MUSEUM_TAGS})

    assert [get_position(place) for place in search_places("ateneum")] == [(20, 120)]


def test_self_intersecting_outline_is_imported(place_map, search_places):
    place_map.add_area([(0, 100), (40, 140), (40, 100), (0, 140)], MUSEUM_TAGS)

    assert list_names(search_places("ateneum")) == ["Ateneum"]


def test_building_cut_by_the_extract_is_located_on_its_remaining_outline(place_map, search_places):
    place_map.add_area([(0, 100), (40, 100), ABSENT_NODE_ID], MUSEUM_TAGS)

    assert get_position(search_places("ateneum")[0]) in [(0, 100), (40, 100)]


def test_street_is_not_joined_across_an_absent_node(place_map, search_places):
    place_map.add_street("Mill Street", [(-300, 0), (-100, 0), ABSENT_NODE_ID, (200, 0), (300, 0)])

    assert get_position(search_places("mill street")[0]) == (-100, 0)


@pytest.mark.parametrize(
    "tags",
    [
        {"highway": "motorway"},
        {"highway": "primary", "tunnel": "yes"},
        {"shop": "vacant"},
        {"boundary": "administrative"},
    ],
)
def test_object_that_is_no_destination_is_not_found(place_map, search_places, tags):
    place_map.add_way([(0, 100), (100, 100)], {"name": "Ateneum", **tags})
    place_map.add_shop("Unrelated")

    assert search_places("ateneum") == []


def test_second_import_replaces_the_region_places(place_map, search_places, session, tmp_path):
    place_map.add_shop("Alepa", (0, 100))
    earlier_map_path = place_map.write_file(tmp_path / "earlier.osm")
    place_map.add_shop("Alepa", (0, 500))
    assert len(search_places("alepa")) == 2

    import_region(session, "town", earlier_map_path)

    assert len(search_places("alepa")) == 1


def test_place_in_two_overlapping_regions_appears_once(place_map, search_places, session, tmp_path):
    place_map.add_shop("Alepa")
    import_region(session, "neighbour", place_map.write_file(tmp_path / "neighbour.osm"))

    assert list_names(search_places("alepa")) == ["Alepa"]

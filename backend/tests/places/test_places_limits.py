import pytest
from hypothesis import given
from hypothesis import strategies as st


@pytest.mark.parametrize(
    "parameters",
    [
        {"q": ""},
        {"q": "   "},
        {"q": "a" * 201},
        {"q": "a\x00"},
        {"lat": "90.1"},
        {"lat": "nan"},
        {"lon": "24,94"},
        {"lon": ""},
        {"language": "sv"},
    ],
)
def test_invalid_parameter_is_rejected_by_name(client, parameters):
    response = client.get("/places", query_string={"lat": 60, "lon": 24, **parameters})

    assert (response.status_code, response.json["code"]) == (422, "invalid_request")
    assert response.json["message"].startswith(f"query.{next(iter(parameters))}:")


@pytest.mark.parametrize("query", ["a" * 200, "ab " * 66, "1 " * 100, "店" * 200, "ﷺ" * 200])
def test_query_of_200_characters_is_answered(place_map, search_places, query):
    place_map.add_shop("Unrelated")

    assert search_places(query) == []


def test_search_far_from_every_region_is_outside_the_map(place_map, get_places):
    place_map.add_shop("Alepa")

    response = get_places((50_000, 0), q="alepa")

    assert (response.status_code, response.json["code"]) == (422, "outside_map")


@pytest.fixture
def search_map_with_one_shop(place_map, search_places):
    place_map.add_shop("Alepa")
    return search_places


@given(st.text(st.characters(codec="utf-8", exclude_characters="\x00"), max_size=60))
def test_any_text_after_a_comma_still_finds_the_name(search_map_with_one_shop, text):
    assert search_map_with_one_shop(f"Alepa, {text}")[0]["name"] == "Alepa"

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.places.place_map import list_names
from waychime.domain.places.spelling import differs_by_one_typo, list_deletions

CASES = {
    "any case": ("Central Library", "cENTRAL lIBRARY"),
    "extra spaces": ("Central Library", "  central   library "),
    "trailing full stop": ("Central Library", "Central Library."),
    "prefix": ("Central Library", "centr"),
    "prefix of a later word": ("Central Library", "libr"),
    "words in another order": ("Central Library", "library central"),
    "omitted letter": ("Stockmann", "stokmann"),
    "added letter": ("Stockmann", "stockmmann"),
    "replaced first letter": ("Stockmann", "ztockmann"),
    "swapped letters in a short name": ("Alko", "akło"),
    "omitted space": ("Espresso House", "espressohouse"),
    "added space": ("Müllerstraße", "Müller Straße"),
    "added space in a long name": (
        "Old Market Hall Fish and Cheesecake Shop",
        "old market hall fish and cheese cake shop",
    ),
    "without accents": ("Pâtisserie Élysée", "patisserie elysee"),
    "accents that the name lacks": ("Patisserie", "pâtisserie"),
    "decomposed accents": ("Kämp", "Ka\u0308mp"),
    "umlaut and sharp s transcribed": ("Müllerstraße", "muellerstrasse"),
    "letters with a stroke": ("Łódź Østre", "lodz ostre"),
    "dotless i": ("Işık Kırtasiye", "ISIK KIRTASIYE"),
    "without the apostrophe": ("McDonald's", "mcdonalds"),
    "abbreviation": ("Abbey Road Studios", "abbey rd studios"),
    "superfluous word": ("Stockmann", "stockmann please"),
    "Cyrillic": ("Ёлки-Палки", "елки палки"),
    "Cyrillic with a typo": ("Третьяковская галерея", "третяковская"),
    "Chinese substring": ("台北大倉久和大飯店", "大倉久和"),
    "Chinese variant character": ("臺灣銀行", "台灣銀行"),
    "half-width katakana": ("ビックカメラ", "ﾋﾞｯｸｶﾒﾗ"),
    "Arabic with vowel marks": ("مطعم الأمير", "مَطْعَم الامير"),
    "Devanagari prefix": ("कनॉट प्लेस", "कनॉट प्ले"),
    "SQL and tsquery syntax": ("O'Brien & Sons (50%)", "o'brien & sons (50%):*!'\\"),
}


@pytest.mark.parametrize(("name", "query"), CASES.values(), ids=CASES)
def test_query_finds_the_name(place_map, search_places, name, query):
    place_map.add_shop(name, (0, 100))
    place_map.add_shop("Unrelated", (0, 10))

    assert list_names(search_places(query)) == [name]


@pytest.mark.parametrize("query", ["stuckmenn", "qwzx house", "?!"])
def test_dissimilar_query_finds_nothing(place_map, search_places, query):
    place_map.add_shop("Stockmann")
    place_map.add_shop("Espresso House")

    assert search_places(query) == []


def test_name_in_another_language_finds_the_place(place_map, search_places):
    place_map.add_shop("Kauppahalli", tags={"name:sv": "Saluhallen"})

    assert list_names(search_places("saluhallen")) == ["Kauppahalli"]


def test_result_is_named_in_the_requested_language(place_map, search_places):
    place_map.add_shop("Kauppahalli", tags={"name:en": "Market Hall"})

    assert list_names(search_places("market hall", language="en")) == ["Market Hall"]


def test_result_keeps_the_local_name_that_was_typed(place_map, search_places):
    place_map.add_shop("Kauppahalli", tags={"name:en": "Market Hall"})

    assert list_names(search_places("kauppahalli", language="en")) == ["Kauppahalli"]


@given(st.text("abc", min_size=2, max_size=5), st.text("abc", min_size=3, max_size=5))
def test_words_one_typo_apart_share_an_index_key(typed_word, word):
    shares_key = bool(list_deletions(typed_word) & list_deletions(word))

    assert shares_key or not differs_by_one_typo(typed_word, word)

import pytest
from hypothesis import given
from hypothesis import strategies as st

from waychime.domain.graph.node_tags import read_facilities
from waychime.domain.graph.way_tags import read_way_profile


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"crossing": "traffic_signals"}, "signals"),
        ({"crossing": "marked", "crossing:signals": "yes"}, "signals"),
        ({"crossing": "traffic_signals", "crossing:markings": "no"}, "signals"),
        ({"crossing": "uncontrolled"}, "marked"),
        ({"crossing_ref": "zebra"}, "marked"),
        ({"crossing:markings": "dashes"}, "marked"),
        ({"crossing": "uncontrolled", "crossing:markings": "no"}, "unmarked"),
        ({"crossing": "informal"}, "unmarked"),
        ({"highway": "crossing"}, None),
    ],
)
def test_old_and_new_tags_give_the_control_type(tags, expected):
    assert read_facilities(tags).control_type == expected


@pytest.mark.parametrize(
    ("value", "expected"), [("yes", True), ("no", False), ("locate", False), ("unknown", None)]
)
def test_only_a_sound_that_tells_when_to_cross_is_an_acoustic_signal(value, expected):
    assert read_facilities({"traffic_signals:sound": value}).has_acoustic_signal is expected


def test_the_outline_of_a_platform_is_not_walked():
    assert read_way_profile({"highway": "platform", "area": "yes"}) is None


@given(st.dictionaries(st.sampled_from(["lanes", "layer", "level", "incline", "name"]), st.text()))
def test_any_text_in_a_tag_gives_a_plausible_road(tags):
    profile = read_way_profile({"highway": "residential", **tags})

    assert 3 <= profile.carriageway.width_m <= 40
    assert abs(profile.level) <= 100

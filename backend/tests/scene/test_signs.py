import pytest

from waychime.domain.signs import TextLine, select_signs


def build_line(text, top, height=20, confidence=0.99):
    return TextLine(text, confidence, left=0, top=top, right=10 * height, bottom=top + height)


def test_three_largest_signs_are_spoken_largest_first():
    heights = {"Small": 10, "Largest": 40, "Medium": 20, "Large": 30}
    lines = [
        build_line(text, top=200 * index, height=height)
        for index, (text, height) in enumerate(heights.items())
    ]

    assert select_signs(lines) == ["Largest", "Large", "Medium"]


def test_lines_of_one_sign_are_read_from_the_top():
    assert select_signs([build_line("ENTRY", top=25), build_line("NO", top=0)]) == ["NO ENTRY"]


def test_sign_with_an_illegible_line_is_omitted():
    lines = [build_line("N0", top=0, confidence=0.89), build_line("ENTRY", top=25)]

    assert select_signs(lines) == []


def test_repeated_sign_is_spoken_once():
    lines = [build_line("GUDULE", top=0, height=30), build_line("Gudule", top=200)]

    assert select_signs(lines) == ["GUDULE"]


@pytest.mark.parametrize("text", ["WALK", "DON'T WALK", "Go", "WALK 12"])
def test_pedestrian_signal_text_is_never_spoken(text):
    assert select_signs([build_line(text, top=0)]) == []

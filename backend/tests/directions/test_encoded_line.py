import polyline
from hypothesis import given
from hypothesis import strategies as st

from waychime.domain.directions.encoded_line import EncodedLine
from waychime.domain.geometry import Line

POINTS = st.tuples(st.integers(-18_000_000, 18_000_000), st.integers(-9_000_000, 9_000_000))


@given(st.lists(POINTS, min_size=2, max_size=8, unique=True))
def test_the_polyline_package_decodes_the_same_points(integer_points):
    points = [(lon / 1e5, lat / 1e5) for lon, lat in integer_points]

    assert polyline.decode(EncodedLine(Line(points)).polyline, geojson=True) == points


def test_points_that_round_to_the_same_value_are_encoded_once():
    encoded = EncodedLine(Line([(24.0, 60.0), (24.000001, 60.0), (24.001, 60.0)]))

    assert polyline.decode(encoded.polyline) == [(60.0, 24.0), (60.0, 24.001)]

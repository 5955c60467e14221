import contextlib
import os

import gevent
import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import Image

from tests.scene.photos import draw_sign, encode_image, encode_sideways, post_photo
from waychime.application.scene import text_reader
from waychime.application.scene.describer import MAX_PENDING_PHOTO_COUNT
from waychime.application.scene.photo import decode_photo
from waychime.domain.errors import InvalidRequestError

SIGN_JPEG = encode_image(draw_sign("PHARMACY"))


def test_sign_is_read(client):
    assert post_photo(client, SIGN_JPEG).json == {"text": "Text in view: PHARMACY."}


def test_sentence_is_in_the_requested_language(client):
    assert post_photo(client, SIGN_JPEG, language="de").json["text"] == "Sichtbarer Text: PHARMACY."


def test_photo_without_a_sign_gives_empty_text(client):
    assert post_photo(client, encode_image(draw_sign(""))).json == {"text": ""}


def test_sign_with_a_line_beyond_the_line_limit_is_omitted(monkeypatch, client):
    monkeypatch.setattr(text_reader, "MAX_LINE_COUNT", 1)

    assert post_photo(client, encode_image(draw_sign("NO\nENTRY"))).json == {"text": ""}


def test_sideways_photo_is_turned_upright():
    assert decode_photo(encode_sideways(draw_sign("EXIT", (800, 600)))).size == (1024, 768)


@pytest.mark.parametrize("mode", ["L", "CMYK"])
def test_jpeg_in_another_colour_space_is_read(client, mode):
    jpeg = encode_image(draw_sign("PHARMACY").convert(mode))

    assert "PHARMACY" in post_photo(client, jpeg).json["text"]


def test_reading_disables_the_telemetry_of_onnx_runtime(client):
    post_photo(client, SIGN_JPEG)

    assert os.environ["ORT_DISABLE_TELEMETRY"] == "1"


INVALID_BODIES = {
    "empty": b"",
    "text": b"not an image",
    "truncated": SIGN_JPEG[: len(SIGN_JPEG) // 2],
    "PNG": encode_image(draw_sign("PHARMACY"), "PNG"),
    "over 25 megapixels": encode_image(Image.new("L", (5001, 5000))),
    "one pixel": encode_image(Image.new("L", (1, 1))),
    "strip": encode_image(Image.new("L", (20_000, 40))),
}


@pytest.mark.parametrize("body", INVALID_BODIES.values(), ids=INVALID_BODIES)
def test_invalid_image_is_refused(client, body):
    response = post_photo(client, body)

    assert (response.status_code, response.json["code"]) == (422, "invalid_request")


@pytest.mark.filterwarnings("ignore::UserWarning")
@given(st.dictionaries(st.integers(0, 700), st.integers(0, 255), min_size=1, max_size=8))
def test_corrupt_header_is_decoded_or_refused(bytes_by_index):
    jpeg = bytearray(encode_sideways(draw_sign("EXIT", (320, 240))))
    for index, byte in bytes_by_index.items():
        jpeg[index] = byte

    with contextlib.suppress(InvalidRequestError):
        assert decode_photo(bytes(jpeg)).mode == "RGB"


def test_photo_of_8_mb_and_25_megapixels_is_accepted(client):
    jpeg = encode_image(Image.new("L", (5000, 5000))).ljust(8 * 1024 * 1024, b"\0")

    assert post_photo(client, jpeg).status_code == 200


def test_body_over_8_mb_is_refused(client):
    response = post_photo(client, SIGN_JPEG.ljust(8 * 1024 * 1024 + 1, b"\0"))

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")


def test_other_content_type_is_refused(client):
    response = client.post("/describe", json={})

    assert (response.status_code, response.json["code"]) == (415, "unsupported_media_type")


def test_request_31_in_a_minute_is_rate_limited(client):
    *allowed_responses, response = [post_photo(client, b"") for _ in range(31)]

    assert {allowed.status_code for allowed in allowed_responses} == {422}
    assert (response.status_code, response.json["code"]) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 61


def test_other_request_is_answered_while_a_photo_is_read(app):
    description = gevent.spawn(post_photo, app.test_client(), SIGN_JPEG)
    health = gevent.spawn(app.test_client().get, "/health")

    assert list(gevent.iwait([description, health])) == [health, description]


def test_photo_beyond_the_pending_limit_is_refused(app):
    requests = [
        gevent.spawn(post_photo, app.test_client(), SIGN_JPEG)
        for _ in range(MAX_PENDING_PHOTO_COUNT + 1)
    ]

    assert [request.get().status_code for request in requests] == [200, 200, 200, 200, 503]

"""The model server here follows the documented chat-completions format; it is no real model."""

import base64
import json
import threading
from dataclasses import dataclass, field
from io import BytesIO

import pytest
from PIL import ExifTags, Image
from werkzeug import Request, Response
from werkzeug.serving import make_server

from tests.scene.photos import draw_sign, encode_image, post_photo
from waychime.application.scene.vision_model import VisionModel

SIGN_JPEG = encode_image(draw_sign("PHARMACY"))


def build_completion(content, finish_reason="stop"):
    message = {"role": "assistant", "content": content}
    return json.dumps({"choices": [{"message": message, "finish_reason": finish_reason}]})


@dataclass
class ModelServer:
    url: str = ""
    status: int = 200
    body: str = build_completion("A pharmacy\nis ahead. ")
    may_respond: threading.Event = field(default_factory=threading.Event)
    requests: list = field(default_factory=list)

    @Request.application
    def __call__(self, request):
        self.requests.append((request.path, request.headers.get("Authorization"), request.json))
        self.may_respond.wait()
        return Response(self.body, self.status, {"Location": "/elsewhere"})


@pytest.fixture
def model_server():
    model_server = ModelServer()
    model_server.may_respond.set()
    server = make_server("127.0.0.1", 0, model_server)
    model_server.url = f"http://127.0.0.1:{server.port}/v1/"
    threading.Thread(target=server.serve_forever, args=[0.01]).start()
    yield model_server
    model_server.may_respond.set()
    server.shutdown()


@pytest.fixture
def environment(environment, model_server):
    return {
        **environment,
        "VISION_MODEL_URL": model_server.url,
        "VISION_MODEL_NAME": "vision",
        "VISION_MODEL_API_KEY": "key",
    }


def test_caption_is_the_description(client):
    assert post_photo(client, SIGN_JPEG).json == {"text": "A pharmacy is ahead."}


def test_request_names_the_model_and_the_language(client, model_server):
    post_photo(client, SIGN_JPEG, language="ja")

    [(path, authorization, body)] = model_server.requests
    assert (path, authorization, body["model"]) == ("/v1/chat/completions", "Bearer key", "vision")
    assert "In Japanese" in body["messages"][0]["content"][0]["text"]


def test_model_receives_a_resized_photo_without_metadata(client, model_server):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    post_photo(client, encode_image(draw_sign("", (4000, 3000)), exif=exif, comment="private"))

    image_url = model_server.requests[0][2]["messages"][0]["content"][1]["image_url"]["url"]
    jpeg = base64.b64decode(image_url.removeprefix("data:image/jpeg;base64,"))
    assert Image.open(BytesIO(jpeg)).size == (1024, 768)
    assert b"private" not in jpeg


FAILURES = {
    "server error": (500, '{"error": {"message": "out of memory"}}'),
    "redirect": (307, ""),
    "not JSON": (200, "<html>"),
    "no choices": (200, '{"choices": []}'),
    "null content": (200, build_completion(None)),
    "blank content": (200, build_completion(" ")),
    "truncated": (200, build_completion("The way is", finish_reason="length")),
}


@pytest.mark.parametrize(("status", "body"), FAILURES.values(), ids=FAILURES)
def test_failed_caption_falls_back_to_the_signs(client, model_server, status, body):
    model_server.status, model_server.body = status, body

    assert post_photo(client, SIGN_JPEG).json == {"text": "Text in view: PHARMACY."}
    assert len(model_server.requests) == 1


def test_model_that_does_not_respond_times_out(model_server):
    model_server.may_respond.clear()
    vision_model = VisionModel(model_server.url, "vision", timeout_s=0.1)

    assert vision_model.request_caption(SIGN_JPEG, "en") is None

"""POST /describe."""

from http import HTTPStatus

import gevent
from flask import Flask, current_app, request
from flask_smorest import Api, Blueprint, abort
from marshmallow import Schema, fields

from waychime.application.scene.describer import SceneDescriber
from waychime.application.scene.photo import MAX_JPEG_BYTES
from waychime.application.scene.vision_model import VisionModel
from waychime.presentation.extensions import limiter
from waychime.presentation.schemas import LanguageQuerySchema

JPEG_MEDIA_TYPE = "image/jpeg"
RATE_LIMIT = "30/minute"

blueprint = Blueprint("describe", __name__, description="Scene description")


class DescriptionSchema(Schema):
    text = fields.String(required=True, metadata={"description": "Empty if nothing was read."})


def register_describe(app: Flask, api: Api) -> None:
    url, name, api_key = (app.config[f"VISION_MODEL_{key}"] for key in ("URL", "NAME", "API_KEY"))
    vision_model = VisionModel(url, name, api_key) if url else None
    app.extensions["scene_describer"] = SceneDescriber(vision_model)
    api.register_blueprint(blueprint)


def preload_text_reader(app: Flask) -> None:
    """Loads in the background. At the first photo, loading could outlast the app's timeout."""
    gevent.spawn(app.extensions["scene_describer"].load_text_reader)


@blueprint.post("/describe")
@limiter.limit(RATE_LIMIT)
@blueprint.doc(
    requestBody={
        "required": True,
        "content": {JPEG_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}},
    }
)
@blueprint.arguments(LanguageQuerySchema, location="query")
@blueprint.response(HTTPStatus.OK, DescriptionSchema)
def describe_photo(arguments: dict[str, str]) -> dict[str, str]:
    """Describe a JPEG of up to 8 MB and 25 megapixels. The photo is not stored."""
    if request.mimetype != JPEG_MEDIA_TYPE:
        abort(HTTPStatus.UNSUPPORTED_MEDIA_TYPE, message=f"Content-Type must be {JPEG_MEDIA_TYPE}.")
    request.max_content_length = MAX_JPEG_BYTES
    describer: SceneDescriber = current_app.extensions["scene_describer"]
    return {"text": describer.describe_photo(request.get_data(), arguments["language"])}

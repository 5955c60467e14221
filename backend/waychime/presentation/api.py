"""The OpenAPI document at /openapi.json and its page at /docs."""

from typing import Any

from flask import Flask, Response
from flask.json.provider import DefaultJSONProvider
from flask_smorest import Api
from flask_swagger_ui import get_swaggerui_blueprint

from waychime.json_codec import encode_json
from waychime.presentation.errors import ErrorSchema, register_error_handlers


class WaychimeApi(Api):
    ERROR_SCHEMA = ErrorSchema


class MsgspecJsonProvider(DefaultJSONProvider):
    def response(self, *args: Any, **kwargs: Any) -> Response:
        return Response(encode_json(args[0] if args else kwargs), mimetype=self.mimetype)


def create_api(app: Flask) -> Api:
    app.json = MsgspecJsonProvider(app)
    app.config.update(
        API_TITLE="Waychime API",
        API_VERSION="1.0.0",
        OPENAPI_VERSION="3.1.0",
        OPENAPI_URL_PREFIX="/",
    )
    api = WaychimeApi(app)
    # Must follow WaychimeApi(), which registers flask-smorest's own handler for HTTPException.
    register_error_handlers(app)
    app.register_blueprint(
        get_swaggerui_blueprint(
            "/docs",
            "/openapi.json",
            # Without validatorUrl=None the page sends the document's address to swagger.io.
            config={"app_name": app.config["API_TITLE"], "validatorUrl": None},
        )
    )
    return api

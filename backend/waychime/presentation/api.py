"""The OpenAPI document at /openapi.json and its page at /docs."""

from flask import Flask
from flask_smorest import Api
from flask_swagger_ui import get_swaggerui_blueprint

from waychime.presentation.errors import ErrorSchema, register_error_handlers


class WaychimeApi(Api):
    ERROR_SCHEMA = ErrorSchema


def create_api(app: Flask) -> Api:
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

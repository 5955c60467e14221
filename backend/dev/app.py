"""The production app plus what only the browser preview needs."""

import os

from flask import Flask
from flask_cors import CORS

from dev import streets
from dev.environment import load_dev_environment
from waychime.app import create_app
from waychime.config import load_config
from waychime.presentation.describe import preload_text_reader

_LOOPBACK_ORIGIN = r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"


def create_dev_app() -> Flask:
    load_dev_environment()
    # A socket authenticates with a token and not a cookie, so a foreign origin gains nothing.
    app = create_app({**load_config(os.environ), "SOCKETIO_ALLOWED_ORIGINS": "*"})
    CORS(app, origins=[_LOOPBACK_ORIGIN], expose_headers=["Retry-After"])
    app.register_blueprint(streets.blueprint)
    preload_text_reader(app)
    return app

"""The application factory."""

import os
import secrets
from collections.abc import Mapping
from typing import Any

from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from waychime.config import load_config
from waychime.persistence.database import init_database
from waychime.presentation import health, places, safety_notice
from waychime.presentation.accounts import register_accounts
from waychime.presentation.api import create_api
from waychime.presentation.describe import register_describe
from waychime.presentation.directions import register_directions
from waychime.presentation.extensions import init_extensions
from waychime.presentation.response_headers import add_default_headers


def create_app(config: Mapping[str, Any] | None = None) -> Flask:
    """Build the app from `config`, or from the environment variables without it."""
    app = Flask("waychime", static_folder=None)
    app.config.update(config or load_config(os.environ))

    init_database(app)
    init_extensions(app)
    app.after_request(add_default_headers)

    api = create_api(app)
    api.register_blueprint(health.blueprint)
    api.register_blueprint(places.blueprint)
    api.register_blueprint(safety_notice.blueprint)
    register_describe(app, api)
    register_directions(app, api)
    register_accounts(app, api)

    proxy_count = app.config["TRUSTED_PROXY_COUNT"]
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app


def create_cli_app() -> Flask:
    """Build the app for `flask` commands, which sign nothing and so need no SECRET_KEY."""
    return create_app(load_config({**os.environ, "SECRET_KEY": secrets.token_hex()}))

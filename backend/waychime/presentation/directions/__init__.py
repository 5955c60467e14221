"""GET /directions and the import-map command."""

from flask import Flask
from flask_smorest import Api

from waychime.persistence import map_models  # noqa: F401
from waychime.presentation.directions.views import blueprint


def register_directions(app: Flask, api: Api) -> None:
    """Add this package's blueprints and commands to the app."""
    api.register_blueprint(blueprint)

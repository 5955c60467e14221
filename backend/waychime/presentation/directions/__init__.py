"""GET /directions and the commands that manage regions."""

from flask import Flask
from flask_smorest import Api

from waychime.presentation.directions.commands import delete_map, import_map, list_maps
from waychime.presentation.directions.views import blueprint


def register_directions(app: Flask, api: Api) -> None:
    """Add this package's blueprints and commands to the app."""
    api.register_blueprint(blueprint)
    for command in (import_map, list_maps, delete_map):
        app.cli.add_command(command)

"""GET /directions and the import-map command."""

from flask import Flask
from flask_smorest import Api


def register_directions(app: Flask, api: Api) -> None:
    """Add this package's blueprints and commands to the app."""

"""Sign-in, sync and live updates."""

from flask import Flask
from flask_smorest import Api


def register_accounts(app: Flask, api: Api) -> None:
    """Add this package's blueprints and commands to the app."""

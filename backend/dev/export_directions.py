"""Prints, as JSON by city, this server's /directions replies for the reference pairs.

The guidance benchmark walks these routes. They are planned in a scratch database beside
DATABASE_URL, which is dropped afterwards.
"""

import argparse
import json
import os
import sys
from pathlib import Path
from typing import Any

from flask import Flask
from flask_migrate import upgrade

from dev.database import create_database, drop_database
from dev.environment import load_dev_environment
from waychime.app import create_app
from waychime.application.import_region import import_region
from waychime.config import load_config, parse_database_url
from waychime.persistence.database import db


def plan_city_routes(app: Flask, data_directory: Path, city: str) -> list[Any]:
    # The requests run outside this context, so that each gets a database session of its own.
    with app.app_context():
        import_region(db.session(), city, data_directory / "osm" / f"{city}.osm.pbf")
    pairs = json.loads((data_directory / "valhalla" / f"{city}.json").read_text())["routes"]
    client = app.test_client()
    responses = (
        client.get(
            "/directions",
            query_string={end: "{},{}".format(*pair[end]) for end in ("from", "to")},
        )
        for pair in pairs
    )
    return [response.json for response in responses if response.status_code == 200]


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("cities", nargs="+")
    arguments = parser.parse_args()

    load_dev_environment()
    url = parse_database_url(os.environ["DATABASE_URL"])
    scratch_url = url.set(database=f"{url.database}_directions_{os.getpid()}")
    database_url = scratch_url.render_as_string(hide_password=False)
    create_database(database_url)
    try:
        config = load_config({**os.environ, "DATABASE_URL": database_url})
        app = create_app({**config, "RATELIMIT_ENABLED": False})
        with app.app_context():
            upgrade()
        routes = {
            city: plan_city_routes(app, arguments.data_directory, city) for city in arguments.cities
        }
    finally:
        drop_database(database_url)
    json.dump(routes, sys.stdout)


if __name__ == "__main__":
    main()

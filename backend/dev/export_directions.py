"""Prints, as JSON by city, the /directions responses for the reference pairs.

The guidance benchmark walks these routes. They are planned in a scratch database beside
DATABASE_URL, which is dropped afterwards.
"""

import argparse
import json
import sys
from pathlib import Path
from typing import Any

from flask import Flask

from dev.environment import load_dev_environment
from dev.scratch_database import create_scratch_database
from waychime.app import create_app
from waychime.application.import_region import import_region
from waychime.config import load_config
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
    with create_scratch_database() as environment:
        app = create_app({**load_config(environment), "RATELIMIT_ENABLED": False})
        routes = {
            city: plan_city_routes(app, arguments.data_directory, city) for city in arguments.cities
        }
    json.dump(routes, sys.stdout)


if __name__ == "__main__":
    main()

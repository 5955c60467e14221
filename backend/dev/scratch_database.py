"""A temporary database for benchmarks and exports."""

import os
from collections.abc import Iterator
from contextlib import contextmanager

from flask_migrate import upgrade

from dev.database import create_database, drop_database
from waychime.app import create_app
from waychime.config import load_config, parse_database_url


@contextmanager
def create_scratch_database() -> Iterator[dict[str, str]]:
    """Yield os.environ with the address of a new, migrated database beside DATABASE_URL."""
    url = parse_database_url(os.environ["DATABASE_URL"])
    scratch_url = url.set(database=f"{url.database}_scratch_{os.getpid()}")
    database_url = scratch_url.render_as_string(hide_password=False)
    environment = {**os.environ, "DATABASE_URL": database_url}
    create_database(database_url)
    try:
        with create_app(load_config(environment)).app_context():
            upgrade()
        yield environment
    finally:
        drop_database(database_url)

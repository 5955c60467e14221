"""Fixtures on a real PostgreSQL database that each test run recreates."""

import pytest
from flask_migrate import upgrade
from hypothesis import HealthCheck, settings
from sqlalchemy.orm import Session

from dev.database import PrerequisiteError, create_database, drop_database
from dev.environment import get_test_database_url
from waychime.app import create_app
from waychime.config import load_config, parse_database_url
from waychime.persistence.database import db

settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    max_examples=50,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
settings.load_profile("seeded")


def build_environment(database_url):
    return {"DATABASE_URL": database_url, "SECRET_KEY": "test-secret-key-" * 4}


def dispose_engines():
    for engine in db.engines.values():
        engine.dispose()


@pytest.fixture(scope="session")
def database_url():
    """The address of a freshly created and migrated database."""
    url = get_test_database_url()
    if "test" not in (parse_database_url(url).database or ""):
        pytest.exit('TEST_DATABASE_URL is dropped, so its database name must contain "test".')
    try:
        drop_database(url)
        create_database(url)
    except PrerequisiteError as error:
        pytest.exit(str(error))
    with create_app(load_config(build_environment(url))).app_context():
        upgrade()
        db.engine.dispose()
    return url


@pytest.fixture
def environment(database_url):
    """The variables that configure `app`. Override this fixture to change them."""
    return build_environment(database_url)


@pytest.fixture
def app(environment):
    """A new app with reset rate limits. Every table is emptied after the test."""
    app = create_app({**load_config(environment), "TESTING": True})
    yield app
    with app.app_context():
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
        db.session.close()
        dispose_engines()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def session(app):
    """A database session of the test's own. Requests see its rows once it commits."""
    with app.app_context():
        engine = db.engine
    with Session(engine) as session:
        yield session

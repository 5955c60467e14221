"""The SQLAlchemy extension and the base class of all models."""

from pathlib import Path

from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from psycopg import Connection
from sqlalchemy import MetaData, event
from sqlalchemy.orm import DeclarativeBase

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s_%(referred_table_name)s",
            "pk": "pk_%(table_name)s",
        }
    )


# Views pass `db.session()`, the current request's Session, to the use cases.
db = SQLAlchemy(metadata=Base.metadata)


def init_database(app: Flask) -> None:
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    with app.app_context():
        for engine in db.engines.values():
            event.listen(engine, "connect", _configure_connection)


def _configure_connection(connection: Connection, connection_record: object) -> None:
    # PostGIS declares high costs for its functions, so the planner would compile short queries
    # and start worker processes for them. Either takes far longer than the query itself.
    connection.execute("SET jit = off; SET max_parallel_workers_per_gather = 0")
    connection.commit()

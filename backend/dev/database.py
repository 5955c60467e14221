"""Creates, drops and blocks the development and test databases."""

from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from psycopg.rows import TupleRow

from waychime.config import DATABASE_CONNECT_TIMEOUT_S, parse_database_url

# In order of preference. Linux has C.UTF-8; macOS before 15 has only the second.
_UTF8_LOCALES = ("C.UTF-8", "en_US.UTF-8")


class PrerequisiteError(SystemExit):
    """PostgreSQL is not usable. Uncaught, it exits with one line."""


def create_database(database_url: str) -> None:
    """Create the database with a UTF-8 locale, unless it exists."""
    name = _get_database_name(database_url)
    with _connect_to_server(database_url) as connection:
        if not _has_row(
            connection, "SELECT FROM pg_available_extensions WHERE name = %s", "postgis"
        ):
            raise PrerequisiteError(
                "PostGIS is not installed for this PostgreSQL server "
                "(Debian: postgresql-15-postgis-3, Homebrew: postgis)."
            )
        if _has_row(connection, "SELECT FROM pg_database WHERE datname = %s", name):
            return
        statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8' LOCALE {}")
        for locale in _UTF8_LOCALES:
            try:
                connection.execute(statement.format(sql.Identifier(name), locale))
                return
            except psycopg.errors.WrongObjectType:
                continue
        raise PrerequisiteError(f"PostgreSQL has neither locale {' nor '.join(_UTF8_LOCALES)}.")


def drop_database(database_url: str) -> None:
    name = sql.Identifier(_get_database_name(database_url))
    with _connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def set_connections_allowed(database_url: str, is_allowed: bool) -> None:
    """Disallowing also closes the open connections. Other databases are not affected."""
    name = _get_database_name(database_url)
    statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    with _connect_to_server(database_url) as connection:
        connection.execute(statement.format(sql.Identifier(name), is_allowed))
        if not is_allowed:
            query = "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = %s"
            connection.execute(query, [name])


@contextmanager
def _connect_to_server(database_url: str) -> Iterator[psycopg.Connection[TupleRow]]:
    url = parse_database_url(database_url).set(drivername="postgresql", database="postgres")
    try:
        connection = psycopg.connect(
            url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=DATABASE_CONNECT_TIMEOUT_S,
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise PrerequisiteError(
            f"Cannot connect to PostgreSQL at {url.host or 'its socket'} ({reason}). "
            "Start it, or set DATABASE_URL and TEST_DATABASE_URL in backend/.env."
        ) from error
    with connection:
        try:
            yield connection
        except psycopg.errors.InsufficientPrivilege as error:
            raise PrerequisiteError(
                f"The PostgreSQL role {connection.info.user!r} must be a superuser, "
                "to create databases and enable PostGIS."
            ) from error


def _has_row(connection: psycopg.Connection[TupleRow], query: str, value: str) -> bool:
    return connection.execute(query, [value]).rowcount > 0


def _get_database_name(database_url: str) -> str:
    name = parse_database_url(database_url).database
    if not name:
        raise PrerequisiteError("DATABASE_URL names no database.")
    return name

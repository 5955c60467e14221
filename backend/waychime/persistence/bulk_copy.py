"""Streams rows into a table with PostgreSQL's COPY."""

from collections.abc import Iterable, Sequence
from typing import cast

from psycopg import Connection, sql
from sqlalchemy.orm import Session


def copy_rows(
    session: Session, table_name: str, columns: Sequence[str], rows: Iterable[Sequence[object]]
) -> None:
    """`rows` must not query the session: its connection is busy until they are exhausted."""
    connection = cast(Connection, session.connection().connection.driver_connection)
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(table_name), sql.SQL(", ").join(map(sql.Identifier, columns))
    )
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row(row)

"""Celery's queue in PostgreSQL. Kombu creates its tables, in a schema that Alembic ignores."""

from sqlalchemy import column, delete, func, select, table
from sqlalchemy.orm import Session

BROKER_SCHEMA = "broker"

_messages = table("kombu_message", column("visible"), schema=BROKER_SCHEMA)


def delete_consumed_messages(session: Session) -> None:
    """Kombu only hides a delivered message. With Redis as the broker the table does not exist."""
    if session.scalar(select(func.to_regclass(_messages.fullname))):
        session.execute(delete(_messages).where(_messages.c.visible.is_(False)))

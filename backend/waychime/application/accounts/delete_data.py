"""Deletes accounts and expired rows."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from waychime.persistence.accounts import PendingMail, SignInCode, User, UserSession
from waychime.persistence.broker import delete_consumed_messages


def delete_account(session: Session, user_id: UUID) -> None:
    """Sessions, routes and hazards follow by ON DELETE CASCADE."""
    email = select(User.email).where(User.id == user_id).scalar_subquery()
    session.execute(delete(PendingMail).where(PendingMail.email == email))
    session.execute(delete(SignInCode).where(SignInCode.email == email))
    session.execute(delete(User).where(User.id == user_id))
    session.commit()


def delete_expired_rows(session: Session, now: datetime) -> None:
    for model in (PendingMail, SignInCode, UserSession):
        session.execute(delete(model).where(model.expires_at <= now))
    delete_consumed_messages(session)
    session.commit()

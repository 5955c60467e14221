"""The outbox of sign-in mails.

A row is the durable record and a Celery task only triggers its delivery, so a lost task loses no
mail. The code is generated at sending time: it is never stored in clear text, and an outage does
not shorten its lifetime.
"""

import logging
from collections.abc import Callable
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from waychime.persistence.accounts import PendingMail

FIRST_RETRY_DELAY = timedelta(seconds=2)
MAX_RETRY_DELAY = timedelta(minutes=5)
PENDING_MAIL_LIFETIME = timedelta(hours=24)
SWEEP_BATCH_SIZE = 100

logger = logging.getLogger(__name__)


class RecipientRejectedError(Exception):
    """The SMTP server permanently rejects the address, so a retry cannot succeed."""


def add_pending_mail(session: Session, email: str, language: str, now: datetime) -> UUID:
    """Does not read the users table, so its timing cannot reveal whether an account exists."""
    mail_id = uuid4()
    expires_at = now + PENDING_MAIL_LIFETIME
    session.add(
        PendingMail(id=mail_id, email=email, language=language, due_at=now, expires_at=expires_at)
    )
    session.commit()
    return mail_id


def list_due_mail_ids(session: Session, now: datetime) -> list[UUID]:
    query = select(PendingMail.id).where(PendingMail.due_at <= now, PendingMail.expires_at > now)
    return list(session.scalars(query.order_by(PendingMail.due_at).limit(SWEEP_BATCH_SIZE)))


def send_pending_mail(
    session: Session, mail_id: UUID, send_mail: Callable[[str, str], None], now: datetime
) -> None:
    """Call `send_mail(email, language)` unless the mail is sent, being sent or not yet due."""
    # The lock excludes other workers, and PostgreSQL releases it if this process is killed.
    mail = session.scalar(
        select(PendingMail)
        .where(PendingMail.id == mail_id, PendingMail.due_at <= now)
        .with_for_update(skip_locked=True)
    )
    if mail is None:
        return
    try:
        send_mail(mail.email, mail.language)
    except RecipientRejectedError:
        logger.warning("The SMTP server rejected the recipient of mail %s.", mail_id)
        session.delete(mail)
    except Exception as error:
        # Any failure must postpone the row, or each sweep would repeat it at once.
        logger.warning("Mail %s will be retried after %s.", mail_id, type(error).__name__)
        mail.due_at = now + get_retry_delay(mail.failed_attempt_count)
        mail.failed_attempt_count += 1
    else:
        session.delete(mail)
    session.commit()


def get_retry_delay(failed_attempt_count: int) -> timedelta:
    multiplier = min(2.0**failed_attempt_count, MAX_RETRY_DELAY / FIRST_RETRY_DELAY)
    return FIRST_RETRY_DELAY * multiplier

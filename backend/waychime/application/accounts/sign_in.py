"""Exchanges a mailed code for a session. The account is created at its first sign-in."""

import hmac
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from waychime.application.accounts.sessions import create_session_token
from waychime.domain.accounts.credentials import (
    CODE_LIFETIME,
    MAX_FAILED_ATTEMPT_COUNT,
    generate_code,
    hash_code,
)
from waychime.domain.accounts.errors import InvalidCodeError
from waychime.persistence.accounts import SignInCode, User


@dataclass(frozen=True)
class SignInResult:
    token: str
    user_id: UUID
    email: str


def issue_code(session: Session, secret_key: str, email: str, now: datetime) -> str:
    """Earlier codes stay valid: mails can arrive out of order, and anyone can request one."""
    code = generate_code()
    code_hash = hash_code(secret_key, email, code)
    session.add(SignInCode(email=email, code_hash=code_hash, expires_at=now + CODE_LIFETIME))
    session.commit()
    return code


def verify_code(
    session: Session, secret_key: str, email: str, code: str, now: datetime
) -> SignInResult:
    # The row locks serialize concurrent attempts, so each is counted and only one can succeed.
    valid_codes = session.scalars(
        select(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.expires_at > now,
            SignInCode.failed_attempt_count < MAX_FAILED_ATTEMPT_COUNT,
        )
        .order_by(SignInCode.id)
        .with_for_update()
    ).all()
    code_hash = hash_code(secret_key, email, code)
    if not any(hmac.compare_digest(row.code_hash, code_hash) for row in valid_codes):
        for row in valid_codes:
            row.failed_attempt_count += 1
        session.commit()
        raise InvalidCodeError("code is wrong, expired or already used.")

    session.execute(delete(SignInCode).where(SignInCode.email == email))
    user_id = _get_or_create_user_id(session, email)
    token = create_session_token(session, secret_key, user_id, now)
    session.commit()
    return SignInResult(token, user_id, email)


def _get_or_create_user_id(session: Session, email: str) -> UUID:
    # DO NOTHING would return no row for an existing user.
    statement = (
        insert(User)
        .values(email=email)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User.id)
    )
    return session.execute(statement).scalar_one()

"""Session tokens: issuing, checking and revoking them."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from waychime.domain.accounts.errors import UnauthorizedError
from waychime.persistence.accounts import UserSession

SESSION_LIFETIME = timedelta(days=365)
TOKEN_ALGORITHM = "HS256"


@dataclass(frozen=True)
class Identity:
    user_id: UUID
    session_id: UUID


def load_signing_key(secret_key: str) -> jwt.Key:
    return jwt.Key.load(secret_key, TOKEN_ALGORITHM)


def create_session_token(session: Session, secret_key: str, user_id: UUID, now: datetime) -> str:
    user_session = UserSession(user_id=user_id, expires_at=now + SESSION_LIFETIME)
    session.add(user_session)
    session.flush()
    claims = {"sub": str(user_id), "jti": str(user_session.id), "exp": user_session.expires_at}
    return jwt.encode(claims, load_signing_key(secret_key), TOKEN_ALGORITHM)


def authenticate_token(session: Session, secret_key: str, token: str) -> Identity:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(secret_key),
            [TOKEN_ALGORITHM],
            options={"require": ["sub", "jti", "exp"]},
        )
    except (jwt.InvalidTokenError, UnicodeError) as error:
        raise UnauthorizedError("The bearer token is missing, invalid or expired.") from error
    user_session = session.get(UserSession, UUID(claims["jti"]))
    if user_session is None:
        raise UnauthorizedError("The bearer token was revoked.")
    return Identity(user_session.user_id, user_session.id)


def revoke_session(session: Session, session_id: UUID) -> None:
    session.execute(delete(UserSession).where(UserSession.id == session_id))
    session.commit()


def list_other_session_ids(session: Session, identity: Identity) -> list[UUID]:
    query = select(UserSession.id).where(
        UserSession.user_id == identity.user_id, UserSession.id != identity.session_id
    )
    return list(session.scalars(query))

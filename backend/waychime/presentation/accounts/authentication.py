"""Bearer token authentication of HTTP requests."""

from flask import current_app, g, request

from waychime.application.accounts.sessions import Identity, authenticate_token
from waychime.persistence.database import db

SECURITY_SCHEME_NAME = "bearerAuth"
SECURITY_REQUIREMENT: list[dict[str, list[str]]] = [{SECURITY_SCHEME_NAME: []}]


def require_identity() -> Identity:
    """Return the identity behind the request's token, or raise UnauthorizedError."""
    if "identity" not in g:
        token = request.authorization.token if request.authorization else None
        g.identity = authenticate_token(db.session(), current_app.config["SECRET_KEY"], token or "")
        # Returns the connection to the pool while a slow client sends its body.
        db.session.rollback()
    identity: Identity = g.identity
    return identity

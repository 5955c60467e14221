"""Sign-in, sign-out and account deletion."""

import secrets
from datetime import UTC, datetime
from http import HTTPStatus

from flask import Response, current_app, render_template
from flask_smorest import Blueprint

from waychime.application.accounts.delete_data import delete_account
from waychime.application.accounts.mail_outbox import add_pending_mail
from waychime.application.accounts.sessions import list_other_session_ids, revoke_session
from waychime.application.accounts.sign_in import SignInResult, verify_code
from waychime.domain.accounts.credentials import hash_code, normalize_code, normalize_email
from waychime.persistence.database import db
from waychime.presentation.accounts.auth_schemas import (
    CodeRequestSchema,
    CodeVerificationSchema,
    EmailAddressSchema,
    SessionSchema,
)
from waychime.presentation.accounts.authentication import SECURITY_REQUIREMENT, require_identity
from waychime.presentation.accounts.jobs import enqueue_mail
from waychime.presentation.accounts.live_updates import notify_sessions
from waychime.presentation.accounts.sign_in_texts import get_template_context
from waychime.presentation.extensions import limiter
from waychime.presentation.schemas import LanguageQuerySchema

EMAIL_RATE_LIMIT = "5 per 15 minutes; 20 per day"
# Many phones share one IP address behind a mobile carrier's NAT.
IP_RATE_LIMIT = "300 per hour"

blueprint = Blueprint(
    "accounts", __name__, description="Sign-in by email", template_folder="templates"
)


@blueprint.post("/auth/request")
@limiter.limit(IP_RATE_LIMIT)
@blueprint.arguments(CodeRequestSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.ACCEPTED, EmailAddressSchema)
def request_code(email: str, language: str) -> dict[str, str]:
    """Mail a sign-in link and code. The response is the same with and without an account."""
    email = normalize_email(email)
    # The hash keeps addresses out of Redis and out of the limiter's log messages.
    limit_key = hash_code(current_app.config["SECRET_KEY"], email, code="").hex()
    with limiter.limit(EMAIL_RATE_LIMIT, key_func=lambda: limit_key):
        enqueue_mail(add_pending_mail(db.session(), email, language, datetime.now(UTC)))
    return {"email": email}


@blueprint.post("/auth/verify")
@limiter.limit(IP_RATE_LIMIT)
@blueprint.arguments(CodeVerificationSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, SessionSchema)
def create_session(email: str, code: str) -> SignInResult:
    """Exchange a code for a session token."""
    return verify_code(
        db.session(),
        current_app.config["SECRET_KEY"],
        normalize_email(email),
        normalize_code(code),
        datetime.now(UTC),
    )


@blueprint.get("/auth/link")
@blueprint.arguments(LanguageQuerySchema, location="query", as_kwargs=True, unknown="exclude")
@blueprint.response(HTTPStatus.OK, {"type": "string"}, content_type="text/html")
def get_link_page(language: str) -> Response:
    """Return the page behind the mailed link, which opens the app.

    Mail clients remove links with an app's own scheme. The address and code are in the URL's
    fragment, which browsers do not send, and loading the page does not consume the code.
    """
    nonce = secrets.token_urlsafe()
    page = render_template("sign_in_link.html", nonce=nonce, **get_template_context(language))
    policy = (
        f"default-src 'none'; script-src 'nonce-{nonce}'; style-src 'nonce-{nonce}'; "
        "frame-ancestors 'none'"
    )
    return Response(page, headers={"Content-Security-Policy": policy})


@blueprint.post("/auth/logout")
@blueprint.doc(security=SECURITY_REQUIREMENT)
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_session() -> None:
    """Revoke this request's token. The user's other devices stay signed in."""
    revoke_session(db.session(), require_identity().session_id)


@blueprint.delete("/account")
@blueprint.doc(security=SECURITY_REQUIREMENT)
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_current_account() -> None:
    """Delete the account with its sessions, routes and hazards."""
    identity = require_identity()
    other_session_ids = list_other_session_ids(db.session(), identity)
    delete_account(db.session(), identity.user_id)
    # The other devices pull, receive 401 and sign out.
    notify_sessions(other_session_ids)

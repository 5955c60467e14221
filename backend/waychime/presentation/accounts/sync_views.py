"""GET /sync and PUT /routes/{id}."""

from datetime import UTC, datetime
from http import HTTPStatus
from typing import Any
from uuid import UUID

from flask import request
from flask_smorest import Blueprint

from waychime.application.accounts.sessions import list_other_session_ids
from waychime.application.accounts.sync_routes import read_changes, upload_route
from waychime.domain.errors import InvalidRequestError
from waychime.domain.sync.model import Route
from waychime.persistence.database import db
from waychime.presentation.accounts.authentication import SECURITY_REQUIREMENT, require_identity
from waychime.presentation.accounts.fields import normalize_timestamp
from waychime.presentation.accounts.live_updates import notify_sessions
from waychime.presentation.accounts.sync_schemas import (
    SavedRouteSchema,
    SyncPageSchema,
    SyncQuerySchema,
)
from waychime.presentation.extensions import limiter

USER_RATE_LIMIT = "1200 per minute"

blueprint = Blueprint("sync", __name__, description="Saved routes of the signed-in user")

limit_per_user = limiter.limit(USER_RATE_LIMIT, key_func=lambda: str(require_identity().user_id))


@blueprint.before_request
def authenticate_request() -> None:
    """Runs before the body is read, so a client without a token cannot cause any parsing."""
    if request.method != "OPTIONS":
        require_identity()


@blueprint.get("/sync")
@limit_per_user
@blueprint.doc(security=SECURITY_REQUIREMENT)
@blueprint.arguments(SyncQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, SyncPageSchema)
def get_changes(since: str) -> dict[str, Any]:
    """Return one page of the routes that changed after a cursor."""
    page = read_changes(db.session(), require_identity().user_id, since)
    return {**vars(page), "server_time": datetime.now(UTC)}


@blueprint.put("/routes/<uuid:id>")
@limit_per_user
@blueprint.doc(security=SECURITY_REQUIREMENT)
@blueprint.arguments(SavedRouteSchema())
@blueprint.response(HTTPStatus.OK, SavedRouteSchema)
def put_route(body: dict[str, Any], id: UUID) -> Route:
    """Merge a route or its tombstone into the stored one, and return the result."""
    if body["id"] != id:
        raise InvalidRequestError("json.id: Must equal the id in the path.")
    identity = require_identity()
    uploaded = Route(**{**body, "owner_id": identity.user_id})
    result = upload_route(db.session(), uploaded, normalize_timestamp(datetime.now(UTC)))
    if result.is_changed:
        notify_sessions(list_other_session_ids(db.session(), identity))
    return result.route

"""Tells a user's other devices to pull. The event carries no data."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from flask import Flask, current_app
from flask_socketio import ConnectionRefusedError, join_room

from waychime.application.accounts.sessions import authenticate_token
from waychime.domain.accounts.errors import UnauthorizedError
from waychime.persistence.database import db
from waychime.presentation.extensions import get_socketio

CHANGE_EVENT = "changed"


def register_socket_handlers(app: Flask) -> None:
    get_socketio(app).on_event("connect", _handle_connect)


def notify_sessions(session_ids: Iterable[UUID]) -> None:
    for session_id in session_ids:
        get_socketio(current_app).emit(CHANGE_EVENT, to=str(session_id))


def _handle_connect(auth: Any = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        identity = authenticate_token(db.session(), current_app.config["SECRET_KEY"], str(token))
    except UnauthorizedError as error:
        raise ConnectionRefusedError(error.code) from error
    # A room per session and not per user: a revoked session's open socket then receives nothing.
    join_room(str(identity.session_id))

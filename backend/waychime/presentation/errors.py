"""Turns every failure into a {code, message} response."""

from collections.abc import Iterator
from http import HTTPStatus
from itertools import islice
from typing import Any

from flask import Flask, Response, current_app, jsonify
from marshmallow import Schema, fields
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from waychime.domain.errors import InvalidRequestError, ServiceUnavailableError, WaychimeError

MAX_REPORTED_FIELD_COUNT = 5

_CODES_BY_STATUS: dict[int, str] = {
    HTTPStatus.UNAUTHORIZED: "unauthorized",
    HTTPStatus.FORBIDDEN: "forbidden",
    HTTPStatus.NOT_FOUND: "not_found",
    HTTPStatus.METHOD_NOT_ALLOWED: "method_not_allowed",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "payload_too_large",
    HTTPStatus.UNSUPPORTED_MEDIA_TYPE: "unsupported_media_type",
    HTTPStatus.TOO_MANY_REQUESTS: "rate_limited",
    HTTPStatus.INTERNAL_SERVER_ERROR: "internal_error",
    HTTPStatus.SERVICE_UNAVAILABLE: ServiceUnavailableError.code,
}


class ErrorSchema(Schema):
    code = fields.String(required=True, metadata={"description": "Stable; see docs/api.md."})
    message = fields.String(required=True, metadata={"description": "For developers, in English."})


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(HTTPException, _handle_http_error)
    app.register_error_handler(WaychimeError, _handle_waychime_error)
    for error_class in (OperationalError, InterfaceError, PoolTimeoutError):
        app.register_error_handler(error_class, _handle_database_outage)


def _handle_waychime_error(error: WaychimeError) -> Response:
    return _build_response(error.status, error.code, str(error))


def _handle_database_outage(error: Exception) -> Response:
    cause = getattr(error, "orig", error)
    current_app.logger.error("The database is unavailable: %s", type(cause).__name__)
    return _handle_waychime_error(ServiceUnavailableError("The database is unavailable."))


def _handle_http_error(error: HTTPException) -> Response:
    status = error.code or HTTPStatus.INTERNAL_SERVER_ERROR
    # webargs and flask-smorest's abort() attach their keyword arguments as `data`.
    details = getattr(error, "data", {})
    if "messages" in details:
        problems = _list_validation_problems(details["messages"])
        message = " ".join(islice(problems, MAX_REPORTED_FIELD_COUNT))
    else:
        message = details.get("message", str(error.description))
    code = _CODES_BY_STATUS.get(status, InvalidRequestError.code)
    response = _build_response(status, code, message)
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def _list_validation_problems(messages: Any, path: tuple[str, ...] = ()) -> Iterator[str]:
    """Flatten marshmallow's nested messages to sentences such as "query.lat: Not a number."."""
    if isinstance(messages, dict):
        for key, nested_messages in messages.items():
            yield from _list_validation_problems(nested_messages, (*path, str(key)))
    else:
        first_message = messages[0] if isinstance(messages, list) else messages
        yield f"{'.'.join(path)}: {first_message}"


def _build_response(status: int, code: str, message: str) -> Response:
    response = jsonify(code=code, message=message)
    response.status_code = status
    return response
